import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

export interface TabsLayoutProps extends Omit<BottomTabBarProps, 'insets'> {
  /** The navigator's own view of its tabs and their bar. */
  children: ReactNode;
}
