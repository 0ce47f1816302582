import type { InvoiceEvent } from '@classbook/core/invoices/invoice';
import type { Scope } from '../../database/scope';
import { saveInvoice, type StoredInvoice } from './store';

export type Happening = Pick<InvoiceEvent, 'kind' | 'to' | 'otherNumber' | 'changes'> &
  Partial<Pick<InvoiceEvent, 'amount'>>;

/** Saves a changed invoice, with the change noted in its history. */
export function saveChange(
  scope: Scope,
  invoice: StoredInvoice,
  happening: Happening,
): Promise<void> {
  const { status, revision } = invoice;
  const event = { at: scope.now, status, revision, amount: null, ...happening };
  return saveInvoice(scope, { ...invoice, history: [...invoice.history, event] });
}
