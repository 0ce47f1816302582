import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { TabBar } from '../components/navigation/TabBar';
import { announce } from '../hooks/announcements';
import { useRunAhead } from '../hooks/useRunAhead';
import { fetchLaterParts } from './later';
import { TAB_PATHS } from './paths';
import type { TabRoutes } from './routes';
import { screenNamed } from './screens';
import { Tab } from './Tab';

const NAMES = Object.keys(TAB_PATHS) as (keyof TabRoutes)[];
/** Leaves the screen before to finish drawing. */
const PAUSE_MS = 100;
const LISTENERS = { tabPress: () => announce(null) };

/** How many tabs to draw ahead of their first tap. It grows one at a time, and gives way to a touch. */
function useTabsAhead(): number {
  const [count, setCount] = useState(0);
  const [code, setCode] = useState<(() => unknown)[]>();
  useEffect(() => {
    const fetched = fetchLaterParts();
    const timer = setTimeout(async () => {
      const parts = await fetched;
      if (parts && count < NAMES.length) startTransition(() => setCount(count + 1));
      else setCode(parts && [parts.ClassEditor, ...Object.values(parts)]);
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [count]);
  // Last, the code of every other screen is run, starting with the likeliest.
  useRunAhead(code);
  return count;
}

export function Tabs(): ReactNode {
  const ahead = useTabsAhead();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenListeners={LISTENERS}
      screenOptions={{ headerShown: false }}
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
