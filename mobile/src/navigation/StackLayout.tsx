import type { ReactNode } from 'react';
import type { StackLayoutProps } from './layoutProps';

export const StackLayout = ({ children }: StackLayoutProps): ReactNode => children;
