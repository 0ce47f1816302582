import { sumBy } from '@classbook/core/collections';
import { datedIn } from '@classbook/core/earnings/ledger';
import { stepsOf } from '@classbook/core/earnings/trend';
import type { ComingIn, Due } from '@classbook/core/forecast/comingIn';
import { toHundredths, type Hundredths } from '@classbook/core/money/amount';
import type { Studio } from '@classbook/core/studios/studio';
import { addDays } from '@classbook/core/time/days';
import { formatDayMonth, formatRange, monthName } from '@classbook/core/time/format';
import type { DayRange } from '@classbook/core/time/periods';
import { useState, type ReactElement } from 'react';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { HeadlineCard } from '../../../components/common/HeadlineCard';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { Segments } from '../../../components/common/Segments';
import { Text } from '../../../components/common/Text';
import { BarChart, LIGHTER, type Bar } from '../../../components/earnings/BarChart';
import { ChartKey } from '../../../components/earnings/ChartKey';
import { Figure, FigureRow, LeadFigure } from '../../../components/earnings/Figure';
import { sourceOf } from '../../../components/earnings/measures';
import { MoneyRow, MoneyRows } from '../../../components/earnings/MoneyRow';
import { useAccount } from '../../../data/account';
import { useAfterFirstPaint } from '../../../hooks/useAfterFirstPaint';
import { useNavigate } from '../../../navigation/routes';
import { tint } from '../../../theme/contrast';
import { useTheme } from '../../../theme/useTheme';
import { useMoney } from '../useMoney';
import { DueRow } from './DueRow';

const STEPS = [
  { value: 'week', label: 'By week' },
  { value: 'month', label: 'By month' },
] as const;

const totalOf = (dues: readonly Due[]): Hundredths => sumBy(dues, ({ amount }) => amount);
const isInvoiced = ({ source }: Due): boolean => 'invoice' in source;

interface Props extends ComingIn {
  range: DayRange;
  studios: readonly Studio[];
}

export function Arrivals({ range, overdue, expected, studios }: Props): ReactElement {
  const { navigate } = useNavigate();
  const { currency } = useAccount();
  const { colours } = useTheme();
  const money = useMoney();
  const isPainted = useAfterFirstPaint();
  const [step, setStep] = useState<'week' | 'month'>('week');
  const [tapped, setTapped] = useState<string | null>(null);
  if (overdue.length + expected.length === 0) {
    const hint = 'Unpaid invoices and the classes in your schedule will show here.';
    return <EmptyState icon="bank" title="Nothing is on its way" hint={hint} />;
  }

  // Abroad, her home's today can be the device's yesterday.
  const within = (days: DayRange): Due[] =>
    datedIn(expected, days.from === range.from ? { ...days, from: '' } : days);
  const periods = stepsOf(range, step).map((days) => ({ days, dues: within(days) }));
  const chosen =
    periods.find(({ days }) => days.from === tapped) ?? periods.find(({ dues }) => dues.length);
  const soon = within({ from: range.from, to: addDays(range.from, 29) });
  const late = sumBy(overdue, ({ balance }) => toHundredths(balance));
  const keys = [
    { name: 'Invoiced', colour: colours.paid },
    { name: 'Not yet invoiced', colour: tint(colours.paid, LIGHTER) },
  ];
  const bars = periods.map(({ days, dues }): Bar => {
    const [total, invoiced] = [totalOf(dues), totalOf(dues.filter(isInvoiced))];
    return {
      label: step === 'week' ? formatDayMonth(days.from) : monthName(days.from).slice(0, 3),
      spoken: `${formatRange(days)}: ${money(total)}, ${money(invoiced)} invoiced`,
      total,
      shares: keys.map(({ colour }, place) => ({
        colour,
        value: place ? total - invoiced : invoiced,
      })),
      isMarked: days === chosen?.days,
      onPress: () => setTapped(days.from),
    };
  });

  return (
    <>
      <HeadlineCard>
        <LeadFigure label="In the next 30 days" value={money(totalOf(soon))} detail="An estimate" />
        <FigureRow>
          <Figure
            label="Already invoiced"
            tone="paid"
            value={money(totalOf(soon.filter(isInvoiced)))}
          />
          <Figure
            label="Also overdue"
            tone="owed"
            value={money(late)}
            onPress={() => navigate('Tabs', { screen: 'Invoices', params: { filter: 'overdue' } })}
          />
        </FigureRow>
      </HeadlineCard>
      <Card>
        <Segments label="Group" value={step} options={STEPS} onChange={setStep} />
        <BarChart label={`Money coming in by ${step}`} bars={bars} currency={currency} />
        <ChartKey keys={keys} />
      </Card>
      {chosen && (
        <SectionLabel title={formatRange(chosen.days)} detail={money(totalOf(chosen.dues))} />
      )}
      {chosen?.dues.length ? (
        <MoneyRows>
          {chosen.dues.map((due, index) => (
            <DueRow key={index} due={due} studios={studios} />
          ))}
        </MoneyRows>
      ) : (
        <Text tone="secondary">Nothing is expected on these days.</Text>
      )}
      {isPainted && overdue.length > 0 && (
        <>
          <SectionLabel title="Overdue" detail={money(late)} />
          <MoneyRows>
            {overdue.map(({ id, number, payerName, studioId, balance, dueDate }) => (
              <MoneyRow
                key={id}
                name={payerName}
                colour={sourceOf(studioId, studios).colour}
                amount={money(balance)}
                tone="owed"
                detail={`${number} · due ${formatDayMonth(dueDate)}`}
                onPress={() => navigate('InvoiceDetail', { id })}
              />
            ))}
          </MoneyRows>
        </>
      )}
    </>
  );
}
