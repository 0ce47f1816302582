import type { Extra } from '@classbook/core/earnings/ledger';
import { differenceOf, feeOf, otherIncomeOf } from '@classbook/core/earnings/otherIncome';
import type { Hundredths } from '@classbook/core/money/amount';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { formatRange } from '@classbook/core/time/format';
import type { DayRange } from '@classbook/core/time/periods';
import { dayOf } from '@classbook/core/time/zones';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { HeadlineCard } from '../../components/common/HeadlineCard';
import { Loaded } from '../../components/common/Loaded';
import { Screen } from '../../components/common/Screen';
import { LeadFigure } from '../../components/earnings/Figure';
import { sourceOf } from '../../components/earnings/measures';
import { useExtras } from '../../data/earnings';
import { useSessions } from '../../data/sessions';
import { useStudios } from '../../data/studios';
import { deviceZone, useToday } from '../../device/clock';
import { allOf } from '../../loadable';
import { useNavigate, type ScreenProps } from '../../navigation/routes';
import { EntryList, type Entry } from './EntryList';
import { rangeIn } from './rangeIn';
import { useMoney } from './useMoney';

const HINT =
  'Event tickets, late-cancellation fees, and extra lines or discounts on sent invoices stand ' +
  'here, beside your class earnings and never inside them.';

interface Props {
  range: DayRange;
  sessions: readonly Session[];
  studios: readonly Studio[];
  extras: readonly Extra[];
}

function OtherIncome({ range, sessions, studios, extras }: Props): ReactElement {
  const { navigate } = useNavigate();
  const money = useMoney();
  const income = otherIncomeOf(sessions, extras);
  const fromClasses = (amountOf: (session: Session) => Hundredths): Entry[] =>
    sessions
      .filter((session) => amountOf(session) !== 0)
      .map((session) => ({
        day: dayOf(session.start, deviceZone()),
        amount: amountOf(session),
        payer: session.clientName || sourceOf(session.studioId, studios).name,
        description: session.title,
        onPress: () => navigate('ClassDetail', { id: session.id }),
      }));
  const fromExtras = (kind: Extra['kind']): Entry[] =>
    extras
      .filter((extra) => extra.kind === kind)
      .map(({ invoiceId: id, ...extra }) => ({
        ...extra,
        onPress: () => (id ? navigate('InvoiceDetail', { id }) : navigate('Events')),
      }));
  const lists = [
    { title: 'Event tickets', total: income.tickets, entries: fromExtras('tickets') },
    { title: 'Cancellation fees', total: income.fees, entries: fromClasses(feeOf) },
    { title: 'Extras and discounts', total: income.extras, entries: fromExtras('line') },
    {
      title: 'Invoiced at another rate',
      total: income.differences,
      entries: fromClasses(differenceOf),
    },
  ];
  return (
    <>
      <HeadlineCard>
        <LeadFigure label="Other income" value={money(income.total)} detail={formatRange(range)} />
      </HeadlineCard>
      {lists.map((list) => (
        <EntryList key={list.title} {...list} />
      ))}
      {lists.every(({ entries }) => entries.length === 0) && (
        <EmptyState icon="money" title="None on these days" hint={HINT} />
      )}
    </>
  );
}

export function OtherIncomeScreen({ navigation, route }: ScreenProps<'OtherIncome'>): ReactElement {
  const range = rangeIn(route.params, useToday());
  const state = allOf({
    sessions: useSessions(range),
    studios: useStudios(),
    extras: useExtras(range),
  });
  return (
    <Screen title="Other income" help={HINT} onBack={navigation.goBack} onRefresh={state.retry}>
      <Loaded state={state}>{(data) => <OtherIncome range={range} {...data} />}</Loaded>
    </Screen>
  );
}
