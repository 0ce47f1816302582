import { groupBy, indexById } from '@classbook/core/collections';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { dayOf } from '@classbook/core/time/zones';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { Text } from '../../components/common/Text';
import { deviceZone, useToday } from '../../device/clock';
import { space } from '../../theme/metrics';
import { DayAgenda } from '../Schedule/DayAgenda';

interface Props {
  sessions: readonly Session[];
  studios: readonly Studio[];
}

/** Today first, then the days ahead, then those already gone. */
export function WeekAgenda({ sessions, studios }: Props): ReactElement {
  const today = useToday();
  if (sessions.length === 0) {
    return (
      <EmptyState
        icon="schedule"
        title="No classes this week"
        hint="Tap + to add one. Its rate counts toward the week at once."
      />
    );
  }

  const studiosById = indexById(studios);
  const byDay = groupBy(sessions, ({ start }) => dayOf(start, deviceZone()));
  const ahead = [...byDay.keys()].filter((day) => day > today);
  const earlier = [...byDay.keys()].filter((day) => day < today);
  const agendaOf = (day: string): ReactElement => (
    <DayAgenda key={day} day={day} sessions={byDay.get(day) ?? []} studios={studiosById} />
  );
  return (
    <>
      {[today, ...ahead].map(agendaOf)}
      {earlier.length > 0 && (
        <Text role="heading" variant="heading" style={styles.earlier}>
          Earlier this week
        </Text>
      )}
      {earlier.map(agendaOf)}
    </>
  );
}

const styles = StyleSheet.create({
  earlier: { marginTop: space.lg },
});
