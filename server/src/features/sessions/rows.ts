import { toHundredths } from '@classbook/core/money/amount';
import { searchTextOf } from '@classbook/core/sessions/search';
import { sessionSchema, type Session } from '@classbook/core/sessions/session';
import { hundredthsOrNull, toMembers } from '../../database/columns';
import type { Tables } from '../../database/tables';
import { INVOICED_FIELDS, type InvoicedColumns } from './invoiced';

const OWN_FIELDS = Object.keys(sessionSchema.omit(INVOICED_FIELDS).shape);

export function toRow(
  instructorId: string,
  session: Session,
  invoiced: InvoicedColumns,
): Tables['sessions'] {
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
    record: toMembers(session, OWN_FIELDS),
    ...invoiced,
  };
}
