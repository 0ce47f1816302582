import { randomUUID } from 'node:crypto';
import { checkDates, checkLines } from '@classbook/core/invoices/checks';
import type {
  Invoice,
  InvoiceLine,
  InvoicePatch,
  LineInput,
} from '@classbook/core/invoices/invoice';
import { totalOf } from '@classbook/core/invoices/lines';
import { canAmend, statusFor } from '@classbook/core/invoices/status';
import { conflict } from '@classbook/core/refusal';
import { dayOf } from '@classbook/core/time/zones';
import type { Scope } from '../../database/scope';
import { getBillable } from './drafting';
import { saveChange } from './history';
import { composeRevision, contextOf, getInvoice, toSummary, type Context } from './reading';
import { getStoredInvoice, insertRevision, saveInvoice, type StoredInvoice } from './store';

/** A class already on the invoice keeps its line's id and date, even if since moved or deleted. */
async function reviseLines(
  scope: Scope,
  invoice: StoredInvoice,
  inputs: readonly LineInput[],
  context: Context,
): Promise<InvoiceLine[]> {
  const { currency, timeZone } = context.account;
  checkLines(inputs, invoice.amountPaid, currency);
  const known = new Map(invoice.lines.map(({ sessionId, id, date }) => [sessionId, { id, date }]));
  const addedIds = inputs.flatMap(({ sessionId }) =>
    sessionId && !known.has(sessionId) ? [sessionId] : [],
  );
  for (const session of await getBillable(scope, addedIds, context)) {
    known.set(session.id, { id: randomUUID(), date: dayOf(session.start, timeZone) });
  }
  return inputs.map(({ sessionId = null, description, amount }) => ({
    ...((sessionId && known.get(sessionId)) || { id: randomUUID(), date: null }),
    sessionId,
    description,
    amount,
  }));
}

function contentOf({ issueDate, dueDate, lines }: StoredInvoice): string {
  const cells = lines.map(({ sessionId, description, amount }) => [sessionId, description, amount]);
  return JSON.stringify([issueDate, dueDate, cells]);
}

/** Changes a draft in place, and gives a sent invoice a new revision under the same number. */
export async function amendInvoice(
  scope: Scope,
  id: string,
  patch: InvoicePatch,
): Promise<Invoice> {
  const before = await getStoredInvoice(scope, id);
  if (!canAmend(before.status)) {
    throw conflict(`invoice_${before.status}`, `A ${before.status} invoice cannot be amended.`);
  }
  const context = await contextOf(scope, before.studioId);
  const lines = patch.lines ? await reviseLines(scope, before, patch.lines, context) : before.lines;
  const after = { ...before, ...patch, lines, total: totalOf(lines) };
  if (patch.issueDate || patch.dueDate) checkDates(toSummary(after, context));

  if (before.status === 'draft') {
    await saveInvoice(scope, after);
  } else if (contentOf(after) !== contentOf(before)) {
    const status = statusFor(after.total, after.amountPaid);
    const revised = { ...after, status, revision: before.revision + 1 };
    await saveChange(scope, revised, 'amended');
    await insertRevision(scope, id, composeRevision(revised, context));
  }
  return getInvoice(scope, id);
}
