import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { TabBar } from '../components/navigation/TabBar';
import { EarningsScreen } from '../screens/Earnings/EarningsScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { InvoicesScreen } from '../screens/Invoices/InvoicesScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { ScheduleScreen } from '../screens/Schedule/ScheduleScreen';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Schedule" component={ScheduleScreen} />
      <Tab.Screen name="Invoices" component={InvoicesScreen} />
      <Tab.Screen name="Earnings" component={EarningsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
