import type { NewLine } from '@classbook/core/invoices/lines';
import { formatMoney } from '@classbook/core/money/currency';
import { formatClock, formatPeriod } from '@classbook/core/time/format';
import { readTypedClock } from '@classbook/core/time/typedClock';
import type { AmountLineProps } from '../../components/invoices/AmountLine';
import { uses24Hours } from '../../device/locale';

/** A line as every invoice screen shows it. */
export function wordsFor(line: NewLine, currency: string): AmountLineProps {
  const { description, date, time, amount } = line;
  const clock = formatClock(readTypedClock(time ?? '') ?? 0, uses24Hours);
  return {
    title: description,
    detail: date ? `${formatPeriod('day', date)} · ${clock}` : undefined,
    amount: formatMoney(amount, currency),
  };
}
