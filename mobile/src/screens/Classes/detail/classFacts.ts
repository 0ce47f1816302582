import { formatMoney } from '@classbook/core/money/currency';
import type { Session } from '@classbook/core/sessions/session';
import { isBillable } from '@classbook/core/sessions/standing';
import type { Studio } from '@classbook/core/studios/studio';
import { minutesBetween } from '@classbook/core/time/days';
import {
  formatClock,
  formatDate,
  formatDuration,
  formatLongDay,
} from '@classbook/core/time/format';
import { wallClockOf } from '@classbook/core/time/zones';
import type { Fact } from '../../../components/common/FactTable';
import { deviceZone } from '../../../device/clock';
import { uses24Hours } from '../../../device/locale';

function billingOf(session: Session, currency: string): string | null {
  if (session.paidDirectlyOn) return `Paid directly on ${formatDate(session.paidDirectlyOn)}`;
  if (session.bookedAmount) return `${formatMoney(session.bookedAmount, currency)} paid online`;
  if (session.invoicedAmount) return `Invoiced at ${formatMoney(session.invoicedAmount, currency)}`;
  return isBillable(session) ? 'Not invoiced yet' : null;
}

/** The rows of a class's fact table, without those that it has no value for. */
export function classFacts(session: Session, studio: Studio | undefined, currency: string): Fact[] {
  const start = wallClockOf(session.start, deviceZone());
  const end = wallClockOf(session.end, deviceZone());
  const times = [start, end].map(({ minutes }) => formatClock(minutes, uses24Hours)).join(' – ');
  const length = formatDuration(minutesBetween(session.start, session.end));
  const rate = formatMoney(session.rate, currency);
  const note = session.rateSource === 'estimate' ? ' (estimate, until it has a headcount)' : '';
  const rows: [string, string | null | undefined][] = [
    ['Date', formatLongDay(start.day)],
    ['Time', `${times}${end.day === start.day ? '' : ' the next day'} (${length})`],
    ['Studio', studio?.name],
    ['Covering', session.coveredFor],
    ['Client', session.clientName],
    ['Discipline', session.discipline],
    ['Rate', session.bookedAmount && session.rate === '0.00' ? null : `${rate}${note}`],
    ['Headcount', session.headcount?.toString()],
    ['Late fee', session.cancellationFee && formatMoney(session.cancellationFee, currency)],
    ['Billing', billingOf(session, currency)],
    ['Repeats', session.seriesId && 'Weekly'],
    ['Public', session.type === 'private' ? null : session.isPublic ? 'Yes' : 'No'],
    ['Notes', session.notes],
  ];
  return rows.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}
