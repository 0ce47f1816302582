import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={48} weight="duotone" />
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      {hint ? (
        <Text tone="secondary" style={styles.centred}>
          {hint}
        </Text>
      ) : null}
      {action && (
        <View style={styles.action}>
          <Button kind="outlined" {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.sm, padding: space.xl },
  centred: { textAlign: 'center' },
  action: { marginTop: space.sm },
});
