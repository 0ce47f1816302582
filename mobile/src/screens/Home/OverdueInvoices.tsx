import { compareText, indexById, sumBy } from '@classbook/core/collections';
import type { InvoiceSummary } from '@classbook/core/invoices/invoice';
import { toHundredths } from '@classbook/core/money/amount';
import { formatMoney } from '@classbook/core/money/currency';
import type { Studio } from '@classbook/core/studios/studio';
import type { ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { SectionLabel } from '../../components/common/SectionLabel';
import { InvoiceRow } from '../../components/invoices/InvoiceRow';
import { useAccount } from '../../data/account';
import { useNavigate } from '../../navigation/routes';
import { PRIVATE_COLOUR } from '../../theme/contrast';

// More would push the week's classes far down the screen.
const MAX_SHOWN = 2;

interface Props {
  invoices: readonly InvoiceSummary[];
  studios: readonly Studio[];
}

export function OverdueInvoices({ invoices, studios }: Props): ReactNode {
  const { navigate } = useNavigate();
  const { currency } = useAccount();
  if (invoices.length === 0) return null;
  const studiosById = indexById(studios);
  const owed = sumBy(invoices, ({ balance }) => toHundredths(balance));
  const longestFirst = [...invoices].sort((a, b) => compareText(a.dueDate, b.dueDate));
  return (
    <>
      <SectionLabel title="Overdue invoices" detail={`${formatMoney(owed, currency)} owed`} />
      {longestFirst.slice(0, MAX_SHOWN).map((invoice) => (
        <InvoiceRow
          key={invoice.id}
          invoice={invoice}
          currency={currency}
          colour={studiosById.get(invoice.studioId ?? '')?.colour ?? PRIVATE_COLOUR}
          onPress={() => navigate('InvoiceDetail', { id: invoice.id })}
        />
      ))}
      {invoices.length > MAX_SHOWN && (
        <Button
          kind="text"
          label={`${invoices.length - MAX_SHOWN} more overdue`}
          onPress={() => navigate('Tabs', { screen: 'Invoices', params: { filter: 'overdue' } })}
        />
      )}
    </>
  );
}
