import type { Studio } from '@classbook/core/studios/studio';
import { instantAt } from '@classbook/core/time/zones';
import { memo, useCallback, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SlideIn } from '../../animations/SlideIn';
import { useSettled } from '../../animations/useSettled';
import { Legend } from '../../components/calendar/Legend';
import { PeriodPages } from '../../components/calendar/PeriodPages';
import { AddButton } from '../../components/common/AddButton';
import { useHasSessions } from '../../data/hasSessions';
import { useNavigate } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { CalendarContext, type CalendarActions } from './calendarContext';
import { ClassActions, type ClassActionsHandle } from './ClassActions';
import { FirstClassCard } from './FirstClass';
import { DayPage } from './pages/DayPage';
import { MonthPage } from './pages/MonthPage';
import { WeekPage } from './pages/WeekPage';
import { WeekStrip } from './pages/WeekStrip';
import { YearPage } from './pages/YearPage';
import { PeriodBar } from './PeriodBar';
import { useLens } from './useLens';
import { VIEWS, type Moves, type Place } from './usePlace';
import { ViewSwitch } from './ViewSwitch';
import { ZoneBanner } from './ZoneBanner';

const PAGES = { day: DayPage, week: WeekPage, month: MonthPage, year: YearPage };
const SteadyAddButton = memo(AddButton);

interface Props {
  studios: readonly Studio[];
  place: Place;
  moves: Moves;
}

export function CalendarBody({ studios, place, moves }: Props): ReactElement {
  const { navigate } = useNavigate();
  const { kind, selected, filter, arrival } = place;
  const classActions = useRef<ClassActionsHandle>(null);
  const lens = useLens(studios, filter);
  const { today, zone, now } = lens;
  const isNew = useHasSessions() === false;
  // The view just left is hidden at once and taken down later, when nobody is waiting.
  const settledKind = useSettled(kind);
  const mounted = VIEWS.map(({ value }) => value).filter(
    (view) => view === kind || view === settledKind,
  );

  const actions = useMemo<CalendarActions>(
    () => ({
      onSelect: moves.select,
      onOpenDay: (day) => moves.show('day', day),
      onOpenMonth: (day) => moves.show('month', day),
      onOpen: ({ id }) => navigate('ClassDetail', { id }),
      onHold: (session) => classActions.current?.offer(session),
      onMove: (session, { day, minutes }) =>
        void classActions.current?.move(session, instantAt(day, minutes, zone)),
      onAdd: (start) => navigate('ClassEditor', start),
      onAddOn: (day) => navigate('ClassEditor', { day }),
    }),
    [moves, navigate, zone],
  );
  const calendar = useMemo(
    () => ({ lens, filter, actions, isNew }),
    [lens, filter, actions, isNew],
  );
  const addClass = useCallback(() => actions.onAddOn(moves.selected()), [actions, moves]);

  return (
    <CalendarContext value={calendar}>
      <ZoneBanner zone={zone} now={now} />
      <ViewSwitch kind={kind} today={today} moves={moves} />
      <PeriodBar kind={kind} selected={selected} moves={moves} />
      {isNew ? (
        <View style={styles.gap} />
      ) : (
        <Legend studios={studios} filter={filter} onChange={moves.filterBy} />
      )}
      {kind === 'day' && <WeekStrip selected={selected} />}
      <SlideIn arrival={arrival}>
        {mounted.map((view) => (
          <View key={view} style={view === kind ? styles.shown : styles.leaving}>
            <PeriodPages
              kind={view}
              selected={selected}
              onSelect={moves.select}
              Page={PAGES[view]}
            />
          </View>
        ))}
      </SlideIn>
      {isNew && kind !== 'month' && <FirstClassCard />}
      <SteadyAddButton label="Add class" onPress={addClass} />
      {settledKind && <ClassActions ref={classActions} />}
    </CalendarContext>
  );
}

const styles = StyleSheet.create({
  gap: { height: space.sm },
  shown: { flex: 1 },
  leaving: { display: 'none' },
});
