import type { ReactElement } from 'react';
import { Bounded } from './Bounded';
import { SectionLabel } from './SectionLabel';

interface Props<Item> {
  title: string;
  detail?: string;
  items: readonly Item[];
  rowOf: (item: Item, index: number) => ReactElement;
  /** How many to draw at first. */
  first?: number;
}

/** A labelled run of rows that draws only its start, and nothing at all when it is empty. */
export function RowSection<Item>({
  title,
  detail,
  items,
  rowOf,
  first = 20,
}: Props<Item>): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <>
      <SectionLabel title={title} detail={detail} />
      <Bounded items={items} first={first}>
        {(shown) => shown.map(rowOf)}
      </Bounded>
    </>
  );
}
