import type { LinkingOptions } from '@react-navigation/native';
import { APP_SCHEME, LINK_ROOT, SERVER_URL } from '../device/addresses';
import type { StackRoutes } from './routes';
import { SCREENS_AT, type Stage } from './stages';

const TAB_PATHS = {
  Home: '',
  Schedule: 'schedule',
  Invoices: 'invoices',
  Earnings: 'earnings',
  More: 'more',
};

export function linkingAt(stage: Stage): LinkingOptions<StackRoutes> {
  const screens = SCREENS_AT[stage];
  return {
    prefixes: [APP_SCHEME, SERVER_URL],
    config: {
      path: LINK_ROOT,
      initialRouteName: screens[0][0],
      screens: Object.fromEntries(
        screens.map(([name, { path }]) => [name, name === 'Tabs' ? { screens: TAB_PATHS } : path]),
      ),
    },
  };
}
