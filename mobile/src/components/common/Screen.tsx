import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAwareScrollView, KeyboardStickyView } from '../../device/keyboard';
import { CONTROL_HEIGHT, space, tabBarReach } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useIsInTabs } from './useIsInTabs';

/** Keeps the focused field and its error clear of a footer riding on the keyboard. */
const KEYBOARD_CLEARANCE = 112;

interface Props extends ScreenHeaderProps {
  /** A row pinned beneath the content. */
  footer?: ReactNode;
  floating?: ReactNode;
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  footer,
  floating,
  scroll = true,
  onRefresh,
  children,
  ...header
}: Props): ReactElement {
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const floor = useIsInTabs() ? tabBarReach(bottom) : bottom;
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = (): void => {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  };

  const contentFloor = footer ? 0 : floor;
  const floatingRoom = floating ? CONTROL_HEIGHT + space.md : 0;
  return (
    <View style={[styles.fill, { backgroundColor: colours.page }]}>
      <ScreenHeader {...header} />
      {scroll ? (
        <KeyboardAwareScrollView
          style={styles.fill}
          tabIndex={0}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: contentFloor + floatingRoom + space.lg },
          ]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={refresh}
                tintColor={colours.accentText}
              />
            )
          }
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, styles.content, { paddingBottom: contentFloor }]}>
          {children}
        </View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: floor }}>
          <View
            style={[
              styles.footer,
              {
                paddingBottom: floor + space.md,
                backgroundColor: colours.page,
                borderColor: colours.outline,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
      {floating}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingTop: space.lg },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
  },
});
