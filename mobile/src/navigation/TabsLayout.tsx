import type { ReactNode } from 'react';
import type { TabsLayoutProps } from './layoutProps';

export const TabsLayout = ({ children }: TabsLayoutProps): ReactNode => children;
