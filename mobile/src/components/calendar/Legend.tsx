import { isFiltering, NO_FILTER, type CalendarFilter } from '@classbook/core/calendar/filter';
import { toggled } from '@classbook/core/collections';
import type { SessionType } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { initialsOf } from '@classbook/core/words';
import { memo, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { inkOn, tint } from '../../theme/contrast';
import { PRESSED_OPACITY, space, TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { MARKS } from './blockLook';

const TYPES: { type: SessionType; label: string; mark?: string }[] = [
  { type: 'studio', label: 'Studio classes' },
  { type: 'cover', label: 'Covers', mark: MARKS.cover },
  { type: 'private', label: 'Private', mark: MARKS.private },
];

interface EntryProps {
  label: string;
  mark?: string;
  colour: string;
  isChosen: boolean;
  onPress: () => void;
}

// Slimmer than a Chip, within a target of the same height, to leave the screen to the calendar.
function Entry({ label, mark, colour, isChosen, onPress }: EntryProps): ReactElement {
  const { colours } = useTheme();
  const look = isChosen
    ? { backgroundColor: tint(colours.accent, 0.14), borderColor: colours.accentText }
    : { backgroundColor: colours.card, borderColor: colours.outline };
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChosen}
      onPress={onPress}
      style={({ pressed }) => [styles.entry, pressed && styles.pressed]}
    >
      <View style={[styles.pill, look]}>
        {mark ? (
          <Text
            variant="label"
            maxFontSizeMultiplier={1.2}
            style={[styles.mark, { backgroundColor: colour, color: inkOn(colour) }]}
          >
            {mark}
          </Text>
        ) : null}
        <Text
          variant="caption"
          tone={isChosen ? 'accentText' : 'secondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >
          {isChosen ? `${label} ${MARKS.taught}` : label}
        </Text>
      </View>
    </Pressable>
  );
}

interface Props {
  studios: readonly Studio[];
  filter: CalendarFilter;
  onChange: (filter: CalendarFilter) => void;
}

/** Names each colour and badge. Choosing entries shows only their classes. */
export const Legend = memo(function Legend({ studios, filter, onChange }: Props): ReactElement {
  const { colours } = useTheme();
  const studioEntry = ({ id, name, colour }: Studio): ReactElement => (
    <Entry
      key={id}
      label={name}
      mark={initialsOf(name)}
      colour={colour}
      isChosen={filter.studioIds.includes(id)}
      onPress={() => onChange({ ...filter, studioIds: toggled(filter.studioIds, id) })}
    />
  );
  return (
    <View role="group" aria-label="Show only" style={styles.legend}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {studios.filter(({ archived }) => !archived).map(studioEntry)}
        {TYPES.map(({ type, ...entry }) => (
          <Entry
            key={type}
            {...entry}
            colour={colours.secondary}
            isChosen={filter.types.includes(type)}
            onPress={() => onChange({ ...filter, types: toggled(filter.types, type) })}
          />
        ))}
        {studios.filter(({ archived }) => archived).map(studioEntry)}
      </ScrollView>
      {isFiltering(filter) && (
        <IconButton icon="close" label="Show all classes" onPress={() => onChange(NO_FILTER)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: 'row' },
  row: { gap: 6, paddingHorizontal: space.lg },
  entry: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  pill: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 3,
    borderWidth: 1,
    borderRadius: 15,
  },
  mark: {
    minWidth: 22,
    borderRadius: 11,
    overflow: 'hidden',
    fontSize: 9,
    lineHeight: 22,
    textAlign: 'center',
  },
  label: { maxWidth: 160, paddingHorizontal: 6 },
});
