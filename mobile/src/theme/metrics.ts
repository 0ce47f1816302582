export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { field: 8, button: 12, panel: 16, row: 20, banner: 24 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 48;
export const TAB_BAR_HEIGHT = 72;
/** The app's width in a wide window. */
export const COLUMN_WIDTH = 560;
export const PRESSED_OPACITY = 0.65;

/** From the foot of the window to the top of the floating tab bar. */
export function tabBarReach(bottomInset: number): number {
  return Math.max(bottomInset, space.md) + TAB_BAR_HEIGHT;
}
