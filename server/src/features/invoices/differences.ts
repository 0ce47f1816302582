import { groupBy, indexById, sumBy } from '@classbook/core/collections';
import { differencesOf, type Difference } from '@classbook/core/invoices/classChanges';
import type { InvoiceLine } from '@classbook/core/invoices/invoice';
import { chargeOf } from '@classbook/core/invoices/lines';
import { toAmount, toHundredths } from '@classbook/core/money/amount';
import { payerKeyOf } from '@classbook/core/invoices/payers';
import { conflict } from '@classbook/core/refusal';
import type { Session } from '@classbook/core/sessions/session';
import type { Scope } from '../../database/scope';
import { listStudios } from '../studios/store';
import { findCorrections, findEditedClasses, forgetClassEdits } from './editedClasses';
import { getInvoice } from './reading';
import { raiseVersions } from './store';

/** The lines on offer for classes that changed after their invoices were paid. */
export async function listDifferences(scope: Scope): Promise<Difference[]> {
  const edited = await findEditedClasses(scope);
  const differences = edited.filter(({ status }) => status === 'paid').flatMap(differencesOf);
  const studios = indexById(await listStudios(scope));
  return differences.map((each) => ({
    ...each,
    payerName: studios.get(each.studioId ?? '')?.name ?? each.payerName,
  }));
}

/** The differences for these classes, provided that each is still on offer to this payer. */
export async function getDifferences(
  scope: Scope,
  sessionIds: readonly string[],
  payerKey: string,
): Promise<Difference[]> {
  if (sessionIds.length === 0) return [];
  const wanted = new Set(sessionIds);
  const found = (await listDifferences(scope)).filter(
    (each) => wanted.has(each.sessionId) && payerKeyOf(each) === payerKey,
  );
  if (found.length === wanted.size) return found;
  throw conflict('no_difference', 'A difference is already on an invoice, or no longer applies.');
}

/** Lets these lines' classes go. A difference billed for one on another invoice stands. */
export function releaseLines(scope: Scope, lines: readonly InvoiceLine[]): Promise<void> {
  return forgetClassEdits(
    scope,
    lines.flatMap(({ sessionId }) => sessionId ?? []),
  );
}

/**
 * Those of these classes that have a difference on a live invoice, having been freed from their
 * own. Each is given as it stood before, worth only what this payer has not been billed for it.
 */
export async function beforeDifferences(
  scope: Scope,
  sessions: readonly Session[],
  studioId: string | null,
): Promise<Session[]> {
  const corrections = groupBy(await findCorrections(scope), ({ sessionId }) => sessionId);
  return sessions.flatMap((session) => {
    const own = corrections.get(session.id)?.filter((each) => each.studioId === studioId);
    if (!own) return [];
    const left = toHundredths(chargeOf(session)) - sumBy(own, ({ amount }) => amount);
    const charged = session.status === 'cancelled' ? 'cancellationFee' : 'rate';
    return { ...session, [charged]: toAmount(Math.max(0, left)) };
  });
}

/** Adding or removing a difference line raises or lowers the flag on the paid invoice. */
export async function noteDifferenceLines(
  scope: Scope,
  lines: readonly InvoiceLine[],
): Promise<void> {
  const ids = new Set(lines.flatMap(({ correctsSessionId }) => correctsSessionId ?? []));
  if (ids.size === 0) return;
  const corrected = (await findEditedClasses(scope)).filter(({ was }) => ids.has(was.id));
  await raiseVersions(
    scope,
    corrected.map(({ invoice }) => invoice.id),
  );
}

/** Drops an invoice's flags, and the differences that they would have offered. */
export async function keepAsBilled(scope: Scope, id: string): Promise<void> {
  const { classChanges } = await getInvoice(scope, id);
  await forgetClassEdits(
    scope,
    classChanges.map(({ sessionId }) => sessionId),
  );
  await raiseVersions(scope, [id]);
}
