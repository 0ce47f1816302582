import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { TabBar } from '../components/navigation/TabBar';
import { announce } from '../hooks/announcements';
import { fetchLaterParts } from './later';
import { TAB_PATHS } from './paths';
import type { TabRoutes } from './routes';
import { screenNamed } from './screens';
import { TabsLayout } from './TabsLayout';
import type { TabsLayoutProps } from './tabsLayoutProps';

const Tab = createBottomTabNavigator<TabRoutes>();
const NAMES = Object.keys(TAB_PATHS) as (keyof TabRoutes)[];
/** Leaves the screen before to finish drawing. */
const PAUSE_MS = 100;
const LISTENERS = { tabPress: () => announce(null) };

/** How many tabs to draw ahead of their first tap. It grows one at a time, and gives way to a touch. */
function useTabsAhead(): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    const fetched = fetchLaterParts();
    const timer = setTimeout(async () => {
      const parts = await fetched;
      // Last, the class editor's code is run, and with it that of every form.
      if (count === NAMES.length) parts?.ClassEditor();
      else if (parts) startTransition(() => setCount(count + 1));
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [count]);
  return count;
}

export function Tabs(): ReactNode {
  const ahead = useTabsAhead();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenListeners={LISTENERS}
      screenOptions={{ headerShown: false }}
      // Its types leave out the tabs' own events and actions.
      layout={(props) => <TabsLayout {...(props as TabsLayoutProps)} />}
      tabBar={(props) => <TabBar {...props} />}
    >
      {NAMES.map((name, index) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{ lazy: index >= ahead }}
          getComponent={() => screenNamed(name)}
        />
      ))}
    </Tab.Navigator>
  );
}
