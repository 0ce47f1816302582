import type { Day } from '@classbook/core/time/days';
import { periodOf } from '@classbook/core/time/periods';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettled } from '../../../animations/useSettled';
import { MarkKey } from '../../../components/calendar/MarkKey';
import { MonthGrid } from '../../../components/calendar/MonthGrid';
import { space } from '../../../theme/metrics';
import { useCalendar } from '../calendarContext';
import { DayAgenda } from '../DayAgenda';
import { EndingSeries } from '../EndingSeries';
import { FirstClass } from '../FirstClass';
import { TimeOffNote } from '../TimeOffNote';
import { useSessionsByDay } from '../useShownSessions';
import { PageScroll } from './PageScroll';

export const MonthPage = memo(function MonthPage({ day }: { day: Day }): ReactElement {
  const { lens, actions, isNew } = useCalendar();
  const month = periodOf('month', day);
  const state = useSessionsByDay(month);
  const isThisMonth = month.from === periodOf('month', lens.today).from;
  // Off the foot of the screen at first, so it is drawn after the rest.
  const showsEndings = useSettled(isThisMonth);
  return (
    <PageScroll state={state}>
      {(sessionsByDay) => (
        <>
          <MonthGrid
            selected={day}
            sessionsByDay={sessionsByDay}
            lens={lens}
            onSelect={actions.onSelect}
            onOpen={actions.onOpenDay}
            onHold={actions.onAddOn}
          />
          <View style={styles.agenda}>
            {isNew && isThisMonth ? (
              <FirstClass />
            ) : (
              <DayAgenda day={day} sessions={sessionsByDay.get(day) ?? []} />
            )}
            <TimeOffNote day={day} />
            {showsEndings && <EndingSeries />}
          </View>
          {!isNew && <MarkKey />}
        </>
      )}
    </PageScroll>
  );
});

const styles = StyleSheet.create({
  agenda: {
    gap: space.sm,
    paddingTop: space.xs,
    paddingHorizontal: space.lg,
  },
});
