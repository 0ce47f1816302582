import type { InvoiceEvent } from '@classbook/core/invoices/invoice';
import { conflict } from '@classbook/core/refusal';
import type { Scope } from '../../database/scope';
import { saveInvoice, type StoredInvoice } from './store';

export type Happening = Pick<
  InvoiceEvent,
  'kind' | 'to' | 'refusedCopy' | 'otherNumber' | 'changes'
> &
  Partial<Pick<InvoiceEvent, 'amount'>>;

// Voiding stays possible past it, and a mail that has gone is always recorded.
const MAX_HISTORY = 1000;
const LIMITED: Happening['kind'][] = ['amended', 'payment'];

function checkHistory(history: readonly InvoiceEvent[]): void {
  if (history.length < MAX_HISTORY) return;
  throw conflict('too_many', 'An invoice takes at most 1,000 changes. Void it and draft another.');
}

/** Saves a changed invoice, with the change noted in its history. */
export function saveChange(
  scope: Scope,
  invoice: StoredInvoice,
  happening: Happening,
): Promise<void> {
  if (LIMITED.includes(happening.kind)) checkHistory(invoice.history);
  const { status, revision } = invoice;
  const event = { at: scope.now, status, revision, amount: null, ...happening };
  return saveInvoice(scope, { ...invoice, history: [...invoice.history, event] });
}
