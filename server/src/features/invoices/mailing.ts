import { randomUUID } from 'node:crypto';
import type { SendInput } from '@classbook/core/invoices/inputs';
import type { Invoice, Revision } from '@classbook/core/invoices/invoice';
import { invoiceFileName, invoiceLetter, reminderLetter } from '@classbook/core/invoices/letters';
import { conflict, invalid, Refusal } from '@classbook/core/refusal';
import { addMinutes } from '@classbook/core/time/days';
import { MailFailure, type Mail } from '../../adapters/mail';
import { withLock, type Scope } from '../../database/scope';
import { spend, type Limit } from '../../http/limits';
import { usedKeys } from '../../http/receipts';
import type { Parts } from '../../parts';
import { getAccount } from '../account/store';
import { drawAsItStands } from './documents';
import { markSent, prepareSending, type Purpose } from './issuing';
import { abandonClaim, claimMail, dropClaim } from './mailStore';
import { getInvoice } from './reading';
import { keepPdf } from './revisionStore';

const INVOICE_MAILS: Limit = { of: 'e-mailed invoices and reminders', max: 200, minutes: 24 * 60 };

// Longer than the mail adapter can take, so it lapses only if the server stops part-way.
const BUSY_MINUTES = 2;

export interface MailRequest {
  scope: Scope;
  id: string;
  purpose: Purpose;
  input: SendInput;
  key: string | undefined;
  /** Runs a write under the lock, and keeps its answer for a repeat of the key. */
  write: (work: (scope: Scope) => Promise<Invoice>) => Promise<Invoice>;
}

interface Prepared {
  invoice: Invoice;
  revision: Revision;
  mail: Mail;
}

function uncertain(): Refusal {
  const message =
    'The mail server did not confirm the e-mail, so it may or may not have gone. Check with the payer before sending it again.';
  return conflict('mail_uncertain', message);
}

function refusalFor({ outcome }: MailFailure, to: string): Refusal {
  if (outcome === 'uncertain') return uncertain();
  if (outcome === 'refused') {
    return conflict(
      'mail_refused',
      `The mail server refused the e-mail to ${to}. Check the address, or share the PDF instead.`,
    );
  }
  const message =
    'The mail server is not answering, so nothing was sent. Try again, or share the PDF instead.';
  return new Refusal('unavailable', 'mail_failed', message);
}

async function prepare(
  scope: Scope,
  { id, purpose, input }: MailRequest,
  key: string,
): Promise<Prepared> {
  const revision = await prepareSending(scope, id, purpose);
  const account = await getAccount(scope);
  if (!account.emailConfirmed) {
    throw conflict(
      'address_unconfirmed',
      'Confirm your own e-mail address first, since replies go to it.',
    );
  }
  const invoice = await getInvoice(scope, id);
  const { to = invoice.recipient.to } = input;
  if (!to)
    throw invalid('to', `${invoice.payerName} has no e-mail address. Enter one, or share the PDF.`);
  const busyUntil = addMinutes(scope.now, BUSY_MINUTES);
  if (!(await claimMail(scope, { key, invoiceId: id, busyUntil }))) throw uncertain();

  const letter = purpose === 'remind' ? reminderLetter(invoice) : invoiceLetter(invoice);
  const { cc } = invoice.recipient;
  const mail = {
    to,
    ...(cc && cc !== to && { cc }),
    replyTo: account.email,
    senderName: account.tradingName || account.displayName,
    subject: input.subject || letter.subject,
    text: input.message || letter.message,
  };
  return { invoice, revision, mail };
}

/**
 * Claims the invoice, talks to the mail server with no lock held, and only then records the
 * sending. The claim outlives a crash, so a repeat of the key can never send a second mail.
 */
export async function mailInvoice(parts: Parts, request: MailRequest): Promise<Invoice> {
  const { scope, id, purpose, key = randomUUID(), write } = request;
  const { mailer } = parts;
  if (!mailer)
    throw conflict('mail_off', 'This server does not e-mail invoices. Share the PDF instead.');
  const prepared = await withLock(scope, async (locked) =>
    (await usedKeys(locked, [key])).length > 0 ? null : prepare(locked, request, key),
  );
  if (!prepared) return write((locked) => getInvoice(locked, id));

  const { invoice, revision, mail } = prepared;
  let content: Buffer;
  let refusedCopy: string | undefined;
  try {
    await spend(parts, INVOICE_MAILS, scope.instructorId);
    content = await drawAsItStands(scope, invoice, revision, { isLeaving: true });
    const file = { filename: invoiceFileName(invoice), content, contentType: 'application/pdf' };
    const accepted = await mailer.send({ ...mail, attachments: [file] }).catch((error: unknown) => {
      throw error instanceof MailFailure ? error : new MailFailure('failed', error);
    });
    refusedCopy = accepted?.refusedCopy;
  } catch (error) {
    const mayHaveGone = error instanceof MailFailure && error.outcome === 'uncertain';
    await (mayHaveGone ? abandonClaim : dropClaim)(scope, key);
    throw error instanceof MailFailure ? refusalFor(error, mail.to) : error;
  }
  return write(async (locked) => {
    await dropClaim(locked, key);
    await markSent(locked, id, { purpose, revision, to: mail.to, refusedCopy });
    if (invoice.status === 'draft')
      await keepPdf(locked, { invoiceId: id, revision: 1, pdf: content });
    return getInvoice(locked, id);
  });
}
