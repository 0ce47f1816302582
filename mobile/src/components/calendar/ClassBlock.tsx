import type { Session } from '@classbook/core/sessions/session';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { inkOn } from '../../theme/contrast';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../common/Text';

const BADGES = { studio: null, cover: 'C', private: 'P' } as const;

interface Props {
  session: Session;
  colour: string;
}

/** One class in a month cell. A cancelled class is hollow and struck through. */
export function ClassBlock({ session, colour }: Props): ReactElement {
  const { colours } = useTheme();
  const isCancelled = session.status === 'cancelled';
  const fill = isCancelled ? colours.card : colour;
  const ink = isCancelled ? colours.secondary : inkOn(colour);
  const badge = BADGES[session.type];
  return (
    <View
      testID="class-block"
      style={[styles.block, { backgroundColor: fill, borderColor: colour }]}
    >
      {badge && (
        <Text
          testID={`${session.type}-badge`}
          variant="label"
          maxFontSizeMultiplier={1.2}
          style={[styles.badge, { backgroundColor: ink, color: fill }]}
        >
          {badge}
        </Text>
      )}
      <Text
        variant="caption"
        numberOfLines={1}
        ellipsizeMode="clip"
        maxFontSizeMultiplier={1.2}
        style={[styles.title, { color: ink }, isCancelled && styles.struck]}
      >
        {session.title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 1,
    borderWidth: 1,
    borderRadius: 4,
    overflow: 'hidden',
  },
  badge: { minWidth: 11, borderRadius: 3, fontSize: 9, lineHeight: 11, textAlign: 'center' },
  title: { flex: 1, fontSize: 10, lineHeight: 13 },
  struck: { textDecorationLine: 'line-through' },
});
