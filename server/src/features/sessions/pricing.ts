import {
  ESTIMATE_HISTORY_DAYS,
  reestimated,
  type PriceList,
} from '@classbook/core/sessions/pricing';
import type { Session } from '@classbook/core/sessions/session';
import { addMinutes, MINUTES_PER_DAY } from '@classbook/core/time/days';
import type { Scope } from '../../database/scope';
import { getAccount } from '../account/store';
import { listStudios } from '../studios/store';
import { findSessions, saveSessions } from './store';

export async function loadPriceList(scope: Scope): Promise<PriceList> {
  const studios = await listStudios(scope);
  const paysPerHead = studios.some(({ payRules }) =>
    payRules.some(({ kind }) => kind === 'perHead'),
  );
  const start = addMinutes(scope.now, -ESTIMATE_HISTORY_DAYS * MINUTES_PER_DAY);
  return {
    studios,
    defaultRate: (await getAccount(scope)).defaultRate,
    history: paysPerHead ? await findSessions(scope, { start, end: scope.now }) : [],
  };
}

/** Brings the estimates at each studio whose headcounts changed up to date, and gives those classes. */
export async function refreshEstimates(
  scope: Scope,
  before: readonly Session[],
  after: readonly Session[],
): Promise<Session[]> {
  const countsOf = (sessions: readonly Session[]): Map<string, string | null> =>
    new Map(
      sessions
        .filter(({ status, headcount }) => status === 'taught' && headcount !== null)
        .map(({ id, studioId, headcount }) => [[id, studioId, headcount].join(), studioId]),
    );
  const [was, now] = [countsOf(before), countsOf(after)];
  const changed = [...was, ...now].filter(([key]) => was.has(key) !== now.has(key));
  if (changed.length === 0) return [];

  const prices = await loadPriceList(scope);
  const start = addMinutes(scope.now, -ESTIMATE_HISTORY_DAYS * MINUTES_PER_DAY);
  const stale: Session[] = [];
  for (const { id: studioId, payRules } of prices.studios) {
    const paysPerHead = payRules.some(({ kind }) => kind === 'perHead');
    if (!paysPerHead || !changed.some(([, id]) => id === studioId)) continue;
    stale.push(...reestimated(await findSessions(scope, { studioId, start }), prices));
  }
  await saveSessions(scope, stale);
  return stale;
}
