import { canAmend } from '@classbook/core/invoices/status';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { WhenLoaded } from '../../components/common/WhenLoaded';
import { justFetchedInvoice, reloadInvoice } from '../../data/invoices';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { AmendForm } from './amending/AmendForm';

/** Starts only from what the server has just said, or she would type into a form that could not be saved. */
export function AmendInvoiceScreen({
  navigation,
  route,
}: ScreenProps<'AmendInvoice'>): ReactElement {
  const { id, start } = route.params;
  const [data, setData] = useState(() => justFetchedInvoice(id));
  const { run, problem } = useAction();

  const load = (): Promise<unknown> =>
    run(async () => {
      const invoice = await reloadInvoice(id);
      if (canAmend(invoice.status)) setData(invoice);
      else navigation.popTo('InvoiceDetail', { id });
    });
  const onOpen = useEffectEvent(() => data ?? load());
  useEffect(() => void onOpen(), []);

  return (
    <WhenLoaded title="Amend invoice" state={{ data, problem, retry: load }}>
      {(invoice) => <AmendForm invoice={invoice} followsClasses={start === 'classes'} />}
    </WhenLoaded>
  );
}
