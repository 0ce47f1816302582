import { checkDates, checkVoidable } from '@classbook/core/invoices/checks';
import type { Invoice, SendInput } from '@classbook/core/invoices/invoice';
import { statusFor } from '@classbook/core/invoices/status';
import { conflict } from '@classbook/core/refusal';
import type { Scope } from '../../database/scope';
import { saveChange } from './history';
import { composeRevision, contextOf, getInvoice } from './reading';
import { getStoredInvoice, insertRevision, type StoredInvoice } from './store';

/** Keeps a draft as it stands today for good, and gives it with its dates fixed. */
async function freeze(
  scope: Scope,
  draft: StoredInvoice,
): Promise<StoredInvoice & Pick<Invoice, 'issueDate' | 'dueDate'>> {
  const revision = composeRevision(draft, await contextOf(scope, draft.studioId));
  await insertRevision(scope, draft.id, revision);
  return { ...draft, issueDate: revision.issueDate, dueDate: revision.dueDate };
}

export async function sendInvoice(scope: Scope, id: string, { via }: SendInput): Promise<Invoice> {
  const invoice = await getStoredInvoice(scope, id);
  if (invoice.status === 'void') throw conflict('invoice_void', 'A void invoice cannot be sent.');
  if (via === 'email') {
    throw conflict('mail_off', 'This server does not e-mail invoices. Share the PDF instead.');
  }
  if (invoice.status === 'draft') {
    const issued = await freeze(scope, invoice);
    checkDates(issued);
    const status = statusFor(issued.total, 0);
    await saveChange(scope, { ...issued, status, sentAt: scope.now }, 'sent');
  } else {
    await saveChange(scope, invoice, 'resent');
  }
  return getInvoice(scope, id);
}

/** Frees its classes. Its number is never used again. */
export async function voidInvoice(scope: Scope, id: string): Promise<Invoice> {
  const invoice = await getStoredInvoice(scope, id);
  checkVoidable(invoice.status);
  const frozen = invoice.status === 'draft' ? await freeze(scope, invoice) : invoice;
  await saveChange(scope, { ...frozen, status: 'void' }, 'voided');
  return getInvoice(scope, id);
}
