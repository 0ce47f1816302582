import type { ReactElement } from 'react';
import { Bounded } from '../common/Bounded';
import { SectionLabel } from '../common/SectionLabel';
import { RuledList } from './RuledList';

const FIRST_ENTRIES = 25;

interface Props<Item> {
  title: string;
  detail?: string;
  items: readonly Item[];
  /** How many to draw at first. */
  first?: number;
  /** Gives a keyed row. Only called for those shown. */
  children: (item: Item, index: number) => ReactElement;
}

/** A headed card of ruled entries: an invoice's lines, payments or history. */
export function Ledger<Item>({
  title,
  detail,
  items,
  first = FIRST_ENTRIES,
  children,
}: Props<Item>): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <>
      <SectionLabel title={title} detail={detail} />
      <Bounded items={items} first={first}>
        {(shown) => <RuledList label={title}>{shown.map(children)}</RuledList>}
      </Bounded>
    </>
  );
}
