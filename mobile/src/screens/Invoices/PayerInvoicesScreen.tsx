import type { ReactElement } from 'react';
import { Screen } from '../../components/common/Screen';
import { useStudios } from '../../data/studios';
import type { ScreenProps } from '../../navigation/routes';
import { PayerInvoices } from './PayerInvoices';
import { payerIn } from './payerLook';

export function PayerInvoicesScreen({
  navigation,
  route,
}: ScreenProps<'PayerInvoices'>): ReactElement {
  const payer = payerIn(route.params ?? {});
  const studio = useStudios().data?.find(({ id }) => id === payer.studioId);
  return (
    <Screen title={studio?.name ?? (payer.payerName || 'Invoices')} onBack={navigation.goBack}>
      <PayerInvoices payer={payer} showsOwed />
    </Screen>
  );
}
