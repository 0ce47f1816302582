import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { useAccount } from '../../data/account';
import { retrySync } from '../../data/connection';
import { useAction } from '../../hooks/useAction';
import { useNavigate } from '../../navigation/routes';
import { CONTROL_HEIGHT, PRESSED_OPACITY, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { useIsReviewing, useSyncSummary, type SyncSummary } from './useSyncSummary';

/** A sync that ends sooner is not worth moving the screen for. */
const SLOW_SYNC_MS = 2500;

function Strip({ kind, icon, headline }: SyncSummary): ReactElement {
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const navigation = useNavigate();
  const { onboarded } = useAccount();
  const { run, busy } = useAction();
  const tone = kind === 'attention' ? 'owed' : 'secondary';
  const open = (): void => navigation.navigate('Sync', undefined, { pop: true });
  return (
    <View
      role="region"
      aria-label="Sync status"
      aria-live="polite"
      style={[
        styles.strip,
        { paddingBottom: bottom, backgroundColor: colours.card, borderColor: colours.outline },
      ]}
    >
      <Pressable
        role="button"
        disabled={!onboarded}
        onPress={open}
        style={({ pressed }) => [styles.summary, pressed && { opacity: PRESSED_OPACITY }]}
      >
        <Icon name={icon} size={18} colour={colours[tone]} />
        <Text variant="label" tone={tone} style={styles.headline}>
          {headline}
        </Text>
      </Pressable>
      {kind === 'attention' && onboarded && <Button kind="text" label="Review" onPress={open} />}
      {(kind === 'offline' || kind === 'failing') && (
        <Button kind="text" label="Retry" busy={busy} onPress={() => void run(retrySync)} />
      )}
    </View>
  );
}

/** One quiet line under every screen, for as long as anything is not synced. */
export function SyncStatus(): ReactNode {
  const summary = useSyncSummary();
  const isReviewing = useIsReviewing();
  const [isSlow, setSlow] = useState(false);
  const isSyncing = summary.kind === 'syncing';
  useEffect(() => {
    if (!isSyncing) return;
    const timer = setTimeout(() => setSlow(true), SLOW_SYNC_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [isSyncing]);
  const isQuiet = isReviewing || summary.kind === 'synced' || (isSyncing && !isSlow);
  return isQuiet ? null : <Strip {...summary} />;
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1 },
  summary: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
  },
  headline: { flex: 1 },
});
