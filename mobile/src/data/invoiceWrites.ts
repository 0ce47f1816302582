import type { InvoicePatch } from '@classbook/core/invoices/inputs';
import type { Invoice } from '@classbook/core/invoices/invoice';
import type { DraftPlan } from '@classbook/core/invoices/ready';
import { api } from './client/api';
import { refresh } from './client/useRead';
import { sendQueuedEdits } from './edits';
import { absorbInvoice } from './invoices';
import { refusalIn } from './problems';
import { withdrawUndo } from './undo';

const WENT_THROUGH = 'Your earlier attempt went through after all. Go back and check it first.';

/**
 * Follows any write to invoices or payments with a sync, which brings only what it changed. A
 * failed one too: its reply may have been lost, or another device may have got in first.
 */
export async function followUp<Reply>(write: Promise<Reply>): Promise<Reply> {
  try {
    return await write;
  } catch (error) {
    throw refusalIn(error)?.code === 'key_reused' ? new Error(WENT_THROUGH) : error;
  } finally {
    void refresh('sessions');
  }
}

export async function changeInvoice(write: Promise<Invoice>): Promise<Invoice> {
  return absorbInvoice(await followUp(write));
}

/** The id doubles as the idempotency key, so trying again cannot use up a second number. */
export async function draftInvoice(id: string, plan: DraftPlan): Promise<Invoice> {
  const { studioId, payerName } = plan.payer;
  const input = {
    id,
    ...(studioId ? { studioId } : { clientName: payerName }),
    sessionIds: plan.sessions.map((session) => session.id),
    differenceIds: plan.differences.map(({ sessionId }) => sessionId),
  };
  withdrawUndo();
  await sendQueuedEdits();
  return changeInvoice(api.post('/invoices', input, id));
}

export function changedElsewhere(error: unknown): boolean {
  return refusalIn(error)?.code === 'changed_elsewhere';
}

export async function amendInvoice(id: string, patch: InvoicePatch): Promise<Invoice> {
  withdrawUndo();
  await sendQueuedEdits();
  return changeInvoice(api.patch(`/invoices/${id}`, patch));
}

export function voidInvoice(id: string): Promise<Invoice> {
  return changeInvoice(api.post(`/invoices/${id}/void`));
}

export function keepAsBilled(id: string): Promise<Invoice> {
  return changeInvoice(api.post(`/invoices/${id}/keep-as-billed`));
}
