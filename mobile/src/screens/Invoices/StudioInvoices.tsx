import type { ReactElement } from 'react';
import { PayerInvoices } from './list/PayerInvoices';
import { payerIn } from './payerLook';

export function StudioInvoices({ studioId }: { studioId: string }): ReactElement {
  return <PayerInvoices payer={payerIn({ studioId })} />;
}
