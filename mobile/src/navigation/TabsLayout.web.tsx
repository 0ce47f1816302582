import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabBar } from '../components/navigation/TabBar';
import { TAB_BAR_HEIGHT } from '../theme/metrics';
import type { TabsLayoutProps } from './tabsLayoutProps';

/** The navigator's own view switches each tab's pointer events, which has a browser restyle it whole. */
export function TabsLayout({ state, descriptors, navigation }: TabsLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [opened, setOpened] = useState([state.index]);
  if (!opened.includes(state.index)) setOpened([...opened, state.index]);

  return (
    <>
      <View style={styles.tabs}>
        <BottomTabBarHeightContext value={TAB_BAR_HEIGHT}>
          {state.routes.map(({ key }, index) => {
            const [tab, isOpen] = [descriptors[key], index === state.index];
            if (tab?.options.lazy && !opened.includes(index)) return null;
            return (
              <View
                key={key}
                aria-hidden={!isOpen}
                style={[StyleSheet.absoluteFill, isOpen && styles.open]}
              >
                {tab?.render()}
              </View>
            );
          })}
        </BottomTabBarHeightContext>
      </View>
      <TabBar {...{ state, descriptors, navigation, insets }} />
    </>
  );
}

const styles = StyleSheet.create({ tabs: { flex: 1 }, open: { zIndex: 1 } });
