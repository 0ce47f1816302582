import type { ReactElement } from 'react';
import { Divider as PaperDivider } from 'react-native-paper';
import { usePaperTheme } from '../../theme/usePaperTheme';

export function Divider(): ReactElement {
  return <PaperDivider theme={usePaperTheme()} />;
}
