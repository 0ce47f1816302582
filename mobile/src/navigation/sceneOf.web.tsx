import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Offstage } from '../components/common/Offstage.web';

function Scene({ children }: { children: ReactNode }): ReactElement {
  return <Offstage isHidden={!useIsFocused()}>{children}</Offstage>;
}

/** A browser leaves the other tabs beneath the open one, where they would be painted and take focus. */
export function sceneOf({ children }: { children: ReactElement }): ReactElement {
  return <Scene>{children}</Scene>;
}
