import { toAmount, toHundredths } from '@classbook/core/money/amount';
import { searchTextOf } from '@classbook/core/sessions/search';
import type { Session } from '@classbook/core/sessions/session';
import { amountOrNull, hundredthsOrNull } from '../../database/columns';
import type { Tables } from '../../database/tables';

type Row = Tables['sessions'];

export interface JoinedRow extends Row {
  invoiceId: string | null;
  invoiceLineId: string | null;
  invoicedAmount: number | null;
  invoicedPaid: number | null;
}

export function toRow(instructorId: string, session: Session): Row {
  const { invoiceId, invoiceLineId, invoicedAmount, invoicedPaid, ...own } = session;
  return {
    ...own,
    instructorId,
    rate: toHundredths(session.rate),
    isPublic: Number(session.isPublic),
    moved: Number(session.moved),
    cancellationFee: hundredthsOrNull(session.cancellationFee),
    bookedAmount: hundredthsOrNull(session.bookedAmount),
    searchText: searchTextOf(session),
  };
}

// Spelled out: this runs for every class listed, and rest-and-spread is several times slower.
export function toSession(row: JoinedRow): Session {
  return {
    id: row.id,
    type: row.type,
    studioId: row.studioId,
    title: row.title,
    discipline: row.discipline,
    start: row.start,
    end: row.end,
    timeZone: row.timeZone,
    rate: toAmount(row.rate),
    rateSource: row.rateSource,
    headcount: row.headcount,
    status: row.status,
    coveredFor: row.coveredFor,
    clientName: row.clientName,
    isPublic: row.isPublic === 1,
    notes: row.notes,
    cancellationFee: amountOrNull(row.cancellationFee),
    paidDirectlyOn: row.paidDirectlyOn,
    seriesId: row.seriesId,
    seriesIndex: row.seriesIndex,
    moved: row.moved === 1,
    timeOffId: row.timeOffId,
    invoiceId: row.invoiceId,
    invoiceLineId: row.invoiceLineId,
    invoicedAmount: amountOrNull(row.invoicedAmount),
    invoicedPaid: amountOrNull(row.invoicedPaid),
    bookingId: row.bookingId,
    bookedAmount: amountOrNull(row.bookedAmount),
  };
}
