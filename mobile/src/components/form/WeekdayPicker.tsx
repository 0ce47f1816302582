import { toggled } from '@classbook/core/collections';
import { WEEKDAYS } from '@classbook/core/time/format';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { PRESSED_OPACITY, space, TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../common/Text';
import { FieldFrame } from './FieldFrame';

interface Props {
  label: string;
  /** 0 is Monday. */
  chosen: readonly number[];
  onChange: (chosen: number[]) => void;
}

export function WeekdayPicker({ label, chosen, onChange }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <FieldFrame label={label}>
      <View role="group" aria-label={label} style={styles.week}>
        {WEEKDAYS.map((name, weekday) => {
          const isOn = chosen.includes(weekday);
          return (
            <Pressable
              key={name}
              role="checkbox"
              aria-label={name}
              aria-checked={isOn}
              onPress={() => onChange(toggled(chosen, weekday))}
              style={({ pressed }) => [
                styles.day,
                {
                  backgroundColor: isOn ? colours.accent : colours.raised,
                  borderColor: colours.card,
                },
                pressed && styles.pressed,
              ]}
            >
              <Text
                variant="label"
                tone={isOn ? 'onAccent' : 'secondary'}
                maxFontSizeMultiplier={1.3}
              >
                {name.slice(0, 2)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', marginHorizontal: -2 },
  // The gaps between the days are their borders, so that all of the row can be tapped.
  day: {
    flex: 1,
    height: TOUCH_TARGET + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 14,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
