import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../common/Button';

const STEP = 100;

interface Props<Item> {
  items: readonly Item[];
  /** How many to draw at first. */
  first: number;
  children: (shown: readonly Item[]) => ReactNode;
}

/** Draws the start of a list and the rest on request, so that its length costs nothing. */
export function Bounded<Item>({ items, first, children }: Props<Item>): ReactElement {
  const [limit, setLimit] = useState(first);
  const hidden = items.length - limit;
  const step = Math.min(hidden, limit * 2, STEP);
  return (
    <>
      {children(items.slice(0, limit))}
      {hidden > 0 && (
        <Button
          kind="text"
          label={step < hidden ? `Show ${step} more of ${hidden}` : `Show ${step} more`}
          onPress={() => setLimit(limit + step)}
        />
      )}
    </>
  );
}
