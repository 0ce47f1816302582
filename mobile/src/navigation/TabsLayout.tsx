import type { ReactNode } from 'react';
import type { TabsLayoutProps } from './tabsLayoutProps';

export const TabsLayout = ({ children }: TabsLayoutProps): ReactNode => children;
