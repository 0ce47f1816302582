import type { Due } from '@classbook/core/forecast/comingIn';
import type { Studio } from '@classbook/core/studios/studio';
import { formatDayMonth, monthName } from '@classbook/core/time/format';
import { periodOf } from '@classbook/core/time/periods';
import { countClasses, countOf } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { sourceOf } from '../../../components/earnings/measures';
import { MoneyRow } from '../../../components/earnings/MoneyRow';
import { useNavigate } from '../../../navigation/routes';
import { NO_STUDIO } from '../Splits';
import { useMoney } from '../useMoney';

function describeSource({ source }: Due): string {
  if ('invoice' in source) {
    const { number, status } = source.invoice;
    return status === 'draft' ? `${number}, if sent today` : number;
  }
  const classes = countClasses(source.classCount);
  return source.isAhead
    ? `${classes} in ${monthName(source.billedOn)}, still to teach`
    : `${classes}, if invoiced on ${formatDayMonth(source.billedOn)}`;
}

export function DueRow({ due, studios }: { due: Due; studios: readonly Studio[] }): ReactElement {
  const { navigate } = useNavigate();
  const money = useMoney();
  const { source, lateness, studioId } = due;
  const habit = `pays ${countOf(Math.abs(lateness), 'day')} ${lateness > 0 ? 'late' : 'early'}`;
  const when = `About ${formatDayMonth(due.day)}${lateness === 0 ? '' : ` · usually ${habit}`}`;

  function open(): void {
    if ('invoice' in source) return navigate('InvoiceDetail', { id: source.invoice.id });
    if (!source.isAhead) return navigate('MonthEnd');
    const studio = studioId ?? NO_STUDIO;
    navigate('Breakdown', { ...periodOf('month', source.billedOn), studio, measure: 'forecast' });
  }

  return (
    <MoneyRow
      name={due.payerName}
      colour={sourceOf(studioId, studios).colour}
      amount={money(due.amount)}
      detail={`${describeSource(due)}\n${when}`}
      onPress={open}
    />
  );
}
