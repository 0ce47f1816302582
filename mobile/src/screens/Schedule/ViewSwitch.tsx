import type { Day } from '@classbook/core/time/days';
import type { PeriodKind } from '@classbook/core/time/periods';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Segments } from '../../components/common/Segments';
import { Text } from '../../components/common/Text';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { VIEWS, type Moves } from './usePlace';

interface Props {
  kind: PeriodKind;
  today: Day;
  moves: Moves;
}

export const ViewSwitch = memo(function ViewSwitch({ kind, today, moves }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.views}>
        <Segments label="Calendar view" value={kind} options={VIEWS} onChange={moves.show} />
      </View>
      <Pressable
        role="button"
        onPress={() => moves.slideTo(today)}
        style={({ pressed }) => [
          styles.today,
          {
            backgroundColor: pressed ? colours.raised : colours.card,
            borderColor: colours.outline,
          },
        ]}
      >
        <Text variant="label" tone="accentText" maxFontSizeMultiplier={1.4}>
          Today
        </Text>
      </Pressable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
  views: { flex: 1 },
  today: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.banner,
  },
});
