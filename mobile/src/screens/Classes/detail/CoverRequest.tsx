import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Capsule } from '../../../components/common/Capsule';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { radius, space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

/** Asking another instructor to cover is planned, so this button is always disabled. */
export const CoverRequest = memo(function CoverRequest(): ReactElement {
  const { colours } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label="Request a cover, Coming soon"
      disabled
      style={[styles.button, { borderColor: colours.outline }]}
    >
      <Icon name="user" colour={colours.faint} />
      <Text tone="faint" style={styles.label}>
        Request a cover
      </Text>
      <Capsule label="Coming soon" tone="neutral" />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.panel,
  },
  label: { flex: 1 },
});
