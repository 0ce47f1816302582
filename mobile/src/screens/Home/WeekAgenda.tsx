import { groupByDay } from '@classbook/core/calendar/days';
import { counted } from '@classbook/core/calendar/tally';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { addDays, type Day } from '@classbook/core/time/days';
import { formatShortDay } from '@classbook/core/time/format';
import { countClasses } from '@classbook/core/words';
import { Fragment, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { SectionLabel } from '../../components/common/SectionLabel';
import { Text } from '../../components/common/Text';
import { deviceZone, useToday } from '../../device/clock';
import { useAfterFirstPaint } from '../../hooks/useAfterFirstPaint';
import { later } from '../../navigation/later';
import { space } from '../../theme/metrics';
import { useClassRows } from '../Classes/useClassRows';

const QuickActions = later('QuickActions');
const CLASSES_IN_VIEW = 3;

interface Props {
  /** This week's classes, and on a Sunday, tomorrow's too. */
  sessions: readonly Session[];
  studios: readonly Studio[];
  /** Stands between today and the other days. */
  children: ReactNode;
}

/** Today first, then the days ahead, then those already gone. */
export function WeekAgenda({ sessions, studios, children }: Props): ReactElement {
  const [today, zone] = [useToday(), deviceZone()];
  const { rowOf, held } = useClassRows(studios, { showDate: false });
  const isPainted = useAfterFirstPaint();
  const byDay = useMemo(() => groupByDay(sessions, zone), [sessions, zone]);
  const days = isPainted ? [...byDay.keys()] : [];
  const earlier = days.filter((day) => day < today);
  const names = { [today]: 'Today, ', [addDays(today, 1)]: 'Tomorrow, ' };

  function agendaOf(day: Day): ReactElement {
    const classes = byDay.get(day) ?? [];
    const { length } = counted(classes);
    return (
      <Fragment key={day}>
        <SectionLabel
          title={(names[day] ?? '') + formatShortDay(day)}
          detail={length > 0 ? countClasses(length) : undefined}
        />
        {(isPainted ? classes : classes.slice(0, CLASSES_IN_VIEW)).map(rowOf)}
        {classes.length === 0 && (
          <Card>
            <Text tone="secondary">No classes today.</Text>
          </Card>
        )}
      </Fragment>
    );
  }

  return (
    <>
      {agendaOf(today)}
      {children}
      {days.filter((day) => day > today).map(agendaOf)}
      {earlier.length > 0 && (
        <Text role="heading" variant="heading" style={styles.earlier}>
          Earlier this week
        </Text>
      )}
      {earlier.map(agendaOf)}
      {held && <QuickActions {...held} />}
    </>
  );
}

const styles = StyleSheet.create({
  earlier: { marginTop: space.lg },
});
