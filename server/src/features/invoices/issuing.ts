import { checkDates, checkVoidable } from '@classbook/core/invoices/checks';
import type { Revision } from '@classbook/core/invoices/invoice';
import { isOpen, statusFor } from '@classbook/core/invoices/status';
import { toAmount } from '@classbook/core/money/amount';
import { conflict } from '@classbook/core/refusal';
import type { Scope } from '../../database/scope';
import { noteDifferenceLines, releaseLines } from './differences';
import { saveChange, type Happening } from './history';
import { checkNotMailing } from './mailStore';
import { contextOf, latestRevision } from './reading';
import { insertRevision } from './revisionStore';
import { getStoredInvoice, type StoredInvoice } from './store';

export type Purpose = 'send' | 'remind';

/** The revision that would go out now, provided that it may. Changes nothing. */
export async function prepareSending(
  scope: Scope,
  id: string,
  purpose: Purpose,
): Promise<Revision> {
  const invoice = await getStoredInvoice(scope, id);
  const { status } = invoice;
  if (status === 'void') throw conflict('invoice_void', 'A void invoice cannot be sent.');
  if (purpose === 'remind' && !isOpen(status)) {
    throw status === 'paid'
      ? conflict('invoice_paid', 'This invoice is paid, so it needs no reminder.')
      : conflict('not_sent', 'Send the invoice before a reminder.');
  }
  await checkNotMailing(scope, id);
  const revision = await latestRevision(scope, invoice, await contextOf(scope, invoice.studioId));
  checkDates(revision);
  return revision;
}

/** Keeps a draft as this revision for good, and gives it with its dates fixed. */
async function freeze(
  scope: Scope,
  draft: StoredInvoice,
  revision: Revision,
): Promise<StoredInvoice> {
  await insertRevision(scope, draft.id, revision);
  return { ...draft, issueDate: revision.issueDate, dueDate: revision.dueDate };
}

/** Records that a revision went out, to an e-mail address or else through the share sheet. */
export async function markSent(
  scope: Scope,
  id: string,
  {
    purpose,
    revision,
    ...way
  }: { purpose: Purpose; revision: Revision } & Pick<Happening, 'to' | 'refusedCopy'>,
): Promise<void> {
  const stored = await getStoredInvoice(scope, id);
  const invoice = {
    ...stored,
    sentRevision: revision.revision,
    clientEmail: stored.studioId ? '' : (way.to ?? stored.clientEmail),
  };
  if (purpose === 'remind') {
    return saveChange(scope, { ...invoice, remindedAt: scope.now }, { kind: 'reminded', ...way });
  }
  if (invoice.status !== 'draft') return saveChange(scope, invoice, { kind: 'resent', ...way });
  const issued = await freeze(scope, invoice, revision);
  const status = statusFor(issued.total, 0);
  await saveChange(scope, { ...issued, status, sentAt: scope.now }, { kind: 'sent', ...way });
}

/** Frees its classes and turns what was paid into credit. Its number is never used again. */
export async function voidInvoice(scope: Scope, id: string): Promise<void> {
  let invoice = await getStoredInvoice(scope, id);
  checkVoidable(invoice.status);
  await checkNotMailing(scope, id);
  await releaseLines(scope, invoice.lines);
  await noteDifferenceLines(scope, invoice.lines);
  if (invoice.status === 'draft') {
    const context = await contextOf(scope, invoice.studioId);
    invoice = await freeze(scope, invoice, await latestRevision(scope, invoice, context));
  }
  const credit = invoice.amountPaid;
  await saveChange(
    scope,
    { ...invoice, status: 'void', amountPaid: 0, credit },
    { kind: 'voided', amount: credit ? toAmount(credit) : null },
  );
}
