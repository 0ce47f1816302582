import type { CalendarFilter } from '@classbook/core/calendar/filter';
import type { Studio } from '@classbook/core/studios/studio';
import type { Day } from '@classbook/core/time/days';
import { periodNumber, type PeriodKind } from '@classbook/core/time/periods';
import { instantAt } from '@classbook/core/time/zones';
import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { SlideIn } from '../../animations/SlideIn';
import { Legend } from '../../components/calendar/Legend';
import { PeriodPages } from '../../components/calendar/PeriodPages';
import { AddButton } from '../../components/common/AddButton';
import { useHasSessions } from '../../data/hasSessions';
import { useNavigate } from '../../navigation/routes';
import { CalendarContext, type CalendarActions } from './calendarContext';
import { CalendarControls } from './CalendarControls';
import { ClassActions, type ClassActionsHandle } from './ClassActions';
import { FirstClassCard } from './FirstClass';
import { DayPage } from './pages/DayPage';
import { MonthPage } from './pages/MonthPage';
import { WeekPage } from './pages/WeekPage';
import { WeekStrip } from './pages/WeekStrip';
import { YearPage } from './pages/YearPage';
import { useLens } from './useLens';
import { VIEWS, type Place } from './usePlace';
import { ZoneBanner } from './ZoneBanner';

const PAGES = { day: DayPage, week: WeekPage, month: MonthPage, year: YearPage };

const depthOf = (kind: PeriodKind): number => VIEWS.findIndex(({ value }) => value === kind);

interface Props {
  studios: readonly Studio[];
  place: Place;
  go: (change: Partial<Place>) => void;
}

export function CalendarBody({ studios, place, go }: Props): ReactElement {
  const { navigate } = useNavigate();
  const { kind, day, filter, arrival } = place;
  const classActions = useRef<ClassActionsHandle>(null);
  const lens = useLens(studios, filter);
  const { today, zone } = lens;
  const selected = day ?? today;
  const isNew = useHasSessions() === false;

  const actions = useMemo<CalendarActions>(() => {
    const pinned = (to: Day): Day | null => (to === today ? null : to);
    const zoomTo = (view: PeriodKind) => (to: Day) =>
      go({ kind: view, day: pinned(to), arrival: { x: 0, y: 1 } });
    return {
      onSelect: (to) => go({ day: pinned(to) }),
      onOpenDay: zoomTo('day'),
      onOpenMonth: zoomTo('month'),
      onOpen: ({ id }) => navigate('ClassDetail', { id }),
      onHold: (session) => classActions.current?.offer(session),
      onMove: (session, to) =>
        void classActions.current?.move(session, instantAt(to.day, to.minutes, zone)),
      onAdd: (start) => navigate('ClassEditor', start),
      onAddOn: (on) => navigate('ClassEditor', { day: on }),
    };
  }, [go, navigate, today, zone]);
  const calendar = useMemo(
    () => ({ lens, filter, actions, isNew }),
    [lens, filter, actions, isNew],
  );

  const slideTo = (to: Day): void => {
    actions.onSelect(to);
    go({ arrival: { x: Math.sign(periodNumber(kind, to) - periodNumber(kind, selected)), y: 0 } });
  };
  const switchTo = (view: PeriodKind): void =>
    go({ kind: view, arrival: { x: 0, y: Math.sign(depthOf(kind) - depthOf(view)) } });
  const setFilter = useCallback((next: CalendarFilter) => go({ filter: next }), [go]);

  return (
    <CalendarContext value={calendar}>
      <ZoneBanner zone={zone} now={lens.now} />
      <CalendarControls kind={kind} selected={selected} onSwitch={switchTo} onGoTo={slideTo} />
      {!isNew && <Legend studios={studios} filter={filter} onChange={setFilter} />}
      {kind === 'day' && <WeekStrip selected={selected} />}
      <SlideIn arrival={arrival}>
        <PeriodPages
          key={kind}
          kind={kind}
          selected={selected}
          onSelect={actions.onSelect}
          Page={PAGES[kind]}
        />
      </SlideIn>
      {isNew && kind !== 'month' && <FirstClassCard />}
      <AddButton label="Add class" onPress={() => actions.onAddOn(selected)} />
      <ClassActions ref={classActions} />
    </CalendarContext>
  );
}
