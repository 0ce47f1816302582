import { groupBy, indexById, sumBy } from '../collections';
import { byDay } from '../earnings/ledger';
import type { InvoiceSummary } from '../invoices/invoice';
import { chargeOf } from '../invoices/lines';
import { payerKeyOf, usualDaysToPay, type PayerRef } from '../invoices/payers';
import { isOpen } from '../invoices/status';
import { USUAL_TERMS_DAYS } from '../invoices/terms';
import { toHundredths, type Hundredths } from '../money/amount';
import type { Session } from '../sessions/session';
import type { Studio } from '../studios/studio';
import { addDays, type Day, type Instant } from '../time/days';
import { periodOf } from '../time/periods';
import { dayOf } from '../time/zones';

/** Money from one payer that should arrive on one day. */
export interface Due extends PayerRef {
  day: Day;
  amount: Hundredths;
  /** The days past its terms that this payer usually takes. Negative when early. */
  lateness: number;
  /** An invoice, or the classes that will make one: those already started, or those ahead. */
  source: { invoice: InvoiceSummary } | { billedOn: Day; classCount: number; isAhead: boolean };
}

export interface ComingIn {
  /** No date can be put on these. */
  overdue: InvoiceSummary[];
  /** Soonest first. */
  expected: Due[];
}

interface Records {
  invoices: readonly InvoiceSummary[];
  /** Classes not yet invoiced, of any age, and those ahead. Any others are ignored. */
  sessions: readonly Session[];
  studios: readonly Studio[];
  now: Instant;
  /** The home zone, by which invoices are dated. */
  zone: string;
}

function isUnbilled(session: Session): boolean {
  const { invoiceId, paidDirectlyOn, bookedAmount } = session;
  return !invoiceId && !paidDirectlyOn && !bookedAmount && toHundredths(chargeOf(session)) > 0;
}

/** When her money should arrive, if she invoices at each month's end and payers keep their habits. */
export function comingIn({ invoices, sessions, studios, now, zone }: Records): ComingIn {
  const today = dayOf(now, zone);
  const notBeforeToday = (day: Day): Day => (day < today ? today : day);
  const studiosById = indexById(studios);
  const histories = groupBy(invoices, payerKeyOf);
  const habitOf = (payer: PayerRef): { terms: number; lateness: number } => {
    const terms = studiosById.get(payer.studioId ?? '')?.paymentTermsDays ?? USUAL_TERMS_DAYS;
    const usual = usualDaysToPay(histories.get(payerKeyOf(payer)) ?? []);
    return { terms, lateness: (usual ?? terms) - terms };
  };

  const unpaid = invoices.filter(
    ({ status, balance }) => (isOpen(status) || status === 'draft') && toHundredths(balance) > 0,
  );
  const invoiced = unpaid
    .filter(({ overdue }) => !overdue)
    .map((invoice): Due => {
      const { studioId, payerName, dueDate, balance } = invoice;
      const { lateness } = habitOf(invoice);
      const usual = addDays(dueDate, lateness);
      // An early payer that has not been early this time still has until the due date.
      const day = usual < today ? notBeforeToday(dueDate) : usual;
      const amount = toHundredths(balance);
      return { studioId, payerName, day, amount, lateness, source: { invoice } };
    });

  const work = sessions.filter(isUnbilled).map((session) => ({
    studioId: session.studioId,
    payerName:
      studiosById.get(session.studioId ?? '')?.name ?? (session.clientName || 'Private client'),
    billedOn: notBeforeToday(periodOf('month', dayOf(session.start, zone)).to),
    isAhead: session.status === 'scheduled' && session.start > now,
    amount: toHundredths(chargeOf(session)),
  }));
  const batches = groupBy(work, (item) => [payerKeyOf(item), item.billedOn, item.isAhead].join());
  const uninvoiced = [...batches.values()].flatMap((batch) =>
    batch.slice(0, 1).map(({ billedOn, isAhead, studioId, payerName }): Due => {
      const { terms, lateness } = habitOf({ studioId, payerName });
      return {
        studioId,
        payerName,
        day: addDays(billedOn, terms + lateness),
        amount: sumBy(batch, ({ amount }) => amount),
        lateness,
        source: { billedOn, classCount: batch.length, isAhead },
      };
    }),
  );

  return {
    overdue: unpaid.filter(({ overdue }) => overdue),
    expected: [...invoiced, ...uninvoiced].sort(byDay),
  };
}
