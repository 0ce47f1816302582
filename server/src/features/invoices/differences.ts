import { indexById } from '@classbook/core/collections';
import { differencesOf, type Difference } from '@classbook/core/invoices/classChanges';
import type { InvoiceLine } from '@classbook/core/invoices/invoice';
import { nameOfLine } from '@classbook/core/invoices/lines';
import { payerKeyOf } from '@classbook/core/invoices/payers';
import { conflict } from '@classbook/core/refusal';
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

/** Lets these lines' classes go, unless one would then be billed afresh on top of its difference. */
export async function releaseLines(scope: Scope, lines: readonly InvoiceLine[]): Promise<void> {
  if (lines.length === 0) return;
  const byClass = new Map(lines.map((line) => [line.sessionId, line]));
  for (const { sessionId, number } of await findCorrections(scope)) {
    const line = byClass.get(sessionId);
    if (!line) continue;
    const message = `${number} has a difference for ${nameOfLine(line)}. Remove that line first.`;
    throw conflict('has_difference', message);
  }
  await forgetClassEdits(
    scope,
    lines.flatMap(({ sessionId }) => sessionId ?? []),
  );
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
