import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';

export interface TabsLayoutProps extends Omit<BottomTabBarProps, 'insets'> {
  /** The navigator's own view of its tabs and their bar. */
  children: ReactNode;
}

export interface StackLayoutProps {
  state: NavigationState;
  descriptors: Record<string, { render: () => ReactNode }>;
  /** The navigator's own view of its cards. */
  children: ReactNode;
}
