import type { Day } from '@classbook/core/time/days';
import { formatPeriod } from '@classbook/core/time/format';
import { periodOf, stepPeriod, type PeriodKind } from '@classbook/core/time/periods';
import { useMemo, useState, type ReactElement } from 'react';
import { AddButton } from '../../components/common/AddButton';
import { EmptyState } from '../../components/common/EmptyState';
import { Loaded } from '../../components/common/Loaded';
import { PeriodPager } from '../../components/common/PeriodPager';
import { Screen } from '../../components/common/Screen';
import { Segments } from '../../components/common/Segments';
import { useHasSessions } from '../../data/hasSessions';
import { useSessions } from '../../data/sessions';
import { useStudios } from '../../data/studios';
import { useToday } from '../../device/clock';
import { allOf } from '../../loadable';
import { useNavigate, type ScreenProps } from '../../navigation/routes';
import { PeriodView } from './PeriodView';
import { useSelectedDay } from './useSelectedDay';

const VIEWS: { value: PeriodKind; label: string }[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

const HELP =
  'Every class is a block in its studio’s colour. C marks a cover and P a private session. Tap a day to list its classes, then a class to open it. The totals leave out cancelled classes.';

export function ScheduleScreen(props: ScreenProps<'Schedule'>): ReactElement {
  const { navigate } = useNavigate();
  const today = useToday();
  const [kind, setKind] = useState<PeriodKind>('month');
  const [selected, select] = useSelectedDay(props);
  const range = useMemo(() => periodOf(kind, selected), [kind, selected]);
  const state = allOf({ sessions: useSessions(range), studios: useStudios() });
  const hasSessions = useHasSessions();

  const addClass = (): void => navigate('ClassEditor', { day: selected });
  const openMonth = (day: Day): void => {
    select(day);
    setKind('month');
  };

  return (
    <Screen
      title="Schedule"
      help={HELP}
      onRefresh={state.retry}
      floating={<AddButton label="Add class" onPress={addClass} aboveTabs />}
    >
      <Segments label="Calendar view" value={kind} options={VIEWS} onChange={setKind} />
      <PeriodPager
        title={formatPeriod(kind, selected)}
        onPrevious={() => select(stepPeriod(kind, selected, -1))}
        onNext={() => select(stepPeriod(kind, selected, 1))}
        onToday={selected === today ? undefined : () => select(today)}
      />
      <Loaded state={state}>
        {({ sessions, studios }) =>
          sessions.length === 0 && hasSessions === false ? (
            <EmptyState
              icon="schedule"
              title="Add your first class"
              hint="Tap + to add a weekly class, a cover or a private session. Each shows here in its studio’s colour."
            />
          ) : (
            <PeriodView
              kind={kind}
              selected={selected}
              sessions={sessions}
              studios={studios}
              onSelect={select}
              onOpenMonth={openMonth}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
