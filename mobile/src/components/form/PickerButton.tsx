import type { ReactElement, ReactNode, Ref } from 'react';
import { Keyboard, Pressable, StyleSheet, type View } from 'react-native';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface Props {
  ref?: Ref<View>;
  label: string;
  /** What is chosen, in words. */
  text: string | undefined;
  placeholder: string;
  isInvalid: boolean;
  leading?: ReactNode;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  ref,
  label,
  text,
  placeholder,
  isInvalid,
  leading,
  onPress,
}: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={({ pressed }) => [
        styles.button,
        {
          backgroundColor: pressed ? colours.raised : colours.page,
          borderColor: isInvalid ? colours.destructive : colours.outline,
        },
      ]}
    >
      {leading}
      <Text variant="body" tone={text ? 'text' : 'faint'} numberOfLines={2} style={styles.text}>
        {text ?? placeholder}
      </Text>
      <Icon name="down" size={16} colour={colours.faint} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  text: { flex: 1, fontSize: 16 },
});
