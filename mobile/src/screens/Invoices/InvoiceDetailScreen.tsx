import type { ReactElement } from 'react';
import { WhenLoaded } from '../../components/common/WhenLoaded';
import { useInvoice } from '../../data/invoices';
import type { ScreenProps } from '../../navigation/routes';
import { InvoiceDetail } from './detail/InvoiceDetail';

export function InvoiceDetailScreen({ route }: ScreenProps<'InvoiceDetail'>): ReactElement {
  const state = useInvoice(route.params.id);
  return (
    <WhenLoaded title="Invoice" state={state}>
      {(invoice) => <InvoiceDetail key={invoice.id} invoice={invoice} state={state} />}
    </WhenLoaded>
  );
}
