import { indexById } from '@classbook/core/collections';
import type { InvoiceSummary } from '@classbook/core/invoices/invoice';
import type { Studio } from '@classbook/core/studios/studio';
import { countOf } from '@classbook/core/words';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { SectionLabel } from '../../components/common/SectionLabel';
import { Segments } from '../../components/common/Segments';
import { InvoiceRow } from '../../components/invoices/InvoiceRow';
import { useAccount } from '../../data/account';
import { matchesFilter } from '../../data/invoices';
import { useNavigate } from '../../navigation/routes';
import { PRIVATE_COLOUR } from '../../theme/contrast';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'draft', label: 'Draft' },
  { value: 'sent', label: 'Sent' },
  { value: 'paid', label: 'Paid' },
  { value: 'overdue', label: 'Overdue' },
] as const;
type Filter = (typeof FILTERS)[number]['value'];

const PAGE_SIZE = 30;

interface Props {
  invoices: InvoiceSummary[];
  studios: Studio[];
}

export function InvoiceList({ invoices, studios }: Props): ReactElement {
  const { currency } = useAccount();
  const navigation = useNavigate();
  const [filter, setFilter] = useState<Filter>('all');
  const [limit, setLimit] = useState(PAGE_SIZE);

  if (invoices.length === 0) {
    return (
      <EmptyState
        icon="invoices"
        title="No invoices yet"
        hint="Mark classes as taught, then press + to invoice a studio for them."
      />
    );
  }
  const matching = invoices.filter((invoice) => matchesFilter(invoice, filter));
  const studiosById = indexById(studios);
  return (
    <>
      <SectionLabel title="Your invoices" detail={countOf(matching.length, 'invoice')} />
      <Segments<Filter> label="Status" value={filter} options={[...FILTERS]} onChange={setFilter} />
      {matching.length === 0 && (
        <EmptyState
          icon="invoices"
          title={`No ${filter} invoices`}
          hint="Choose All to see the rest."
        />
      )}
      {matching.slice(0, limit).map((invoice) => (
        <InvoiceRow
          key={invoice.id}
          invoice={invoice}
          currency={currency}
          colour={studiosById.get(invoice.studioId ?? '')?.colour ?? PRIVATE_COLOUR}
          onPress={() => navigation.navigate('InvoiceDetail', { id: invoice.id })}
        />
      ))}
      {matching.length > limit && (
        <Button kind="text" label="Show more" onPress={() => setLimit(limit + PAGE_SIZE)} />
      )}
    </>
  );
}
