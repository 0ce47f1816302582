import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Layer } from '../common/Layer';
import { Text } from '../common/Text';
import { ColourDot } from './ColourDot';

export interface Choice {
  value: string;
  label: string;
  colour?: string;
}

interface Props {
  title: string;
  options: readonly Choice[];
  chosen: string | undefined;
  onChoose: (value: string) => void;
  onAdd?: () => void;
  onClose: () => void;
}

export function ChoiceSheet({
  title,
  options,
  chosen,
  onChoose,
  onAdd,
  onClose,
}: Props): ReactElement {
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Layer label={title} onClose={onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colours.scrim }]}
      />
      <View style={[styles.sheet, { backgroundColor: colours.card, paddingBottom: bottom }]}>
        <View style={styles.header}>
          <Text variant="heading" role="heading" style={styles.grow}>
            {title}
          </Text>
          {onAdd && <IconButton icon="add" label={`Add ${title.toLowerCase()}`} onPress={onAdd} />}
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView role="radiogroup" aria-label={title}>
          {options.length === 0 && (
            <Text variant="body" tone="secondary" style={styles.empty}>
              {onAdd ? 'None yet. Tap + to add one.' : 'There is nothing to choose from yet.'}
            </Text>
          )}
          {options.map(({ value, label, colour }) => (
            <Pressable
              key={value}
              role="radio"
              aria-label={label}
              aria-checked={value === chosen}
              onPress={() => onChoose(value)}
              style={({ pressed }) => [
                styles.option,
                { borderColor: colours.outline },
                pressed && { backgroundColor: colours.raised },
              ]}
            >
              {colour && <ColourDot colour={colour} />}
              <Text variant="body" style={styles.grow}>
                {label}
              </Text>
              {value === chosen && <Icon name="check" colour={colours.accentText} />}
            </Pressable>
          ))}
        </ScrollView>
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  sheet: {
    marginTop: 'auto',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    height: '55%',
    borderTopLeftRadius: radius.banner,
    borderTopRightRadius: radius.banner,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.xl },
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  empty: { padding: space.xl, textAlign: 'center' },
  grow: { flex: 1 },
});
