import { compareText } from '@classbook/core/collections';
import { cancelledBy, planReturn } from '@classbook/core/sessions/planTimeOff';
import type { TimeOff } from '@classbook/core/sessions/timeOff';
import type { Studio } from '@classbook/core/studios/studio';
import { addDays } from '@classbook/core/time/days';
import { formatRange } from '@classbook/core/time/format';
import { countClasses } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Loaded } from '../../components/common/Loaded';
import { ProblemText } from '../../components/common/ProblemText';
import { SectionLabel } from '../../components/common/SectionLabel';
import { Text } from '../../components/common/Text';
import { useSessions } from '../../data/sessions';
import { useTimeOff } from '../../data/timeOff';
import { saveUndoable } from '../../data/undo';
import { deviceZone, useToday } from '../../device/clock';
import { useAction } from '../../hooks/useAction';

const LISTED_FOR_DAYS = 60;

interface RowProps {
  timeOff: TimeOff;
  all: readonly TimeOff[];
  studios: readonly Studio[];
}

function TimeOffRow({ timeOff, all, studios }: RowProps): ReactElement {
  const { run, busy, problem } = useAction();
  // A day wider, since it may have been taken in another time zone.
  const state = useSessions({ from: addDays(timeOff.from, -1), to: addDays(timeOff.to, 1) });
  const cancelled = state.data && cancelledBy(timeOff, state.data);
  const names = studios.filter(({ id }) => timeOff.studioIds?.includes(id)).map(({ name }) => name);
  const dates = formatRange(timeOff);
  const restore = (): Promise<void> =>
    saveUndoable(
      `Time off removed, ${dates}`,
      planReturn(timeOff, cancelled ?? [], all, deviceZone()),
    );
  return (
    <Card style={styles.row}>
      <View style={styles.words}>
        <Text variant="heading">{dates}</Text>
        <Text variant="caption" tone="secondary">
          {timeOff.studioIds ? names.join(', ') : 'Everywhere'}
          {cancelled && ` · ${countClasses(cancelled.length)} cancelled`}
        </Text>
        <ProblemText problem={problem ?? (cancelled ? null : state.problem)} />
      </View>
      <Button
        kind="outlined"
        label={cancelled?.length === 0 ? 'Remove' : 'Restore'}
        disabled={!cancelled}
        busy={busy}
        onPress={() => void run(restore)}
      />
    </Card>
  );
}

/** Time off that is ahead or lately over, each with the way to take it back. */
export function PlannedTimeOff({ studios }: { studios: readonly Studio[] }): ReactElement {
  const state = useTimeOff();
  const since = addDays(useToday(), -LISTED_FOR_DAYS);
  const listed = (state.data ?? [])
    .filter(({ to }) => to >= since)
    .sort((a, b) => compareText(a.from, b.from));
  return (
    <>
      {listed.length > 0 && <SectionLabel title="Your time off" />}
      <Loaded state={state}>
        {(all) =>
          listed.map((timeOff) => (
            <TimeOffRow key={timeOff.id} timeOff={timeOff} all={all} studios={studios} />
          ))
        }
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
