import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint } from '../../theme/contrast';
import { CONTROL_HEIGHT, radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, action }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <View
      role="alert"
      style={[
        styles.strip,
        { backgroundColor: tint(colours.caution, 0.11), borderColor: tint(colours.caution, 0.4) },
      ]}
    >
      <Icon name="warning" size={20} colour={colours.owed} />
      <Text style={styles.message}>{message}</Text>
      {action && <Button kind="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderWidth: 1,
    borderRadius: radius.panel,
  },
  message: { flex: 1, padding: space.sm, fontSize: 14 },
});
