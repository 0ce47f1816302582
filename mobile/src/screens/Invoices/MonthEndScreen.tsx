import type { ReactElement } from 'react';
import { useInvoices } from '../../data/invoices';
import { useUnbilled } from '../../data/readyToInvoice';
import { allOf } from '../../loadable';
import { MonthEnd } from './monthEnd/MonthEnd';
import { WhenLoaded } from './WhenLoaded';

export function MonthEndScreen(): ReactElement {
  return (
    <WhenLoaded title="Month end" state={allOf({ invoices: useInvoices(), payers: useUnbilled() })}>
      {(data) => <MonthEnd {...data} />}
    </WhenLoaded>
  );
}
