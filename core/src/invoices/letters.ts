import { toHundredths } from '../money/amount';
import { formatMoney } from '../money/currency';
import { formatLongDate, formatRange } from '../time/format';
import type { Invoice, InvoiceSummary } from './invoice';

/** The words that go with a PDF, by e-mail or share sheet. */
export interface Letter {
  subject: string;
  message: string;
}

/** "INV-0007", or "INV-0007 (revision 2)". */
export function invoiceTitle({ number, revision }: Pick<Invoice, 'number' | 'revision'>): string {
  return revision > 1 ? `${number} (revision ${revision})` : number;
}

/** Text that every file system takes, short enough for its limit of 255 bytes. */
function forFileName(text: string): string {
  const safe = text.replace(/[\s\\/:*?"<>|#%\u200e\u200f\u202a-\u202e\u2066-\u2069]+/g, ' ');
  return Array.from(safe)
    .slice(0, 40)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
}

/** "INV-0007 Studio A.pdf", or "INV-0007 rev 2 Studio A.pdf". */
export function invoiceFileName(
  invoice: Pick<InvoiceSummary, 'number' | 'revision' | 'payerName'>,
): `${string}.pdf` {
  const { number, revision, payerName } = invoice;
  const parts = [forFileName(number), revision > 1 && `rev ${revision}`, forFileName(payerName)];
  return `${parts.filter(Boolean).join(' ')}.pdf`;
}

function compose({ sender }: Invoice, subject: string, paragraphs: string[]): Letter {
  const from = sender.tradingName || sender.name;
  const signature = ['Many thanks,', sender.name, sender.tradingName].filter(Boolean);
  return {
    subject: from ? `${subject} from ${from}` : subject,
    message: ['Hello,', ...paragraphs, signature.length > 1 ? signature.join('\n') : 'Many thanks']
      .filter(Boolean)
      .join('\n\n'),
  };
}

export function invoiceLetter(invoice: Invoice, personalNote: string = ''): Letter {
  const { number, revision, period, total, balance, currency, dueDate } = invoice;
  const classes = period ? `, covering ${formatRange(period)}` : '';
  const replaces = revision > 1 ? ' It replaces the earlier version.' : '';
  const due = `${formatMoney(balance, currency)}, due by ${formatLongDate(dueDate)}`;
  const request =
    toHundredths(balance) === 0
      ? 'There is nothing left to pay.'
      : `The ${balance === total ? 'total' : 'balance'} is ${due}. Please quote ${number} when you pay.`;
  return compose(invoice, `Invoice ${invoiceTitle(invoice)}`, [
    `Please find attached invoice ${invoiceTitle(invoice)}${classes}.${replaces}`,
    request,
    personalNote.trim(),
  ]);
}

export function reminderLetter(invoice: Invoice): Letter {
  const { number, total, balance, currency, dueDate, overdue, sender } = invoice;
  const left = formatMoney(balance, currency);
  const sum = balance === total ? `for ${left}` : `with ${left} left to pay`;
  return compose(invoice, `Reminder: invoice ${number}`, [
    `A friendly reminder that invoice ${number}, ${sum}, ${overdue ? 'was' : 'is'} due on ${formatLongDate(dueDate)}. Could you let me know when it will be paid?`,
    sender.bankDetails && `${sender.bankDetails}\nReference: ${number}`,
    'If it is already on its way, thank you, and please ignore this message.',
  ]);
}

/** Says so if the copy of an invoice's latest e-mail did not go. */
export function copyProblemOf({ number, history }: Invoice): string | undefined {
  const address = history.filter(({ to }) => to !== undefined).at(-1)?.refusedCopy;
  return (
    address && `${number} was sent, but its copy to ${address} was refused. Check that address.`
  );
}
