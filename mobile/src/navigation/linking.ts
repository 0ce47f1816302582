import type { LinkingOptions } from '@react-navigation/native';
import { APP_SCHEME, LINK_ROOT, SERVER_URL } from '../device/addresses';
import { isLaunchLinkSpent } from './landing';
import { OPEN_PATHS, PATHS, TAB_PATHS } from './paths';
import type { StackRoutes, UpperRoutes } from './routes';

/** The screen beneath all others, which says how far in she is. */
export type FirstScreen = 'SignIn' | 'Onboarding' | 'Tabs';

export function pathsAbove(first: FirstScreen): Partial<Record<keyof UpperRoutes, string>> {
  return first === 'Tabs' ? PATHS : OPEN_PATHS;
}

export function linkingFrom(first: FirstScreen): LinkingOptions<StackRoutes> {
  // Any other link waits at the first screen, and opens once she is through.
  const firstPaths = first === 'Tabs' ? { screens: TAB_PATHS } : { path: '', alias: ['*'] };
  return {
    prefixes: [APP_SCHEME, SERVER_URL],
    ...(isLaunchLinkSpent() && { getInitialURL: () => null }),
    config: {
      path: LINK_ROOT,
      initialRouteName: first,
      screens: { [first]: firstPaths, ...pathsAbove(first) },
    },
  };
}
