import type { ReactNode } from 'react';

/** An endless row of pages, numbered by any whole numbers. */
export interface PagerProps {
  page: number;
  onSwipe: (page: number) => void;
  /** Asked only for the page shown and the two beside it. */
  renderPage: (page: number) => ReactNode;
}

/** On either side. The second is the one just left behind, so that paging need not wait for it to go. */
export const PAGES_KEPT = 2;
