import type { Session } from '@classbook/core/sessions/session';
import { partsOf, type Day } from '@classbook/core/time/days';
import { formatLongDay } from '@classbook/core/time/format';
import { countClasses } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../common/Text';
import { ClassBlock } from './ClassBlock';
import { colourOf, type StudiosById } from './classColour';
import { tallyOf } from './tally';

const MAX_BLOCKS = 3;

interface Props {
  day: Day;
  sessions: readonly Session[];
  studios: StudiosById;
  isSelected: boolean;
  isToday: boolean;
  onSelect: (day: Day) => void;
}

/** The whole cell is the target: a single block is too small for a thumb. */
export function DayCell({
  day,
  sessions,
  studios,
  isSelected,
  isToday,
  onSelect,
}: Props): ReactElement {
  const { colours } = useTheme();
  const hidden = sessions.length - MAX_BLOCKS;
  return (
    <Pressable
      role="button"
      aria-label={`${isToday ? 'Today, ' : ''}${formatLongDay(day)}, ${countClasses(tallyOf(sessions).count)}`}
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      onPress={() => onSelect(day)}
      style={({ pressed }) => [
        styles.cell,
        (pressed || isSelected) && { backgroundColor: colours.raised },
      ]}
    >
      <View
        style={[
          styles.disc,
          isToday && { borderColor: colours.accentText },
          isSelected && { backgroundColor: colours.accent, borderColor: colours.accent },
        ]}
      >
        <Text
          variant="label"
          tone={isSelected ? 'onAccent' : isToday ? 'accentText' : 'text'}
          maxFontSizeMultiplier={1.2}
        >
          {partsOf(day).date}
        </Text>
      </View>
      {sessions.slice(0, MAX_BLOCKS).map((session) => (
        <ClassBlock key={session.id} session={session} colour={colourOf(session, studios)} />
      ))}
      {hidden > 0 && (
        <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.2} style={styles.more}>
          +{hidden}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 48,
    gap: 2,
    paddingHorizontal: 1,
    paddingVertical: 2,
    borderRadius: radius.field,
  },
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  more: { fontSize: 10, lineHeight: 12, textAlign: 'center' },
});
