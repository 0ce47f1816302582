import type { InvoiceEvent } from '@classbook/core/invoices/invoice';
import type { Amount } from '@classbook/core/money/amount';
import type { Scope } from '../../database/scope';
import { saveInvoice, type StoredInvoice } from './store';

/** Saves a changed invoice, with the change noted in its history. */
export function saveChange(
  scope: Scope,
  invoice: StoredInvoice,
  kind: InvoiceEvent['kind'],
  amount: Amount | null = null,
): Promise<void> {
  const event = { kind, at: scope.now, status: invoice.status, revision: invoice.revision, amount };
  return saveInvoice(scope, { ...invoice, history: [...invoice.history, event] });
}
