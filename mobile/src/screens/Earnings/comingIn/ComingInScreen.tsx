import { indexById } from '@classbook/core/collections';
import { comingIn } from '@classbook/core/forecast/comingIn';
import { addMonths } from '@classbook/core/time/days';
import { periodOf } from '@classbook/core/time/periods';
import type { ReactElement } from 'react';
import { Loaded } from '../../../components/common/Loaded';
import { Screen } from '../../../components/common/Screen';
import { useAccount } from '../../../data/account';
import { useInvoices } from '../../../data/invoices';
import { useOutstanding, useSessions } from '../../../data/sessions';
import { useStudios } from '../../../data/studios';
import { useNow, useToday } from '../../../device/clock';
import { allOf } from '../../../loadable';
import type { ScreenProps } from '../../../navigation/routes';
import { Arrivals } from './Arrivals';

const HELP =
  'When your money should reach you. Each invoice is dated by its due date and by how early or ' +
  'late that payer usually is. Classes not yet invoiced are taken to be invoiced at the end of ' +
  'their month, or today if that has passed. Overdue money stands apart, as it has no date.';

const MONTHS_SHOWN = 4;

export function ComingInScreen({ navigation }: ScreenProps<'ComingIn'>): ReactElement {
  const [today, now] = [useToday(), useNow()];
  const { timeZone: zone } = useAccount();
  const range = { from: today, to: periodOf('month', addMonths(today, MONTHS_SHOWN - 1)).to };
  const state = allOf({
    invoices: useInvoices(),
    outstanding: useOutstanding(),
    ahead: useSessions(range),
    studios: useStudios(),
  });
  return (
    <Screen title="Money coming in" help={HELP} onBack={navigation.goBack} onRefresh={state.retry}>
      <Loaded state={state}>
        {({ invoices, outstanding, ahead, studios }) => {
          const sessions = [...indexById([...ahead, ...outstanding]).values()];
          const money = comingIn({ invoices, sessions, studios, now, zone });
          return <Arrivals range={range} studios={studios} {...money} />;
        }}
      </Loaded>
    </Screen>
  );
}
