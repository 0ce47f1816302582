import type { PriceList } from '@classbook/core/sessions/pricing';
import { planUpdate } from '@classbook/core/sessions/revise';
import type { Session } from '@classbook/core/sessions/session';
import { countClasses } from '@classbook/core/words';
import { saveEdit } from '../../data/edits';

// A status never alters a rate, so this works offline even when no price list is cached.
const NO_PRICES: PriceList = { studios: [], defaultRate: null, history: [] };

/** Gives classes a status, as one edit. */
export function saveStatus(sessions: readonly Session[], status: Session['status']): Promise<void> {
  const [first] = sessions;
  const subject = first && sessions.length === 1 ? first.title : countClasses(sessions.length);
  return saveEdit(`Mark ${subject} ${status}`, {
    sessions: sessions.flatMap((session) =>
      planUpdate(session, { status }, { scope: 'this', series: [] }, NO_PRICES),
    ),
  });
}
