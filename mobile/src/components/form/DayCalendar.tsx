import type { Day } from '@classbook/core/time/days';
import type { ReactElement } from 'react';
import type * as SheetModule from './MonthSheet';

export interface DayCalendarProps {
  selected: Day | undefined;
  /** Makes the selection a range, which ends on this day. */
  selectedTo?: Day;
  /** A day in the month to show first. */
  opensAt: Day;
  onPick: (day: Day) => void;
}

/** A month of days to pick from. Start-up never needs its library, so that is run on first use. */
export function DayCalendar(props: DayCalendarProps): ReactElement {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { MonthSheet } = require('./MonthSheet') as typeof SheetModule;
  return <MonthSheet {...props} />;
}
