import { partsOf, type Day } from '@classbook/core/time/days';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { tint } from '../../theme/contrast';
import { fonts } from '../../theme/fonts';
import { useTheme } from '../../theme/useTheme';

interface Props {
  day: Day;
  isSelected: boolean;
  isToday: boolean;
  size: 'small' | 'large';
}

export function DateDisc({ day, isSelected, isToday, size }: Props): ReactElement {
  const { colours } = useTheme();
  const look = isSelected
    ? { color: colours.onAccent, backgroundColor: colours.accent }
    : isToday
      ? { color: colours.accentText, backgroundColor: tint(colours.accent, 0.18) }
      : { color: colours.text };
  return (
    <Text maxFontSizeMultiplier={1.2} style={[styles.disc, styles[size], look]}>
      {partsOf(day).date}
    </Text>
  );
}

const styles = StyleSheet.create({
  disc: { alignSelf: 'center', textAlign: 'center', fontFamily: fonts.heading, overflow: 'hidden' },
  small: { minWidth: 22, borderRadius: 11, fontSize: 12, lineHeight: 22 },
  large: { minWidth: 30, borderRadius: 15, fontSize: 15, lineHeight: 30 },
});
