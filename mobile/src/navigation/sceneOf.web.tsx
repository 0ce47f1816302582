import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Offstage } from '../components/common/Offstage.web';

interface Layout {
  route: { name: string };
  children: ReactElement;
}

function Scene({ children }: { children: ReactNode }): ReactElement {
  return <Offstage isHidden={!useIsFocused()}>{children}</Offstage>;
}

/** A browser leaves the other tabs beneath the open one, where they would be painted and take focus. */
export function sceneOf({ route, children }: Layout): ReactElement {
  // Each tab hides itself. Hidden twice over, it would lose its layout.
  return route.name === 'Tabs' ? children : <Scene>{children}</Scene>;
}
