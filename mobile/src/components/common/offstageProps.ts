import type { ReactNode } from 'react';

export interface OffstageProps {
  isHidden: boolean;
  children: ReactNode;
}
