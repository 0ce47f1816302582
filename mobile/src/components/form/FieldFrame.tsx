import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { Text } from '../common/Text';
import { revealIfFocused } from './revealIfFocused';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above an input, and its error or hint beneath. */
export function FieldFrame({ label, hint, error, children }: Props): ReactElement {
  const frame = useRef<View>(null);
  useEffect(() => {
    if (error) revealIfFocused(frame.current);
  }, [error]);

  return (
    <View ref={frame} style={styles.frame}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="caption" tone="destructive" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" tone="faint">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.xs },
});
