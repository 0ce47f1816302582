import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';

/** Whether the floating tab bar lies over this screen. */
export function useIsInTabs(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}
