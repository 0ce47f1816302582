import { useState, type ReactElement } from 'react';
import { AddButton } from '../../components/common/AddButton';
import { IconButton } from '../../components/common/IconButton';
import { Loaded } from '../../components/common/Loaded';
import { Screen } from '../../components/common/Screen';
import { useInvoices } from '../../data/invoices';
import { useUnbilled } from '../../data/readyToInvoice';
import { allOf } from '../../loadable';
import type { ScreenProps } from '../../navigation/routes';
import { ExportDialog } from './list/ExportDialog';
import { InvoiceList } from './list/InvoiceList';
import { Overview } from './list/Overview';

const HELP =
  'Owed is what is left to pay on the invoices that you have sent, overdue ones included. Beside each studio or client, tap what is owed to record their payment, or their classes to invoice them. Month end invoices everyone at once.';

export function InvoicesScreen({ navigation, route }: ScreenProps<'Invoices'>): ReactElement {
  const state = allOf({ invoices: useInvoices(), unbilled: useUnbilled() });
  const [isExporting, setExporting] = useState(false);
  return (
    <Screen
      title="Invoices"
      help={HELP}
      actions={<IconButton icon="table" label="Export CSV" onPress={() => setExporting(true)} />}
      onRefresh={state.retry}
      floating={<AddButton label="New invoice" onPress={() => navigation.navigate('NewInvoice')} />}
    >
      <Loaded state={state}>
        {({ invoices, unbilled }) => (
          <>
            <Overview invoices={invoices} unbilled={unbilled} />
            <InvoiceList invoices={invoices} request={route.params} />
          </>
        )}
      </Loaded>
      {isExporting && <ExportDialog onClose={() => setExporting(false)} />}
    </Screen>
  );
}
