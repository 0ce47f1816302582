import type { ReactElement } from 'react';
import { Loaded } from '../../components/common/Loaded';
import { Screen } from '../../components/common/Screen';
import { useOutstanding } from '../../data/sessions';
import { useStudios } from '../../data/studios';
import { allOf } from '../../loadable';
import type { ScreenProps } from '../../navigation/routes';
import { NewInvoiceForm } from './NewInvoiceForm';
import { payerKeyIn } from './payers';

export function NewInvoiceScreen({ navigation, route }: ScreenProps<'NewInvoice'>): ReactElement {
  const state = allOf({ studios: useStudios(), sessions: useOutstanding() });
  if (!state.data) {
    return (
      <Screen title="New invoice" onBack={navigation.goBack}>
        <Loaded state={state}>{() => null}</Loaded>
      </Screen>
    );
  }
  return (
    <NewInvoiceForm
      {...state.data}
      startingKey={payerKeyIn(route.params)}
      onDrafted={(id) => navigation.replace('InvoiceDetail', { id })}
    />
  );
}
