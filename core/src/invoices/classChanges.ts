import { z } from 'zod';
import { groupBy, sumBy } from '../collections';
import { idSchema } from '../fields';
import { toAmount, toHundredths, type Hundredths } from '../money/amount';
import { totalSchema } from '../money/schemas';
import { formatMoney } from '../money/currency';
import { formatDate } from '../time/format';
import type { ClassChange, Invoice, InvoiceLine } from './invoice';
import { chargeOf, lineFor, nameOfLine, type BilledFacts } from './lines';
import { payerOf, type PayerRef } from './payers';

/** A line on offer for a payer's next invoice, since a class changed after its own was paid. */
export const differenceSchema = z.object({
  sessionId: idSchema,
  studioId: idSchema.nullable(),
  payerName: z.string(),
  /** The paid invoice that has the class. */
  invoiceId: idSchema,
  description: z.string(),
  amount: totalSchema,
});
export type Difference = z.infer<typeof differenceSchema>;

type PayerAmount = PayerRef & { amount: Hundredths };

/** An invoiced class that has been edited since. */
export interface EditedClass {
  invoice: PayerRef & Pick<Invoice, 'id' | 'number'>;
  line: InvoiceLine;
  was: BilledFacts;
  /** Null once deleted. */
  now: BilledFacts | null;
  /** The differences already billed for it on other live invoices. */
  corrections: PayerAmount[];
}

type Home = Pick<Invoice, 'currency'> & { timeZone: string };

/** Whether two states of a class would be invoiced alike. */
export function billsAlike(a: BilledFacts, b: BilledFacts): boolean {
  const keyOf = (session: BilledFacts): string =>
    JSON.stringify([session.studioId, lineFor(session, 'UTC')]);
  return keyOf(a) === keyOf(b);
}

function kindOf({ invoice, was, now }: EditedClass): ClassChange['kind'] {
  if (!now) return 'deleted';
  if (now.studioId !== invoice.studioId && now.studioId !== was.studioId) return 'moved';
  return now.status === 'cancelled' && was.status !== 'cancelled' ? 'cancelled' : 'changed';
}

/** Each payer who has been billed too little for the class, or as a negative, too much. */
function shortfalls(edited: EditedClass): PayerAmount[] {
  const { invoice, line, was, now, corrections } = edited;
  const isMoved = kindOf(edited) === 'moved';
  const owed = now ? chargeOf(now) : '0.00';
  // A line priced by hand stands for as long as its class's own price does.
  if (now && !isMoved && !corrections.length && owed === chargeOf(was)) return [];
  const payer = now && isMoved ? payerOf(now) : invoice;
  const entries = [
    { ...payer, amount: toHundredths(owed) },
    { ...invoice, amount: -toHundredths(line.amount) },
    ...corrections.map((correction) => ({ ...correction, amount: -correction.amount })),
  ];
  // A class has one client, however the name was spelt on each invoice.
  const byPayer = [...groupBy(entries, ({ studioId }) => studioId).values()].flatMap((own) => {
    const amount = sumBy(own, (entry) => entry.amount);
    return own[0] && amount !== 0 ? { ...own[0], amount } : [];
  });
  // The new payer is billed only once the others have been credited, so never both at once.
  const others = byPayer.filter(({ studioId }) => studioId !== payer.studioId);
  return others.length ? others : byPayer;
}

const GONE = { deleted: 'was deleted', moved: 'was moved to another payer' };

/** How the class differs from its line, or null if nothing is left to put right. */
export function changeOf(edited: EditedClass, { timeZone, currency }: Home): ClassChange | null {
  const { invoice, line, was, now, corrections } = edited;
  const kind = kindOf(edited);
  const difference =
    shortfalls(edited).find(({ studioId }) => studioId === invoice.studioId)?.amount ?? 0;
  if (corrections.length && difference === 0) return null;
  const flag = (what: string, suggested: InvoiceLine | null): ClassChange => ({
    sessionId: was.id,
    kind,
    message: `${nameOfLine(line)} ${what}.`,
    suggested,
    difference: toAmount(difference),
  });
  const amount = toAmount(Math.max(0, toHundredths(line.amount) + difference));
  const ended = corrections.length ? { ...line, amount } : null;
  if (kind === 'deleted' || kind === 'moved') return flag(GONE[kind], ended);
  if (!now || (kind === 'cancelled' && !now.cancellationFee)) return flag('was cancelled', ended);

  const [first, latest] = [lineFor(was, timeZone), lineFor(now, timeZone)];
  const description =
    first.description === latest.description ? line.description : latest.description;
  const { date, time } = was.start === now.start ? line : latest;
  const price = formatMoney(latest.amount, currency);
  const billed = formatMoney(toHundredths(latest.amount) - difference, currency);
  const phrases = [
    difference !== 0 && `is now ${price}, not ${billed}`,
    date && (date !== line.date || time !== line.time) && `moved to ${formatDate(date)}, ${time}`,
    description !== line.description && `now reads “${description}”`,
  ].filter(Boolean);
  if (phrases.length === 0) return null;
  const what =
    kind === 'cancelled' ? `was cancelled, with a fee of ${price}` : phrases.join(' and ');
  return flag(what, { ...line, date, time, description, amount });
}

/** The lines that would put a class on a paid invoice right. A studio's name is left to the caller. */
export function differencesOf(edited: EditedClass): Difference[] {
  const { invoice, line, was } = edited;
  const kind = kindOf(edited);
  const name = nameOfLine({ ...line, description: was.title });
  return shortfalls(edited).map(({ studioId, payerName, amount }) => {
    const reason = kind === 'changed' ? 'Difference for' : amount < 0 ? 'Credit for' : 'Charge for';
    // Another payer's invoice number would mean nothing to this one.
    const source = studioId === invoice.studioId ? `, paid on ${invoice.number}` : '';
    return {
      sessionId: was.id,
      studioId,
      payerName,
      invoiceId: invoice.id,
      description: `${reason} ${name}${source}`,
      amount: toAmount(amount),
    };
  });
}

/** The invoice's lines with every changed class brought up to date, as a start for amending. */
export function withClassChanges(invoice: Pick<Invoice, 'lines' | 'classChanges'>): InvoiceLine[] {
  const changes = new Map(invoice.classChanges.map((change) => [change.sessionId, change]));
  return invoice.lines.flatMap((line) => {
    const change = changes.get(line.sessionId ?? '');
    return change ? (change.suggested ?? []) : line;
  });
}

/** The differences that an invoice for this much can carry. A larger credit waits for a later one. */
export function differencesThatFit(
  differences: readonly Difference[],
  total: Hundredths,
): Difference[] {
  const amountOf = ({ amount }: Difference): Hundredths => toHundredths(amount);
  let left = total + sumBy(differences, (each) => Math.max(0, amountOf(each)));
  return differences.filter((each) => {
    if (left + amountOf(each) < 0) return false;
    left += Math.min(0, amountOf(each));
    return true;
  });
}
