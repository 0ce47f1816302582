import type { ReactElement } from 'react';
import { WhenLoaded } from '../../components/common/WhenLoaded';
import { useInvoices } from '../../data/invoices';
import { useUnbilled } from '../../data/readyToInvoice';
import { allOf } from '../../loadable';
import { MonthEnd } from './monthEnd/MonthEnd';

export function MonthEndScreen(): ReactElement {
  return (
    <WhenLoaded title="Month end" state={allOf({ invoices: useInvoices(), payers: useUnbilled() })}>
      {(data) => <MonthEnd {...data} />}
    </WhenLoaded>
  );
}
