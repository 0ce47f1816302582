/** Stands in for a studio's colour on private sessions that have no studio. */
export const PRIVATE_COLOUR = '#64748B';

function luminanceOf(hex: string): number {
  const channel = (at: number): number => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

/** White where it reaches a contrast of 4.5 on this #RRGGBB ground; otherwise black, which then does. */
export function inkOn(hex: string): string {
  return 1.05 / (luminanceOf(hex) + 0.05) >= 4.5 ? '#FFFFFF' : '#000000';
}

/** A #RRGGBB colour at an opacity from 0 to 1. */
export function tint(hex: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${hex}${alpha.padStart(2, '0')}`;
}
