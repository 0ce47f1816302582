import type { InvoiceSummary } from '@classbook/core/invoices/invoice';
import type { ReactElement } from 'react';
import { Bounded } from '../../../components/common/Bounded';
import { InvoiceRow } from '../../../components/invoices/InvoiceRow';
import { useAccount } from '../../../data/account';
import { useNavigate } from '../../../navigation/routes';
import { usePayerColour } from '../payerLook';

const FIRST_ROWS = 10;
const ROWS_IN_VIEW = 3;

export function InvoiceRows({ invoices }: { invoices: readonly InvoiceSummary[] }): ReactElement {
  const { currency } = useAccount();
  const navigation = useNavigate();
  const colourOf = usePayerColour();
  return (
    <Bounded items={invoices} first={FIRST_ROWS} inView={ROWS_IN_VIEW}>
      {(shown) =>
        shown.map((invoice) => (
          <InvoiceRow
            key={invoice.id}
            invoice={invoice}
            currency={currency}
            colour={colourOf(invoice)}
            onPress={() => navigation.navigate('InvoiceDetail', { id: invoice.id })}
          />
        ))
      }
    </Bounded>
  );
}
