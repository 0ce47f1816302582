import { BlurView } from 'expo-blur';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView } from '../../device/keyboard';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Layer } from './Layer';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Dialog({ visible, title, onClose, actions, children }: Props): ReactElement | null {
  const { colours } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Layer label={title} onClose={onClose}>
      <BlurView intensity={16} tint="dark" style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { backgroundColor: colours.scrim }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.card,
            {
              marginTop: top + space.lg,
              marginBottom: bottom + space.lg,
              backgroundColor: colours.card,
              borderColor: colours.outline,
            },
          ]}
        >
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  card: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    gap: space.md,
    padding: 20,
    borderWidth: 1,
    borderRadius: radius.banner,
  },
  title: { fontSize: 18, lineHeight: 24 },
  content: { gap: space.md, paddingVertical: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
