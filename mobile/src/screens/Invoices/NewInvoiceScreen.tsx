import { payerKeyOf } from '@classbook/core/invoices/payers';
import type { ReactElement } from 'react';
import { WhenLoaded } from '../../components/common/WhenLoaded';
import { useUnbilled } from '../../data/readyToInvoice';
import type { ScreenProps } from '../../navigation/routes';
import { NewInvoiceForm } from './drafting/NewInvoiceForm';
import { payerIn } from './payerLook';

export function NewInvoiceScreen({ navigation, route }: ScreenProps<'NewInvoice'>): ReactElement {
  const { studioId, clientName } = route.params ?? {};
  const isNamed = (studioId ?? clientName) !== undefined;
  return (
    <WhenLoaded title="New invoice" state={useUnbilled()}>
      {(payers) => (
        <NewInvoiceForm
          payers={payers}
          startingKey={isNamed ? payerKeyOf(payerIn({ studioId, clientName })) : undefined}
          onDrafted={(id) => navigation.replace('InvoiceDetail', { id })}
        />
      )}
    </WhenLoaded>
  );
}
