import type { Day } from '@classbook/core/time/days';
import { periodNumber, stepPeriod, type PeriodKind } from '@classbook/core/time/periods';
import type { ComponentType, ReactElement } from 'react';
import { useSettled } from '../../animations/useSettled';
import { Pager } from './Pager';

interface Props {
  kind: PeriodKind;
  selected: Day;
  isShown: boolean;
  onSelect: (day: Day) => void;
  /** Draws the period that holds a day. Memoise it, so that paging to it draws nothing again. */
  Page: ComponentType<{ day: Day }>;
}

/** The selected period at once, and those beside it once it is shown and has stopped moving. */
export function PeriodPages({ kind, selected, isShown, onSelect, Page }: Props): ReactElement {
  const settled = useSettled(isShown ? selected : null);
  const shown = periodNumber(kind, selected);
  const dayOn = (page: number): Day | null => {
    if (page === shown) return selected;
    if (settled === null) return null;
    const steps = page - periodNumber(kind, settled);
    return Math.abs(steps) <= 1 ? stepPeriod(kind, settled, steps) : null;
  };

  return (
    <Pager
      page={shown}
      onSwipe={(page) => onSelect(stepPeriod(kind, selected, page - shown))}
      renderPage={(page) => {
        const day = dayOn(page);
        return day && <Page day={day} />;
      }}
    />
  );
}
