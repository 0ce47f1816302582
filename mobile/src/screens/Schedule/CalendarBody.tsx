import type { Studio } from '@classbook/core/studios/studio';
import { instantAt } from '@classbook/core/time/zones';
import { memo, useCallback, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettled } from '../../animations/useSettled';
import { Legend } from '../../components/calendar/Legend';
import { AddButton } from '../../components/common/AddButton';
import { useHasSessions } from '../../data/hasSessions';
import { useWasVisited } from '../../hooks/useWasVisited';
import { useNavigate } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { CalendarContext, type CalendarActions } from './calendarContext';
import { CalendarView } from './CalendarView';
import { ClassActions, type ClassActionsHandle } from './ClassActions';
import { FirstClassCard } from './FirstClass';
import { PeriodBar } from './PeriodBar';
import { useLens } from './useLens';
import { VIEWS, type Moves, type Place } from './usePlace';
import { ViewSwitch } from './ViewSwitch';
import { ZoneBanner } from './ZoneBanner';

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
  const current = useMemo(() => ({ calendar, selected }), [calendar, selected]);
  // The other three views follow when nobody is waiting, so that switching to one draws nothing.
  const settled = useSettled(useWasVisited() ? current : null);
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
      <View style={styles.views}>
        {VIEWS.map(({ value }) =>
          value === kind ? (
            <CalendarView key={value} kind={value} isShown {...current} arrival={arrival} />
          ) : (
            settled && <CalendarView key={value} kind={value} isShown={false} {...settled} />
          ),
        )}
      </View>
      {isNew && kind !== 'month' && <FirstClassCard />}
      <SteadyAddButton label="Add class" onPress={addClass} />
      {settled && <ClassActions ref={classActions} />}
    </CalendarContext>
  );
}

const styles = StyleSheet.create({
  gap: { height: space.sm },
  views: { flex: 1 },
});
