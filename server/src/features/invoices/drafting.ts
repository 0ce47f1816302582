import { randomUUID } from 'node:crypto';
import { checkBillable, checkDates } from '@classbook/core/invoices/checks';
import type { Invoice, InvoiceInput } from '@classbook/core/invoices/invoice';
import { lineFor, totalOf } from '@classbook/core/invoices/lines';
import { conflict, invalid, missing } from '@classbook/core/refusal';
import { searchKey } from '@classbook/core/sessions/search';
import type { Session } from '@classbook/core/sessions/session';
import type { Scope } from '../../database/scope';
import { lockCurrency } from '../account/store';
import { findSessions } from '../sessions/store';
import { saveChange } from './history';
import { takeNumber } from './numbers';
import { contextOf, getInvoice, toSummary, type Context } from './reading';
import { findClient, hasInvoice, type ClientDetails, type StoredInvoice } from './store';

const NO_CLIENT: ClientDetails = { clientName: '', clientEmail: '', clientAddress: '' };

/** These classes in order of start, provided that every one can be billed to this payer. */
export async function getBillable(
  scope: Scope,
  ids: readonly string[],
  { account, studio }: Context,
): Promise<Session[]> {
  const sessions = await findSessions(scope, { ids });
  if (sessions.length < new Set(ids).size) throw missing('class');
  for (const session of sessions) checkBillable(session, studio?.id ?? null, account.timeZone);
  return sessions;
}

async function clientFor(
  scope: Scope,
  input: InvoiceInput,
  sessions: readonly Session[],
): Promise<ClientDetails> {
  const names = sessions.map(({ clientName }) => clientName ?? '');
  const sharedName = new Set(names.map(searchKey)).size === 1 ? names[0] : undefined;
  const clientName = input.clientName || sharedName;
  if (!clientName) throw invalid('clientName', 'Enter the name of the client who is to pay.');
  const known = (await findClient(scope, clientName)) ?? NO_CLIENT;
  return {
    clientName,
    clientEmail: input.clientEmail ?? known.clientEmail,
    clientAddress: input.clientAddress ?? known.clientAddress,
  };
}

export async function draftInvoice(scope: Scope, input: InvoiceInput): Promise<Invoice> {
  const { id = randomUUID(), studioId = null, issueDate = null, dueDate = null } = input;
  if (await hasInvoice(scope, 'id', id)) throw conflict('exists', 'That invoice already exists.');
  const context = await contextOf(scope, studioId);
  const { account } = context;
  const sessions = await getBillable(scope, input.sessionIds, context);
  const lines = sessions.map((session) => ({
    id: randomUUID(),
    ...lineFor(session, account.timeZone),
  }));
  const draft: StoredInvoice = {
    id,
    studioId,
    ...(studioId ? NO_CLIENT : await clientFor(scope, input, sessions)),
    ...(await takeNumber(scope, account)),
    revision: 1,
    issueDate,
    dueDate,
    status: 'draft',
    total: totalOf(lines),
    amountPaid: 0,
    sentAt: null,
    lines,
    history: [],
  };
  checkDates(toSummary(draft, context));
  await lockCurrency(scope);
  await saveChange(scope, draft, 'drafted');
  return getInvoice(scope, id);
}
