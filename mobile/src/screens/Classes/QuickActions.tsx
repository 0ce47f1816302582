import type { Session } from '@classbook/core/sessions/session';
import type { ReactElement } from 'react';
import type * as SheetModule from './actions/ActionSheet';

interface Props {
  /** Null while the sheet is closed. */
  session: Session | null;
  onClose: () => void;
}

export function QuickActions({ session, onClose }: Props): ReactElement | null {
  if (!session) return null;
  // Start-up never needs the sheet's library, so it is run on first use.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { ActionSheet } = require('./actions/ActionSheet') as typeof SheetModule;
  return <ActionSheet key={session.id} session={session} onClose={onClose} />;
}
