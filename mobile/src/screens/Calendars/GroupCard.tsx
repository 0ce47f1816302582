import type { FoundGroup } from '@classbook/core/imports/calendarImport';
import { symbolOf } from '@classbook/core/money/currency';
import { formatClock, formatDate, formatRange, weekdayName } from '@classbook/core/time/format';
import { dayOf, wallClockOf } from '@classbook/core/time/zones';
import { countOf } from '@classbook/core/words';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Capsule } from '../../components/common/Capsule';
import { EdgeRow } from '../../components/common/EdgeRow';
import { Text } from '../../components/common/Text';
import { ColourDot } from '../../components/form/ColourDot';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Input } from '../../components/form/Input';
import { PickerButton } from '../../components/form/PickerButton';
import { TickRow } from '../../components/form/TickRow';
import { deviceZone } from '../../device/clock';
import { uses24Hours } from '../../device/locale';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { PRIVATE, type GroupChoice, type MappedGroup } from './groupChoices';

interface Props {
  mapped: MappedGroup;
  currency: string;
  showsProblem: boolean;
  onPickTarget: () => void;
  onChange: (choice: Partial<GroupChoice>) => void;
}

const SLOTS_NAMED = 3;
const OCCURRENCES_SAMPLED = 30;

/** "Mon 09:00, Thu 18:30", then the dates. */
function describeTimes({ occurrences }: FoundGroup): string {
  const zone = deviceZone();
  const slots = new Set(
    occurrences.slice(0, OCCURRENCES_SAMPLED).map(({ start }) => {
      const { day, minutes } = wallClockOf(start, zone);
      return `${weekdayName(day).slice(0, 3)} ${formatClock(minutes, uses24Hours)}`;
    }),
  );
  const [from = '', to = ''] = [0, -1].map((index) =>
    dayOf(occurrences.at(index)?.start ?? '', zone),
  );
  const times = [...slots].slice(0, SLOTS_NAMED).join(', ');
  const dates = from === to ? formatDate(from) : formatRange({ from, to });
  return `${times}${slots.size > SLOTS_NAMED ? ' and more' : ''}${from === to ? ' · ' : '\n'}${dates}`;
}

export function GroupCard({
  mapped,
  currency,
  showsProblem,
  onPickTarget,
  onChange,
}: Props): ReactElement {
  const { colours } = useTheme();
  const { group, studio, target, chosen, mustHaveRate } = mapped;
  const { title, place, clashes } = group;
  const times = useMemo(() => describeTimes(group), [group]);
  const name = place ? `${title} at ${place}` : title;
  const rateProblem = showsProblem ? mapped.rateProblem : undefined;

  return (
    <EdgeRow colour={studio?.colour ?? (chosen ? colours.faint : colours.outline)} label={name}>
      <View style={styles.line}>
        <Text variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Capsule
          label={countOf(group.occurrences.length, 'time')}
          tone={chosen ? 'accent' : 'neutral'}
        />
      </View>
      {place !== '' && (
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {place}
        </Text>
      )}
      <Text variant="caption" tone="faint">
        {times}
      </Text>
      {clashes > 0 && (
        <Text variant="caption" tone="owed">
          {`${countOf(clashes, 'starts', 'start')} at the same time as a class you already have.`}
        </Text>
      )}
      <View style={styles.choices}>
        <PickerButton
          label={`Studio for ${name}`}
          text={studio?.name ?? (target === PRIVATE ? 'Private sessions' : undefined)}
          placeholder="Left out"
          isInvalid={false}
          leading={studio && <ColourDot colour={studio.colour} />}
          onPress={onPickTarget}
        />
        {(mustHaveRate || target === PRIVATE) && (
          <FieldFrame label={`Rate for each (${symbolOf(currency)})`} error={rateProblem}>
            <Input
              aria-label={`Rate for ${name}`}
              inputMode="decimal"
              placeholder={mustHaveRate ? undefined : 'Your default rate'}
              value={mapped.rate}
              isInvalid={rateProblem !== undefined}
              onChangeText={(rate) => onChange({ rate })}
            />
          </FieldFrame>
        )}
        {studio && (
          <TickRow
            label="Add as covers"
            checked={mapped.isCover}
            onChange={(isCover) => onChange({ isCover })}
          />
        )}
      </View>
    </EdgeRow>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  choices: { gap: space.xs, marginTop: space.xs },
});
