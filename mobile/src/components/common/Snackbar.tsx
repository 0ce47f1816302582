import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce, useAnnouncement, type Announcement } from '../../hooks/announcements';
import { useAction } from '../../hooks/useAction';
import { CONTROL_HEIGHT, radius, space, tabBarReach } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

const SHOWN_MS = 8000;

function Strip({ message, action }: Announcement): ReactElement {
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isBesideAddButton = useAnnouncement(({ addButtons }) => addButtons > 0);
  const { run, busy, problem } = useAction();

  useEffect(() => {
    if (problem) announce({ message: problem });
  }, [problem]);

  async function act(work: () => Promise<unknown>): Promise<void> {
    if (await run(work)) announce(null);
  }

  return (
    <View
      role="status"
      style={[
        styles.strip,
        isBesideAddButton && styles.shortened,
        {
          bottom: tabBarReach(bottom) + space.md,
          backgroundColor: colours.raised,
          borderColor: colours.accentText,
        },
      ]}
    >
      <Text style={styles.message}>{message}</Text>
      {action ? (
        <Button kind="text" label={action.label} busy={busy} onPress={() => void act(action.run)} />
      ) : (
        <IconButton icon="close" label="Dismiss" onPress={() => announce(null)} />
      )}
    </View>
  );
}

/** The latest announcement, for a few seconds, above the tab bar or a screen's footer. */
export function Snackbar(): ReactElement | null {
  const current = useAnnouncement((state) => state.current);
  useEffect(() => {
    if (!current) return;
    AccessibilityInfo.announceForAccessibility(current.message);
    const timer = setTimeout(() => announce(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [current]);
  // Its action belongs to the account that is signed in.
  useEffect(() => () => announce(null), []);
  return current && <Strip key={current.message} {...current} />;
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderWidth: 1,
    borderRadius: radius.panel,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.16)',
  },
  shortened: { marginRight: CONTROL_HEIGHT + space.sm },
  message: { flex: 1, paddingVertical: space.sm, fontSize: 14 },
});
