import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabBar } from '../components/navigation/TabBar';
import { TAB_BAR_HEIGHT } from '../theme/metrics';
import { Scene } from './Scene.web';
import type { TabsLayoutProps } from './tabsLayoutProps';

/** The navigator's own view switches each tab's pointer events, which has a browser restyle it whole. */
export function TabsLayout({ state, descriptors, navigation }: TabsLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isUncovered = useIsFocused();
  const [opened, setOpened] = useState([state.index]);
  if (!opened.includes(state.index)) setOpened([...opened, state.index]);

  return (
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
        <TabBar {...{ state, descriptors, navigation, insets }} />
      </div>
    </>
  );
}

const styles = StyleSheet.create({ tabs: { flex: 1 } });
