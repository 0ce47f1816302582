import { randomUUID } from 'node:crypto';
import { indexById } from '@classbook/core/collections';
import type { Client } from '@classbook/core/invoices/client';
import { checkBillable, checkDates, checkLines } from '@classbook/core/invoices/checks';
import type { InvoiceInput } from '@classbook/core/invoices/inputs';
import type { InvoiceLine } from '@classbook/core/invoices/invoice';
import { lineFor } from '@classbook/core/invoices/lines';
import { payerKeyOf, payerOf } from '@classbook/core/invoices/payers';
import { conflict, invalid, missing } from '@classbook/core/refusal';
import type { Session } from '@classbook/core/sessions/session';
import { checkQuota } from '../../database/quotas';
import type { Scope } from '../../database/scope';
import { lockCurrency } from '../account/store';
import { findSessions } from '../sessions/store';
import { beforeDifferences, getDifferences, noteDifferenceLines } from './differences';
import { noteBilledAs } from './editedClasses';
import { saveChange } from './history';
import { listClients } from './listing';
import { takeNumber } from './numbers';
import { contextOf, toSummary, type Context } from './reading';
import { hasInvoice, withDerived } from './store';

const NO_CLIENT: Client = { clientName: '', clientEmail: '', clientAddress: '' };

export const NO_CLASS = { sessionId: null, correctsSessionId: null, date: null, time: null };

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
): Promise<Client> {
  const payers = sessions.map(payerOf);
  const sharedName = new Set(payers.map(payerKeyOf)).size === 1 ? payers[0]?.payerName : undefined;
  const clientName = input.clientName || sharedName;
  if (!clientName) throw invalid('clientName', 'Enter the name of the client who is to pay.');
  const [known = NO_CLIENT] = await listClients(
    scope,
    payerKeyOf({ studioId: null, payerName: clientName }),
  );
  return {
    clientName,
    clientEmail: input.clientEmail ?? known.clientEmail,
    clientAddress: input.clientAddress ?? known.clientAddress,
  };
}

/** Gives the new draft's id. */
export async function draftInvoice(scope: Scope, input: InvoiceInput): Promise<string> {
  const { id = randomUUID(), studioId = null, issueDate = null, dueDate = null } = input;
  if (await hasInvoice(scope, 'id', id))
    throw conflict('id_taken', 'That invoice already exists.', 'id');
  const context = await contextOf(scope, studioId);
  const { account } = context;
  const sessions = await getBillable(scope, input.sessionIds, context);
  const client = studioId ? NO_CLIENT : await clientFor(scope, input, sessions);
  const payerKey = payerKeyOf({ studioId, payerName: client.clientName });
  const differences = await getDifferences(scope, input.differenceIds ?? [], payerKey);
  const partBilled = await beforeDifferences(scope, sessions, studioId);
  const unbilled = indexById([...sessions, ...partBilled]).values();
  const lines: InvoiceLine[] = [
    ...[...unbilled].map((session) => lineFor(session, account.timeZone)),
    ...differences.map(({ sessionId, description, amount }) => ({
      ...NO_CLASS,
      correctsSessionId: sessionId,
      description,
      amount,
    })),
  ].map((line) => ({ id: randomUUID(), ...line }));
  checkLines(lines, 0, account.currency);

  const draft = withDerived({
    id,
    studioId,
    ...client,
    ...(await takeNumber(scope, account)),
    revision: 1,
    issueDate,
    dueDate,
    status: 'draft',
    amountPaid: 0,
    credit: 0,
    sentAt: null,
    sentRevision: 0,
    remindedAt: null,
    paidOn: null,
    reference: input.reference ?? '',
    note: input.note ?? '',
    version: 0,
    lines,
    history: [],
  });
  checkDates(toSummary(draft, context));
  await lockCurrency(scope);
  await saveChange(scope, draft, { kind: 'drafted' });
  await checkQuota(scope, 'invoices');
  await noteDifferenceLines(scope, lines);
  await noteBilledAs(
    scope,
    partBilled.map((session) => ({ ...session, invoiceId: id })),
  );
  return id;
}
