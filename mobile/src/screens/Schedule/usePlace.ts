import { NO_FILTER, type CalendarFilter } from '@classbook/core/calendar/filter';
import type { Day } from '@classbook/core/time/days';
import { daySchema } from '@classbook/core/time/schemas';
import { periodNumber, stepPeriod, type PeriodKind } from '@classbook/core/time/periods';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { Arrival } from '../../animations/SlideIn';
import { useToday } from '../../device/clock';
import { usePlaceState } from '../../device/usePlaceState';
import type { TabRoutes } from '../../navigation/routes';

export const VIEWS: readonly { value: PeriodKind; label: string }[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

/** What the calendar is showing. */
export interface Place {
  kind: PeriodKind;
  selected: Day;
  filter: CalendarFilter;
  arrival: Arrival | null;
}

/** The ways to another place. They keep their identity, so that paging redraws no control. */
export interface Moves {
  select: (day: Day) => void;
  slideTo: (day: Day) => void;
  step: (count: number) => void;
  show: (kind: PeriodKind, day?: Day) => void;
  filterBy: (filter: CalendarFilter) => void;
  /** The selected day at the moment of asking. */
  selected: () => Day;
}

/** A malformed part of a link is ignored. The filter goes, so that a class just saved is seen. */
function follow(params: TabRoutes['Schedule'], place: Place): Place {
  const selected = params?.day === undefined ? undefined : daySchema.safeParse(params.day).data;
  return {
    ...place,
    kind: VIEWS.find(({ value }) => value === params?.view)?.value ?? place.kind,
    ...(selected && { selected, filter: NO_FILTER }),
  };
}

function slid(place: Place, selected: Day): Place {
  const steps = periodNumber(place.kind, selected) - periodNumber(place.kind, place.selected);
  return { ...place, selected, arrival: { x: Math.sign(steps), y: 0 } };
}

function zoomed(place: Place, kind: PeriodKind, selected: Day): Place {
  const depthOf = (view: PeriodKind): number => VIEWS.findIndex(({ value }) => value === view);
  const y = Math.sign(depthOf(place.kind) - depthOf(kind));
  return { ...place, kind, selected, arrival: { x: 0, y } };
}

/**
 * Another screen or a link can point the calendar somewhere through the route. Moving about is kept
 * out of the route, since each change there redraws every navigator.
 */
export function usePlace(params: TabRoutes['Schedule']): [Place, Moves] {
  const today = useToday();
  const [place, setPlace] = usePlaceState(`schedule.${params?.view}.${params?.day}`, () =>
    follow(params, { kind: 'month', selected: today, filter: NO_FILTER, arrival: null }),
  );
  const [seen, setSeen] = useState({ params, today });
  if (params !== seen.params || today !== seen.today) {
    // A calendar left on today is still on today the next morning.
    const kept = place.selected === seen.today ? { ...place, selected: today } : place;
    setPlace(params === seen.params ? kept : follow(params, kept));
    setSeen({ params, today });
  }

  const latest = useRef(place.selected);
  useEffect(() => {
    latest.current = place.selected;
  }, [place.selected]);

  const moves = useMemo<Moves>(
    () => ({
      select: (selected) => setPlace((last) => ({ ...last, selected })),
      slideTo: (day) => setPlace((last) => slid(last, day)),
      step: (count) => setPlace((last) => slid(last, stepPeriod(last.kind, last.selected, count))),
      show: (kind, day) => setPlace((last) => zoomed(last, kind, day ?? last.selected)),
      filterBy: (filter) => setPlace((last) => ({ ...last, filter })),
      selected: () => latest.current,
    }),
    [setPlace],
  );
  return [place, moves];
}
