import { indexById, sumBy } from '@classbook/core/collections';
import { datedIn } from '@classbook/core/earnings/ledger';
import { stepsOf } from '@classbook/core/earnings/trend';
import { comingIn, type Due } from '@classbook/core/forecast/comingIn';
import type { InvoiceSummary } from '@classbook/core/invoices/invoice';
import { toHundredths, type Hundredths } from '@classbook/core/money/amount';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { addDays, addMonths } from '@classbook/core/time/days';
import { formatDayMonth, formatRange, monthName } from '@classbook/core/time/format';
import { periodOf, type DayRange } from '@classbook/core/time/periods';
import { useMemo, useState, type ReactElement } from 'react';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { HeadlineCard } from '../../../components/common/HeadlineCard';
import { Loaded } from '../../../components/common/Loaded';
import { Screen } from '../../../components/common/Screen';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { Segments } from '../../../components/common/Segments';
import { Text } from '../../../components/common/Text';
import { BarChart, LIGHTER, type Bar } from '../../../components/earnings/BarChart';
import { Figure, FigureRow, LeadFigure } from '../../../components/earnings/Figure';
import { Legend } from '../../../components/earnings/Legend';
import { sourceOf } from '../../../components/earnings/measures';
import { MoneyRow, MoneyRows } from '../../../components/earnings/MoneyRow';
import { useAccount } from '../../../data/account';
import { useInvoices } from '../../../data/invoices';
import { useOutstanding, useSessions } from '../../../data/sessions';
import { useStudios } from '../../../data/studios';
import { useNow, useToday } from '../../../device/clock';
import { allOf } from '../../../loadable';
import { useNavigate, type ScreenProps } from '../../../navigation/routes';
import { tint } from '../../../theme/contrast';
import { useTheme } from '../../../theme/useTheme';
import { useMoney } from '../useMoney';
import { DueRow } from './DueRow';

const HELP =
  'When your money should reach you. Each invoice is dated by its due date and by how early or ' +
  'late that payer usually is. Classes not yet invoiced are taken to be invoiced at the end of ' +
  'their month, or today if that has passed. Overdue money stands apart, as it has no date.';

const MONTHS_SHOWN = 4;
const STEPS = [
  { value: 'week', label: 'By week' },
  { value: 'month', label: 'By month' },
] as const;

const totalOf = (dues: readonly Due[]): Hundredths => sumBy(dues, ({ amount }) => amount);
const isInvoiced = ({ source }: Due): boolean => 'invoice' in source;

interface Props {
  range: DayRange;
  invoices: readonly InvoiceSummary[];
  outstanding: readonly Session[];
  ahead: readonly Session[];
  studios: readonly Studio[];
}

function Arrivals({ range, invoices, outstanding, ahead, studios }: Props): ReactElement {
  const { navigate } = useNavigate();
  const { currency, timeZone: zone } = useAccount();
  const { colours } = useTheme();
  const [money, now] = [useMoney(), useNow()];
  const [step, setStep] = useState<'week' | 'month'>('week');
  const [tapped, setTapped] = useState<string | null>(null);
  const { overdue, expected } = useMemo(() => {
    const sessions = [...indexById([...ahead, ...outstanding]).values()];
    return comingIn({ invoices, sessions, studios, now, zone });
  }, [invoices, outstanding, ahead, studios, now, zone]);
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
            label="Of which invoiced"
            tone="paid"
            value={money(totalOf(soon.filter(isInvoiced)))}
          />
          <Figure
            label="Overdue besides"
            tone="owed"
            value={money(late)}
            onPress={() => navigate('Tabs', { screen: 'Invoices', params: { filter: 'overdue' } })}
          />
        </FigureRow>
      </HeadlineCard>
      <Card>
        <Segments label="Group" value={step} options={STEPS} onChange={setStep} />
        <BarChart label={`Money coming in by ${step}`} bars={bars} currency={currency} />
        <Legend keys={keys} />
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
      {overdue.length > 0 && (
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

export function ComingInScreen({ navigation }: ScreenProps<'ComingIn'>): ReactElement {
  const today = useToday();
  const range = { from: today, to: periodOf('month', addMonths(today, MONTHS_SHOWN - 1)).to };
  const state = allOf({
    invoices: useInvoices(),
    outstanding: useOutstanding(),
    ahead: useSessions(range),
    studios: useStudios(),
  });
  return (
    <Screen title="Money coming in" help={HELP} onBack={navigation.goBack} onRefresh={state.retry}>
      <Loaded state={state}>{(data) => <Arrivals range={range} {...data} />}</Loaded>
    </Screen>
  );
}
