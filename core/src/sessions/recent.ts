import { minutesBetween, type Instant } from '../time/days';
import type { Session } from './session';

const MOST_OFFERED = 6;

type Wanted = Pick<Session, 'type' | 'studioId'>;

function suits({ type, studioId }: Wanted, session: Session): boolean {
  if (studioId === null) return type === 'studio' || session.type === type;
  return session.studioId === studioId && (session.type === 'private') === (type === 'private');
}

function likenessOf({ type, studioId, title, clientName, start, end }: Session): string {
  return [type, studioId, title.toLowerCase(), clientName, minutesBetween(start, end)].join('\n');
}

/**
 * Classes worth copying, one of each kind, nearest to now first. Before a studio is chosen one-offs
 * lead, since weekly classes are seldom entered twice. After it, those of the wanted type do.
 */
export function recentClasses(
  sessions: readonly Session[],
  wanted: Wanted,
  now: Instant,
): Session[] {
  const leads = ({ seriesId, type }: Session): boolean =>
    wanted.studioId === null ? seriesId === null : type === wanted.type;
  const nowMs = Date.parse(now);
  const ranked = sessions
    .filter(({ status, bookingId }) => status !== 'cancelled' && bookingId === null)
    .filter((session) => suits(wanted, session))
    .map((session) => ({
      session,
      tier: leads(session) ? 0 : 1,
      distance: Math.abs(Date.parse(session.start) - nowMs),
    }))
    .sort((a, b) => a.tier - b.tier || a.distance - b.distance);
  const kinds = new Map<string, Session>();
  for (const { session } of ranked) {
    if (kinds.size === MOST_OFFERED) break;
    const likeness = likenessOf(session);
    if (!kinds.has(likeness)) kinds.set(likeness, session);
  }
  return [...kinds.values()];
}
