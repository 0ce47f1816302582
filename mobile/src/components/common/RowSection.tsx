import { useState, type ReactElement } from 'react';
import { Button } from './Button';
import { SectionLabel } from './SectionLabel';

const ROWS_A_PRESS = 50;

interface Props<Item> {
  title: string;
  detail?: string;
  items: readonly Item[];
  rowOf: (item: Item, index: number) => ReactElement;
  /** How many are shown before "Show more" is pressed. */
  atFirst?: number;
}

/** A labelled run of rows that draws only its start, and nothing at all when it is empty. */
export function RowSection<Item>({
  title,
  detail,
  items,
  rowOf,
  atFirst = 20,
}: Props<Item>): ReactElement | null {
  const [shown, setShown] = useState(atFirst);
  if (items.length === 0) return null;
  return (
    <>
      <SectionLabel title={title} detail={detail} />
      {items.slice(0, shown).map(rowOf)}
      {items.length > shown && (
        <Button
          kind="text"
          label={`Show more (${items.length - shown})`}
          onPress={() => setShown(shown + ROWS_A_PRESS)}
        />
      )}
    </>
  );
}
