import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { Button } from './Button';

const STEP = 100;
const SCREENFUL = 6;

interface Props<Item> {
  items: readonly Item[];
  /** How many to draw at first. */
  first: number;
  /** How many of those the opening frame needs. The rest follow it. */
  inView?: number;
  children: (shown: readonly Item[]) => ReactNode;
}

/** Draws the start of a list and the rest on request, so that its length costs nothing. */
export function Bounded<Item>({
  items,
  first,
  inView = SCREENFUL,
  children,
}: Props<Item>): ReactElement {
  const [limit, setLimit] = useState(first);
  const drawn = useDeferredValue(limit, Math.min(first, inView));
  const hidden = items.length - limit;
  const step = Math.min(hidden, limit * 2, STEP);
  return (
    <>
      {children(items.slice(0, drawn))}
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
