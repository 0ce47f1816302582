import type { CalendarFilter } from '@classbook/core/calendar/filter';
import type { Day } from '@classbook/core/time/days';
import { createContext, useContext } from 'react';
import type { Lens } from '../../components/calendar/lens';
import type { TimelineActions } from '../../components/calendar/timeline/useTimelineTouch';

export interface CalendarActions extends TimelineActions {
  onSelect: (day: Day) => void;
  onOpenDay: (day: Day) => void;
  onOpenMonth: (day: Day) => void;
  onAddOn: (day: Day) => void;
}

/** What every page shares. The selected day is left out, so that paging redraws no page. */
export interface Calendar {
  lens: Lens;
  filter: CalendarFilter;
  actions: CalendarActions;
  /** The account has no classes at all. */
  isNew: boolean;
}

export const CalendarContext = createContext<Calendar | null>(null);

export function useCalendar(): Calendar {
  const calendar = useContext(CalendarContext);
  if (!calendar) throw new Error('useCalendar is only for the pages of Schedule');
  return calendar;
}
