import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint } from '../../theme/contrast';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../common/Text';

interface Props {
  title: string;
  sentences: readonly string[];
  actions: ReactNode;
  children?: ReactNode;
}

/** A notice with more to say, or more to choose from, than fits on a strip. */
export function Callout({ title, sentences, actions, children }: Props): ReactElement {
  const { caution } = useTheme().colours;
  return (
    <View
      role="group"
      aria-label={title}
      style={[
        styles.box,
        { backgroundColor: tint(caution, 0.11), borderColor: tint(caution, 0.4) },
      ]}
    >
      <Text variant="heading">{title}</Text>
      {sentences.map((sentence, index) => (
        <Text key={index} tone="secondary">
          {sentence}
        </Text>
      ))}
      {children}
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.sm, padding: space.lg, borderWidth: 1, borderRadius: radius.panel },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
