import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Loaded } from '../../../components/common/Loaded';
import type { Loadable } from '../../../loadable';
import { CONTROL_HEIGHT, space, tabBarReach } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

interface Props<Data> {
  state: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** A page that scrolls clear of the tab bar and the add button, and can be pulled to refresh. */
export function PageScroll<Data>({ state, children }: Props<Data>): ReactElement {
  const { colours } = useTheme();
  const floor = tabBarReach(useSafeAreaInsets().bottom);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = (): void => {
    setIsRefreshing(true);
    void state.retry().finally(() => setIsRefreshing(false));
  };
  return (
    <ScrollView
      contentContainerStyle={{ paddingBottom: floor + CONTROL_HEIGHT + space.xl }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colours.accentText}
        />
      }
    >
      <Loaded state={state}>{children}</Loaded>
    </ScrollView>
  );
}
