import { classesDuring, planTimeOff } from '@classbook/core/sessions/planTimeOff';
import { describeWorth } from '@classbook/core/sessions/seriesWords';
import type { Day } from '@classbook/core/time/days';
import { daySchema } from '@classbook/core/time/schemas';
import { formatRange } from '@classbook/core/time/format';
import type { DayRange } from '@classbook/core/time/periods';
import { countClasses } from '@classbook/core/words';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Loaded } from '../../components/common/Loaded';
import { ProblemText } from '../../components/common/ProblemText';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { DayCalendar } from '../../components/form/DayCalendar';
import { useAccount } from '../../data/account';
import { useSessions } from '../../data/sessions';
import { useStudios } from '../../data/studios';
import { saveUndoable } from '../../data/undo';
import { deviceZone, useToday } from '../../device/clock';
import { newId } from '../../device/newId';
import { useAction } from '../../hooks/useAction';
import { allOf } from '../../loadable';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { LostClasses } from './LostClasses';
import { PlannedTimeOff } from './PlannedTimeOff';
import { StudioChips } from './StudioChips';

const HELP =
  'Tap your first and last day off to see the classes and income it costs, then cancel them all at once. Taught classes and those that clients booked are left alone. Restore brings the classes back.';

/** A second tap stretches a single day into a range, and a third starts again. */
function withDay(range: DayRange | null, day: Day): DayRange {
  if (!range || range.from !== range.to) return { from: day, to: day };
  return day < range.from ? { ...range, from: day } : { ...range, to: day };
}

export function TimeOffScreen({ route, navigation }: ScreenProps<'TimeOff'>): ReactElement {
  const { currency } = useAccount();
  const today = useToday();
  const [range, setRange] = useState<DayRange | null>(null);
  const [studioIds, setStudioIds] = useState<string[] | null>(null);
  const { run, busy, problem } = useAction();
  const studios = useStudios();
  const state = allOf({ sessions: useSessions(range ?? { from: today, to: today }), studios });
  const sessions = state.data?.sessions;
  const during =
    range && sessions && classesDuring({ ...range, studioIds }, sessions, deviceZone());
  const lost = during?.lost ?? [];

  async function save(): Promise<void> {
    if (!range || !sessions) return;
    const edit = planTimeOff({ id: newId(), ...range, studioIds }, sessions, deviceZone());
    const message = `Time off saved${lost.length ? `, ${countClasses(lost.length)} cancelled` : ''}`;
    await saveUndoable(message, edit);
    navigation.goBack();
  }

  const footer = (
    <View style={styles.footer}>
      <ProblemText problem={problem} />
      <Text variant="label" tone="secondary" aria-live="polite" style={styles.summary}>
        {range ? formatRange(range) : 'Tap your first and last day off'}
        {lost.length > 0 && ` · costs ${describeWorth(lost, currency)}`}
      </Text>
      <Button
        label={lost.length > 0 ? `Cancel ${countClasses(lost.length)}` : 'Save time off'}
        disabled={!during}
        busy={busy}
        onPress={() => void run(save)}
      />
    </View>
  );

  return (
    <Screen title="Time off" help={HELP} onBack={navigation.goBack} footer={footer}>
      <Card style={styles.calendar}>
        <DayCalendar
          selected={range?.from}
          selectedTo={range?.to}
          opensAt={daySchema.safeParse(route.params?.day).data ?? today}
          onPick={(day) => setRange(withDay(range, day))}
        />
      </Card>
      {range && (
        <>
          <StudioChips studios={studios.data ?? []} chosen={studioIds} onChange={setStudioIds} />
          <Loaded state={state}>
            {(data) => during && <LostClasses {...during} studios={data.studios} />}
          </Loaded>
        </>
      )}
      <PlannedTimeOff studios={studios.data ?? []} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  calendar: { padding: space.sm },
  footer: { flex: 1, gap: space.sm },
  summary: { textAlign: 'center' },
});
