import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactNode } from 'react';
import { TabBar } from '../components/navigation/TabBar';
import { fetchLaterParts } from './later';
import { TAB_PATHS } from './paths';
import type { TabRoutes } from './routes';
import { screenNamed } from './screens';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  useEffect(() => void fetchLaterParts(), []);
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {(Object.keys(TAB_PATHS) as (keyof TabRoutes)[]).map((name) => (
        <Tab.Screen key={name} name={name} getComponent={() => screenNamed(name)} />
      ))}
    </Tab.Navigator>
  );
}
