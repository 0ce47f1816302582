import type { Day } from '@classbook/core/time/days';
import { periodOf } from '@classbook/core/time/periods';
import { memo, useCallback, type ReactElement } from 'react';
import { YearGrid } from '../../../components/calendar/YearGrid';
import { useCalendar } from '../calendarContext';
import { useSessionsByDay } from '../useShownSessions';
import { PageScroll } from './PageScroll';

export const YearPage = memo(function YearPage({ day }: { day: Day }): ReactElement {
  const { lens, actions } = useCalendar();
  const year = periodOf('year', day);
  const state = useSessionsByDay(year);
  const openMonth = useCallback(
    (month: Day) => {
      const kept = [day, lens.today].find((each) => periodOf('month', each).from === month);
      actions.onOpenMonth(kept ?? month);
    },
    [day, lens.today, actions],
  );
  return (
    <PageScroll state={state}>
      {(sessionsByDay) => (
        <YearGrid
          january={year.from}
          sessionsByDay={sessionsByDay}
          lens={lens}
          onOpenMonth={openMonth}
        />
      )}
    </PageScroll>
  );
});
