import { sumBy } from '@classbook/core/collections';
import type { InvoiceFilter, InvoiceSummary } from '@classbook/core/invoices/invoice';
import { toHundredths, type Hundredths } from '@classbook/core/money/amount';
import type { ReactElement } from 'react';
import { AddButton } from '../../components/common/AddButton';
import { Loaded } from '../../components/common/Loaded';
import { Screen } from '../../components/common/Screen';
import { MoneyStrip } from '../../components/invoices/MoneyStrip';
import { useAccount } from '../../data/account';
import { matchesFilter, useInvoices } from '../../data/invoices';
import { useOutstanding } from '../../data/sessions';
import { useStudios } from '../../data/studios';
import { allOf } from '../../loadable';
import { useNavigate } from '../../navigation/routes';
import { InvoiceList } from './InvoiceList';
import { payersOf } from './payers';
import { ReadyToInvoice } from './ReadyToInvoice';

function balanceOf(invoices: InvoiceSummary[], filter: InvoiceFilter): Hundredths {
  return sumBy(invoices, (invoice) =>
    matchesFilter(invoice, filter) ? toHundredths(invoice.balance) : 0,
  );
}

export function InvoicesScreen(): ReactElement {
  const { currency } = useAccount();
  const navigation = useNavigate();
  const state = allOf({
    invoices: useInvoices(),
    studios: useStudios(),
    sessions: useOutstanding(),
  });
  return (
    <Screen
      title="Invoices"
      help="Owed is what is left to pay on the invoices that you have sent, overdue ones included. Taught classes wait under Ready to invoice until you put them on one."
      onRefresh={state.retry}
      floating={
        <AddButton
          label="New invoice"
          aboveTabs
          onPress={() => navigation.navigate('NewInvoice', {})}
        />
      }
    >
      <Loaded state={state}>
        {({ invoices, studios, sessions }) => (
          <>
            <MoneyStrip
              currency={currency}
              cells={[
                { label: 'Owed', value: balanceOf(invoices, 'sent'), tone: 'owed' },
                { label: 'Overdue', value: balanceOf(invoices, 'overdue'), tone: 'destructive' },
              ]}
            />
            <ReadyToInvoice payers={payersOf(studios, sessions)} />
            <InvoiceList invoices={invoices} studios={studios} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
