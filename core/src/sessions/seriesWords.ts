import { sumBy } from '../collections';
import { valueOf } from '../earnings/classValue';
import { formatMoney } from '../money/currency';
import { partsOf, type Day } from '../time/days';
import { formatLongDate, monthName } from '../time/format';
import { dayOf } from '../time/zones';
import { countClasses } from '../words';
import type { Session } from './session';
import { byStart } from './standing';

/** "£420.00", or "about £420.00" when any of the rates is an estimate. */
export function describeWorth(sessions: readonly Session[], currency: string): string {
  const isRough = sessions.some(
    ({ rateSource, status }) => rateSource === 'estimate' && status !== 'cancelled',
  );
  return `${isRough ? 'about ' : ''}${formatMoney(sumBy(sessions, valueOf), currency)}`;
}

/** "12 classes, £420.00, last on 30 March". Those that time off cancels are counted apart. */
export function describeSeries(sessions: readonly Session[], currency: string, today: Day): string {
  const running = sessions.filter(({ status }) => status !== 'cancelled').sort(byStart);
  const off = sessions.filter(({ timeOffId }) => timeOffId !== null).length;
  const last = running.at(-1);
  const parts = [countClasses(running.length), describeWorth(running, currency)];
  if (last) {
    const day = dayOf(last.start, last.timeZone);
    const { year, date } = partsOf(day);
    const isThisYear = year === partsOf(today).year;
    parts.push(`last on ${isThisYear ? `${date} ${monthName(day)}` : formatLongDate(day)}`);
  }
  return `${parts.join(', ')}${off > 0 ? ` (and ${off} cancelled for time off)` : ''}`;
}
