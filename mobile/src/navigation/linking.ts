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
  const [[first], ...above] = SCREENS_AT[stage];
  // Any other link waits at the first screen, and opens once she is through.
  const firstPaths = first === 'Tabs' ? { screens: TAB_PATHS } : { path: '', alias: ['*'] };
  return {
    prefixes: [APP_SCHEME, SERVER_URL],
    config: {
      path: LINK_ROOT,
      initialRouteName: first,
      screens: {
        [first]: firstPaths,
        ...Object.fromEntries(above.map(([name, { path }]) => [name, path])),
      },
    },
  };
}
