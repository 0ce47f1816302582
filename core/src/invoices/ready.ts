import { compareText, groupBy, indexById, sumBy } from '../collections';
import { toHundredths, type Hundredths } from '../money/amount';
import { searchKey } from '../sessions/search';
import type { Session } from '../sessions/session';
import { isBillable } from '../sessions/standing';
import type { Studio } from '../studios/studio';
import { differencesThatFit, type Difference } from './classChanges';
import { MAX_INVOICE_LINES } from './inputs';
import { chargeOf, totalOf } from './lines';
import { payerKeyOf, payerOf, type PayerRef } from './payers';

/** A payer, with everything of theirs that is on no invoice yet. */
export interface Unbilled extends PayerRef {
  key: string;
  billable: Session[];
  unconfirmed: Session[];
  differences: Difference[];
}

/** What one invoice is to carry. */
export interface DraftPlan {
  payer: PayerRef;
  sessions: Session[];
  differences: Difference[];
  total: Hundredths;
  /** Classes past the most that one invoice holds. */
  overflow: number;
}

export function chargeFor(sessions: readonly Session[]): Hundredths {
  return sumBy(sessions, (session) => toHundredths(chargeOf(session)));
}

export function byPayerName(a: PayerRef, b: PayerRef): number {
  const clientsLast = Number(a.studioId === null) - Number(b.studioId === null);
  return clientsLast || compareText(searchKey(a.payerName), searchKey(b.payerName));
}

/**
 * Every studio in use, then anyone else with something waiting. `outstanding` holds the classes
 * that need confirming or invoicing, by start.
 */
export function gatherUnbilled(
  studios: readonly Studio[],
  outstanding: readonly Session[],
  differences: readonly Difference[],
): Unbilled[] {
  const studiosById = indexById(studios);
  // A session paid online is never invoiced, so its confirmation holds nothing up.
  const unpaid = outstanding.filter(({ bookedAmount }) => bookedAmount === null);
  const classesOf = groupBy(unpaid, (session) => payerKeyOf(payerOf(session)));
  const differencesOf = groupBy(differences, payerKeyOf);
  const payers: PayerRef[] = [
    ...studios.flatMap(({ id, archived }) => (archived ? [] : { studioId: id, payerName: '' })),
    ...differences,
    ...[...classesOf.values()].flatMap((own) => own.slice(-1).map(payerOf)),
  ];
  return [...new Map(payers.map((payer) => [payerKeyOf(payer), payer]))]
    .map(([key, { studioId, payerName }]) => ({
      key,
      studioId,
      payerName: studiosById.get(studioId ?? '')?.name ?? payerName,
      billable: classesOf.get(key)?.filter(isBillable) ?? [],
      unconfirmed: classesOf.get(key)?.filter(({ status }) => status === 'scheduled') ?? [],
      differences: differencesOf.get(key) ?? [],
    }))
    .sort(byPayerName);
}

/** Takes as much as one invoice can carry, oldest first. The rest waits for the next. */
export function planDraft(
  payer: PayerRef,
  chosen: readonly Session[],
  offered: readonly Difference[],
): DraftPlan {
  const sessions = chosen.slice(0, MAX_INVOICE_LINES);
  const charge = chargeFor(sessions);
  const room = MAX_INVOICE_LINES - sessions.length;
  const differences = differencesThatFit(offered.slice(0, room), charge);
  const overflow = chosen.length - sessions.length;
  return { payer, sessions, differences, total: charge + totalOf(differences), overflow };
}

export function lineCountOf({ sessions, differences }: DraftPlan): number {
  return sessions.length + differences.length;
}
