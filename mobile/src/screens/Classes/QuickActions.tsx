import type { Session } from '@classbook/core/sessions/session';
import type { ReactElement } from 'react';
import { ActionSheet } from './actions/ActionSheet';

interface Props {
  /** Null while the sheet is closed. */
  session: Session | null;
  onClose: () => void;
}

/** Modules run on first use, so the sheet's library does not until a class is held. */
export function QuickActions({ session, onClose }: Props): ReactElement | null {
  if (!session) return null;
  return <ActionSheet key={session.id} session={session} onClose={onClose} />;
}
