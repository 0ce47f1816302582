import { NO_PRICES, type PriceList } from '@classbook/core/sessions/pricing';
import { planUpdate } from '@classbook/core/sessions/revise';
import type { Session, SessionPatch } from '@classbook/core/sessions/session';
import { saveUndoable } from '../../../data/undo';
import { subjectOf } from '../classWords';

/** Gives each of some classes the same patch, as one edit that can be undone. */
export function savePatch(
  outcome: string,
  sessions: readonly Session[],
  patch: SessionPatch,
  prices: PriceList = NO_PRICES,
): Promise<void> {
  return saveUndoable(`${subjectOf(sessions)} ${outcome}`, {
    sessions: sessions.flatMap((session) =>
      planUpdate(session, patch, { scope: 'this', series: [] }, prices),
    ),
  });
}
