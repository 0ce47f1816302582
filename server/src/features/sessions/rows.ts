import { toHundredths } from '@classbook/core/money/amount';
import { searchTextOf } from '@classbook/core/sessions/search';
import { sessionSchema, type Session } from '@classbook/core/sessions/session';
import { amountOrNull, hundredthsOrNull } from '../../database/columns';
import type { Tables } from '../../database/tables';

export interface JoinedRow {
  record: string;
  invoiceId: string | null;
  invoiceLineId: string | null;
  invoicedAmount: number | null;
  invoicedPaid: number | null;
}

type Invoiced = Pick<Session, Exclude<keyof JoinedRow, 'record'>>;

const OWN_FIELDS = Object.keys(
  sessionSchema.omit({
    invoiceId: true,
    invoiceLineId: true,
    invoicedAmount: true,
    invoicedPaid: true,
  }).shape,
);

// One accent in a list would make the whole of it several times slower to send.
const toEscape = (unit: string): string => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

export function toRow(instructorId: string, session: Session): Tables['sessions'] {
  return {
    instructorId,
    id: session.id,
    type: session.type,
    studioId: session.studioId,
    title: session.title,
    discipline: session.discipline,
    start: session.start,
    end: session.end,
    rate: toHundredths(session.rate),
    rateSource: session.rateSource,
    status: session.status,
    clientName: session.clientName,
    isPublic: Number(session.isPublic),
    cancellationFee: hundredthsOrNull(session.cancellationFee),
    paidDirectlyOn: session.paidDirectlyOn,
    seriesId: session.seriesId,
    bookedAmount: hundredthsOrNull(session.bookedAmount),
    searchText: searchTextOf(session),
    record: JSON.stringify(session, OWN_FIELDS).replace(/[^\0-\x7f]/g, toEscape),
  };
}

function invoicedIn(row: JoinedRow): Invoiced {
  return {
    invoiceId: row.invoiceId,
    invoiceLineId: row.invoiceLineId,
    invoicedAmount: amountOrNull(row.invoicedAmount),
    invoicedPaid: amountOrNull(row.invoicedPaid),
  };
}

/** A whole class as JSON, in ASCII. A list sends these as they are, which takes half as long as rebuilding them. */
export function toJson(row: JoinedRow): string {
  return `${row.record.slice(0, -1)},${JSON.stringify(invoicedIn(row)).slice(1)}`;
}

export function toSession(row: JoinedRow): Session {
  return JSON.parse(toJson(row)) as Session;
}
