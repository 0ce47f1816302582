import {
  BottomTabBarHeightContext,
  type BottomTabNavigationEventMap,
  type BottomTabNavigationOptions,
  type BottomTabNavigatorProps,
} from '@react-navigation/bottom-tabs';
import {
  createNavigatorFactory,
  TabRouter,
  useIsFocused,
  useNavigationBuilder,
  type ParamListBase,
  type TabActionHelpers,
  type TabNavigationState,
  type TabRouterOptions,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../theme/metrics';
import { Scene } from './Scene.web';
import type { Tab as PhoneTab } from './Tab';

/** The library's view switches each tab's pointer events, which has a browser restyle it whole. */
function Pile({ tabBar, ...props }: BottomTabNavigatorProps): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder<
    TabNavigationState<ParamListBase>,
    TabRouterOptions,
    TabActionHelpers<ParamListBase>,
    BottomTabNavigationOptions,
    BottomTabNavigationEventMap
  >(TabRouter, props);
  const insets = useSafeAreaInsets();
  const isUncovered = useIsFocused();
  const [opened, setOpened] = useState([state.index]);
  if (!opened.includes(state.index)) setOpened([...opened, state.index]);

  return render(
    <>
      <View style={styles.tabs}>
        <BottomTabBarHeightContext value={TAB_BAR_HEIGHT}>
          {state.routes.map(({ key }, index) => {
            const tab = descriptors[key];
            if (tab?.options.lazy && !opened.includes(index)) return null;
            return (
              <Scene key={key} isInFront={isUncovered && index === state.index}>
                {tab?.render()}
              </Scene>
            );
          })}
        </BottomTabBarHeightContext>
      </View>
      <div style={{ display: 'contents', visibility: isUncovered ? 'visible' : 'hidden' }}>
        {tabBar?.({ state, descriptors, navigation, insets })}
      </div>
    </>,
  );
}

export const Tab: typeof PhoneTab = createNavigatorFactory(Pile)();

const styles = StyleSheet.create({ tabs: { flex: 1 } });
