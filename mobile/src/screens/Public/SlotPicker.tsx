import type { PublicProfile } from '@classbook/core/bookings/profile';
import { formatZoneTime } from '@classbook/core/bookings/wording';
import { groupBy } from '@classbook/core/collections';
import type { Day, Instant } from '@classbook/core/time/days';
import { formatShortDay } from '@classbook/core/time/format';
import { dayOf } from '@classbook/core/time/zones';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../components/common/Chip';
import { FieldFrame } from '../../components/form/FieldFrame';
import { clockOf } from '../../device/clockOf';
import { space } from '../../theme/metrics';

interface Props {
  profile: PublicProfile;
  /** '' for none. */
  chosen: Instant;
  error: string | undefined;
  onChoose: (start: Instant) => void;
}

export function SlotPicker({
  profile: { slots, timeZone },
  chosen,
  error,
  onChoose,
}: Props): ReactElement {
  const byDay = useMemo(
    () => groupBy(slots, ({ start }) => dayOf(start, timeZone)),
    [slots, timeZone],
  );
  const days = [...byDay.keys()];
  const [wanted, setWanted] = useState<Day>('');
  const shown = byDay.has(wanted) ? wanted : (days[0] ?? '');

  function showDay(day: Day): void {
    setWanted(day);
    if (day !== shown && chosen) onChoose('');
  }

  return (
    <>
      <FieldFrame label="Day">
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Day"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.days}
        >
          {days.map((day) => (
            <Chip
              key={day}
              role="radio"
              label={formatShortDay(day)}
              chosen={day === shown}
              onPress={() => showDay(day)}
            />
          ))}
        </ScrollView>
      </FieldFrame>
      <FieldFrame label="Time" hint={formatZoneTime(timeZone)} error={error}>
        <ChipRow label="Time" role="radiogroup">
          {byDay.get(shown)?.map(({ start }) => (
            <Chip
              key={start}
              role="radio"
              label={clockOf(start, timeZone)}
              chosen={start === chosen}
              onPress={() => onChoose(start)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
    </>
  );
}

const styles = StyleSheet.create({ days: { gap: space.sm, paddingBottom: space.xs } });
