import { update, type Change } from '../edits/change';
import { MAX_CHANGES } from '../edits/edit';
import type { Instant } from '../time/days';
import type { PriceList } from './pricing';
import { revised } from './revise';
import type { Session } from './session';
import { needsConfirming } from './standing';

/** Those that wait for a headcount come first, so that none has to be hunted for in a long list. */
export function toConfirm(sessions: readonly Session[], now: Instant): Session[] {
  const rankOf = ({ rateSource }: Session): number => (rateSource === 'estimate' ? 0 : 1);
  return sessions
    .filter((session) => needsConfirming(session, now))
    .sort((a, b) => rankOf(a) - rankOf(b));
}

/**
 * Marks classes taught, with the headcounts given for them by id. One whose pay is still an
 * estimate is left waiting, and so is any past the most that one edit holds.
 */
export function planConfirmation(
  sessions: readonly Session[],
  headcounts: ReadonlyMap<string, number>,
  prices: PriceList,
): Change<Session>[] {
  return sessions
    .flatMap((session) => {
      const headcount = headcounts.get(session.id) ?? session.headcount;
      const taught = revised(session, { status: 'taught', headcount }, prices);
      return taught.rateSource === 'estimate' ? [] : update(session, taught);
    })
    .slice(0, MAX_CHANGES);
}
