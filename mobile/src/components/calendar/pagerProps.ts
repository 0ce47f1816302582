import type { ReactNode } from 'react';

/** An endless row of pages, numbered by any whole numbers. */
export interface PagerProps {
  page: number;
  onSwipe: (page: number) => void;
  /** Asked only for the page shown and the two beside it. */
  renderPage: (page: number) => ReactNode;
}
