import type { InvoiceFilter, InvoiceSummary } from '@classbook/core/invoices/invoice';
import { invoiceMatcher } from '@classbook/core/invoices/search';
import { countOf } from '@classbook/core/words';
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { EmptyState } from '../../../components/common/EmptyState';
import { SearchBox } from '../../../components/common/SearchBox';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { Segments } from '../../../components/common/Segments';
import { matchesFilter } from '../../../data/invoices';
import { usePlaceState } from '../../../device/usePlaceState';
import type { TabRoutes } from '../../../navigation/routes';
import { InvoiceRows } from './InvoiceRows';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'draft', label: 'Draft' },
  { value: 'sent', label: 'Sent' },
  { value: 'paid', label: 'Paid' },
  { value: 'overdue', label: 'Overdue' },
] as const;

interface Props {
  invoices: InvoiceSummary[];
  /** Each new one from a link or another screen chooses the filter. */
  request: TabRoutes['Invoices'];
}

function InvoiceListOf({ invoices, request }: Props): ReactElement {
  const [asked, setAsked] = usePlaceState(`invoices.${request?.filter}`, request?.filter ?? 'all');
  const [seenRequest, setSeenRequest] = useState(request);
  if (request !== seenRequest) {
    setSeenRequest(request);
    setAsked(request?.filter ?? 'all');
  }
  const filter = FILTERS.find(({ value }) => value === asked)?.value ?? 'all';
  const [text, setText] = useState('');
  const sought = useDeferredValue(text.trim());
  const matching = useMemo(() => {
    const inFilter = invoices.filter((invoice) => matchesFilter(invoice, filter));
    return sought ? inFilter.filter(invoiceMatcher(sought)) : inFilter;
  }, [invoices, filter, sought]);

  if (invoices.length === 0) {
    return (
      <EmptyState
        icon="invoices"
        title="No invoices yet"
        hint="Mark classes as taught, then press + to invoice a studio for them."
      />
    );
  }
  return (
    <>
      <SectionLabel title="Your invoices" detail={countOf(matching.length, 'invoice')} />
      <Segments<InvoiceFilter>
        label="Status"
        value={filter}
        options={FILTERS}
        onChange={setAsked}
      />
      <SearchBox label="Search invoices" value={text} onChange={setText} />
      {matching.length === 0 && (
        <EmptyState
          icon={sought ? 'search' : 'invoices'}
          title={
            filter === 'all' ? 'No invoices match' : `No ${filter} invoices${sought && ' match'}`
          }
          hint={
            sought ? 'Try a number, a name, a month or a total.' : 'Choose All to see the rest.'
          }
        />
      )}
      <InvoiceRows key={filter} invoices={matching} />
    </>
  );
}

export const InvoiceList = memo(InvoiceListOf);
