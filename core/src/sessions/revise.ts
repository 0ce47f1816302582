import { changedFields, remove, update, type Change } from '../edits/change';
import { addDays, addMinutes, daysBetween, minutesBetween } from '../time/days';
import type { Span } from '../time/periods';
import { instantAt, wallClockOf } from '../time/zones';
import { requirePrice } from './create';
import { lastOf } from './extend';
import { priceOf, type PriceList } from './pricing';
import type { Session, SessionPatch } from './session';
import { isSettled } from './standing';

export type Scope = 'this' | 'later' | 'series';

export interface Reach {
  scope: Scope;
  /** Every class of the target's series. */
  series: readonly Session[];
  /** Whether taught, invoiced and booked classes are changed too. */
  includeSettled?: boolean;
}

const PRICE_FACTORS = ['type', 'studioId', 'start', 'end', 'timeZone', 'headcount'] as const;

/** A class with a patch applied, and its rate brought into line. */
export function revised(session: Session, patch: SessionPatch, prices: PriceList): Session {
  const { rate, ...details } = patch;
  const next = { ...session, ...details };
  if (next.status !== session.status && next.status !== 'cancelled') {
    next.cancellationFee = null;
    next.timeOffId = null;
  }
  // What was paid was the rate or the fee, so it does not carry over from one to the other. An imported
  // class that is paid but waits for its headcount stays paid once confirmed.
  const isConfirmation = session.status === 'scheduled' && next.status === 'taught';
  if (next.status !== session.status && !isConfirmation)
    next.paidDirectlyOn = details.paidDirectlyOn ?? null;
  else if (next.status === 'cancelled' && next.cancellationFee === null) next.paidDirectlyOn = null;
  if (rate !== undefined) return { ...next, ...requirePrice(next, rate, prices) };
  if (session.rateSource === 'typed' || !PRICE_FACTORS.some((key) => next[key] !== session[key])) {
    return next;
  }
  // A copied rate stands unless this very change alters what the studio would pay.
  const [was, now] = [priceOf(session, prices), priceOf(next, prices)];
  const isUnaffected = was?.rate === now?.rate && was?.rateSource === now?.rateSource;
  const gainsHeadcount = session.rateSource === 'estimate' && next.headcount !== null;
  return isUnaffected && !gainsHeadcount ? next : { ...next, ...now };
}

/** The classes that a scope covers, before settled ones are left out. */
export function inScope(target: Session, { scope, series }: Reach): Session[] {
  if (scope === 'this' || target.seriesId === null) return [target];
  const firstIndex = scope === 'later' ? (target.seriesIndex ?? 0) : 0;
  return series.filter((session) => (session.seriesIndex ?? 0) >= firstIndex);
}

/** The classes that a change is applied to. */
export function reached(target: Session, reach: Reach): Session[] {
  const isSingle = reach.scope === 'this' || target.seriesId === null;
  return inScope(target, reach).filter(
    (session) => isSingle || reach.includeSettled || !isSettled(session),
  );
}

/** Gives a later class the same change of weekday, time of day and length as the target had. */
function followTimes(session: Session, before: Session, after: Session): Span {
  const was = wallClockOf(before.start, before.timeZone);
  const now = wallClockOf(after.start, after.timeZone);
  const own = wallClockOf(session.start, session.timeZone);
  const day = addDays(own.day, daysBetween(was.day, now.day));
  const minutes = was.minutes === now.minutes ? own.minutes : now.minutes;
  const start = session.moved ? session.start : instantAt(day, minutes, after.timeZone);
  const length = minutesBetween(after.start, after.end);
  const keepsLength = length === minutesBetween(before.start, before.end);
  const ownLength = minutesBetween(session.start, session.end);
  return { start, end: addMinutes(start, keepsLength ? ownLength : length) };
}

/** Changes one class, or it and the later ones of its series. Only what differs is passed on. */
export function planUpdate(
  target: Session,
  patch: SessionPatch,
  reach: Reach,
  prices: PriceList,
): Change<Session>[] {
  const changed = changedFields<SessionPatch>(target, patch);
  // Typing an estimate's own figure makes it a real rate.
  if (target.rateSource === 'estimate' && patch.rate !== undefined) changed.rate = patch.rate;
  const { start, end, headcount, paidDirectlyOn, ...shared } = changed;
  const after = revised(target, changed, prices);
  const isRetimed = start !== undefined || end !== undefined;
  const isOneOffMove = reach.scope === 'this' && target.seriesId !== null && start !== undefined;

  return reached(target, reach).flatMap((session) => {
    if (session.id === target.id) {
      return update(target, isOneOffMove ? { ...after, moved: true } : after);
    }
    const times = isRetimed ? followTimes(session, target, after) : {};
    return update(session, revised(session, { ...shared, ...times }, prices));
  });
}

/** Deleting the rest of a series says that it is meant to end at whatever is left. */
export function planRemoval(target: Session, reach: Reach): Change<Session>[] {
  const doomed = reached(target, reach);
  const ids = new Set(doomed.map(({ id }) => id));
  const last = lastOf(reach.series.filter(({ id }) => !ids.has(id)));
  const isCutShort = doomed.some(({ isFinal }) => isFinal || reach.scope !== 'this');
  return [...doomed.map(remove), ...(last && isCutShort ? update(last, { isFinal: true }) : [])];
}
