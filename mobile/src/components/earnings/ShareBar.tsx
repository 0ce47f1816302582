import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';

export interface Share {
  colour: string;
  value: number;
}

/** A whole drawn as its parts, end to end. The figures beside it say the same in words. */
export function ShareBar({ shares }: { shares: readonly Share[] }): ReactElement {
  const { colours } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colours.outline }]}>
      {shares.map(
        ({ colour, value }, index) =>
          value > 0 && <View key={index} style={{ flex: value, backgroundColor: colour }} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, flexDirection: 'row', borderRadius: 3, overflow: 'hidden' },
});
