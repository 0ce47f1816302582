import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Loaded } from '../../components/common/Loaded';
import { InvoiceRow } from '../../components/invoices/InvoiceRow';
import { useAccount } from '../../data/account';
import { useInvoices } from '../../data/invoices';
import { useNavigate } from '../../navigation/routes';

export function StudioInvoices({ studioId }: { studioId: string }): ReactElement {
  const navigation = useNavigate();
  const { currency } = useAccount();
  const state = useInvoices({ studioId });

  return (
    <>
      <Button
        label="New invoice"
        kind="outlined"
        onPress={() => navigation.navigate('NewInvoice', { studioId })}
      />
      <Loaded state={state}>
        {(invoices) =>
          invoices.length === 0 ? (
            <EmptyState
              icon="invoices"
              title="No invoices yet"
              hint="Mark classes here as taught, then make an invoice from them."
            />
          ) : (
            invoices.map((invoice) => (
              <InvoiceRow
                key={invoice.id}
                invoice={invoice}
                currency={currency}
                onPress={() => navigation.navigate('InvoiceDetail', { id: invoice.id })}
              />
            ))
          )
        }
      </Loaded>
    </>
  );
}
