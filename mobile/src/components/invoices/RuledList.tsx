import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../common/Card';

/** A card with a rule between its children. */
export function RuledList({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  const { colours } = useTheme();
  const rule = { borderTopWidth: 1, borderColor: colours.outline };
  return (
    <Card style={styles.card}>
      <View role="list" aria-label={label}>
        {Children.toArray(children).map((child, index) => (
          <View
            key={isValidElement(child) ? child.key : index}
            role="listitem"
            style={[styles.entry, index > 0 && rule]}
          >
            {child}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs },
  entry: { paddingVertical: space.sm },
});
