import { compareText } from '../collections';
import type { Hundredths } from '../money/amount';
import type { SessionType } from '../sessions/session';
import type { Instant } from '../time/days';
import { paidOf, stageOf, valueOf, type Earner, type Stage } from './classValue';

/** Income by the kind of work, and its sum. */
export interface Split {
  total: Hundredths;
  classes: Hundredths;
  covers: Hundredths;
  private: Hundredths;
}

export type Kind = Exclude<keyof Split, 'total'>;

export interface StudioSplit extends Split {
  /** Null for private sessions that have no studio. */
  studioId: string | null;
}

export interface Breakdown extends Split {
  /** Largest first. */
  byStudio: StudioSplit[];
}

/** `all` is the three stages together. `paid` is a part of it, whatever the stage. */
export type Measure = 'all' | Stage | 'paid';
export type Earnings = Record<Measure, Breakdown>;

type Tally = Map<string | null, StudioSplit>;

const NOTHING: Split = { total: 0, classes: 0, covers: 0, private: 0 };
export const KIND_OF: Record<SessionType, Kind> = {
  studio: 'classes',
  cover: 'covers',
  private: 'private',
};

function count(tally: Tally, { studioId, type }: Earner, amount: Hundredths): void {
  const split = tally.get(studioId) ?? { studioId, ...NOTHING };
  split.total += amount;
  split[KIND_OF[type]] += amount;
  tally.set(studioId, split);
}

function toBreakdown(tally: Tally): Breakdown {
  const byStudio = [...tally.values()].sort(
    (a, b) => b.total - a.total || compareText(a.studioId ?? '', b.studioId ?? ''),
  );
  const sum = { ...NOTHING };
  for (const split of byStudio) {
    sum.total += split.total;
    sum.classes += split.classes;
    sum.covers += split.covers;
    sum.private += split.private;
  }
  return { ...sum, byStudio };
}

/** What these classes earn. The app and the server both ask here, so their figures agree. */
export function earningsOf(sessions: readonly Earner[], now: Instant): Earnings {
  const tallies: Record<Measure, Tally> = {
    all: new Map(),
    actual: new Map(),
    toConfirm: new Map(),
    forecast: new Map(),
    paid: new Map(),
  };
  for (const session of sessions) {
    const stage = stageOf(session, now);
    if (stage === null) continue;
    const value = valueOf(session);
    const paid = paidOf(session);
    count(tallies.all, session, value);
    count(tallies[stage], session, value);
    if (paid > 0) count(tallies.paid, session, paid);
  }
  return {
    all: toBreakdown(tallies.all),
    actual: toBreakdown(tallies.actual),
    toConfirm: toBreakdown(tallies.toConfirm),
    forecast: toBreakdown(tallies.forecast),
    paid: toBreakdown(tallies.paid),
  };
}

/** One studio's part of a figure; null is for private sessions that have no studio. */
export function partAt(breakdown: Breakdown, studioId: string | null): Split {
  return breakdown.byStudio.find((split) => split.studioId === studioId) ?? NOTHING;
}

/** Whether a class is one of those that add up to a figure. */
export function isBehind(measure: Measure, session: Earner, now: Instant): boolean {
  if (measure === 'paid') return paidOf(session) > 0;
  const stage = stageOf(session, now);
  return measure === 'all' ? stage !== null : stage === measure;
}
