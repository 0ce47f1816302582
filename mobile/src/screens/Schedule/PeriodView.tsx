import { groupBy, indexById } from '@classbook/core/collections';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import type { Day } from '@classbook/core/time/days';
import { daysIn, periodOf, type PeriodKind } from '@classbook/core/time/periods';
import { dayOf } from '@classbook/core/time/zones';
import { useMemo, type ReactElement } from 'react';
import { MonthGrid } from '../../components/calendar/MonthGrid';
import { PeriodTotals } from '../../components/calendar/PeriodTotals';
import { YearGrid } from '../../components/calendar/YearGrid';
import { useAccount } from '../../data/account';
import { deviceZone, useToday } from '../../device/clock';
import { DayAgenda } from './DayAgenda';

interface Props {
  kind: PeriodKind;
  selected: Day;
  sessions: readonly Session[];
  studios: readonly Studio[];
  onSelect: (day: Day) => void;
  onOpenMonth: (day: Day) => void;
}

/** The days whose classes are listed as rows. */
function listedDays(kind: PeriodKind, selected: Day): Day[] {
  if (kind === 'year') return [];
  return kind === 'week' ? daysIn(periodOf('week', selected)) : [selected];
}

export function PeriodView({
  kind,
  selected,
  sessions,
  studios,
  onSelect,
  onOpenMonth,
}: Props): ReactElement {
  const { currency } = useAccount();
  const today = useToday();
  const zone = deviceZone();
  const sessionsByDay = useMemo(
    () => groupBy(sessions, ({ start }) => dayOf(start, zone)),
    [sessions, zone],
  );
  const studiosById = useMemo(() => indexById(studios), [studios]);
  const calendar = { selected, today, sessionsByDay, studios: studiosById };
  return (
    <>
      <PeriodTotals sessions={sessions} currency={currency} />
      {kind === 'month' && <MonthGrid {...calendar} onSelect={onSelect} />}
      {kind === 'year' && <YearGrid {...calendar} currency={currency} onOpenMonth={onOpenMonth} />}
      {listedDays(kind, selected).map((day) => (
        <DayAgenda
          key={day}
          day={day}
          sessions={sessionsByDay.get(day) ?? []}
          studios={studiosById}
        />
      ))}
    </>
  );
}
