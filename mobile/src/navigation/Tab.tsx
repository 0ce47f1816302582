import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TabRoutes } from './routes';

export const Tab = createBottomTabNavigator<TabRoutes>();
