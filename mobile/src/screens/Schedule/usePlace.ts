import { NO_FILTER, type CalendarFilter } from '@classbook/core/calendar/filter';
import { daySchema, type Day } from '@classbook/core/time/days';
import type { PeriodKind } from '@classbook/core/time/periods';
import { useCallback, useState } from 'react';
import type { Arrival } from '../../animations/SlideIn';
import type { ScheduleParams } from '../../navigation/areas/calendar';

export const VIEWS: readonly { value: PeriodKind; label: string }[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

/** What the calendar is showing. */
export interface Place {
  kind: PeriodKind;
  /** Null follows today, also past midnight. */
  day: Day | null;
  filter: CalendarFilter;
  arrival: Arrival | null;
}

const START: Place = { kind: 'month', day: null, filter: NO_FILTER, arrival: null };

/** A malformed part of a link is ignored. The filter goes, so that a class just saved is seen. */
function placeAt(params: ScheduleParams, place: Place): Place {
  const day = params?.day === undefined ? undefined : daySchema.safeParse(params.day).data;
  return {
    ...place,
    kind: VIEWS.find(({ value }) => value === params?.view)?.value ?? place.kind,
    ...(day && { day, filter: NO_FILTER }),
  };
}

/**
 * Another screen or a link can point the calendar somewhere through the route. Moving about is kept
 * out of the route, since each change there redraws every navigator.
 */
export function usePlace(params: ScheduleParams): [Place, (change: Partial<Place>) => void] {
  const [place, setPlace] = useState(() => placeAt(params, START));
  const [followed, setFollowed] = useState(params);
  if (params !== followed) {
    setFollowed(params);
    setPlace(placeAt(params, place));
  }
  return [place, useCallback((change) => setPlace((last) => ({ ...last, ...change })), [])];
}
