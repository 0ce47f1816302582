import { USUAL_TERMS_DAYS } from '@classbook/core/invoices/terms';
import type { Studio } from '@classbook/core/studios/studio';
import { countOf } from '@classbook/core/words';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { FactTable } from '../../components/common/FactTable';
import { IconButton } from '../../components/common/IconButton';
import { Loaded } from '../../components/common/Loaded';
import { Screen } from '../../components/common/Screen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { Segments } from '../../components/common/Segments';
import { useAccount } from '../../data/account';
import { usePendingIds } from '../../data/edits';
import { useStudios } from '../../data/studios';
import { useToday } from '../../device/clock';
import type { ScreenProps } from '../../navigation/routes';
import { PayerInvoices } from '../Invoices/PayerInvoices';
import { ArchiveButton } from './detail/ArchiveButton';
import { PayHistory } from './detail/PayHistory';
import { StudioHistory } from './detail/StudioHistory';
import { StudioTotals } from './detail/StudioTotals';
import { StudioRow } from './StudioRow';

type Records = 'history' | 'invoices' | 'terms';

const RECORDS: { value: Records; label: string }[] = [
  { value: 'history', label: 'History' },
  { value: 'invoices', label: 'Invoices' },
  { value: 'terms', label: 'Pay terms' },
];

function billingFacts(studio: Studio): { label: string; value: string }[] {
  const days = studio.paymentTermsDays ?? USUAL_TERMS_DAYS;
  return [
    { label: 'Bill to', value: studio.billingName || studio.name },
    { label: 'E-mail', value: studio.billingEmail },
    { label: 'Copy to', value: studio.copyEmail },
    { label: 'Address', value: studio.address ?? '' },
    { label: 'Terms', value: days === 0 ? 'Due on receipt' : `${countOf(days, 'day')} to pay` },
    { label: 'Reference', value: studio.reference },
  ].filter(({ value }) => value !== '');
}

export function StudioDetailScreen({
  route,
  navigation,
}: ScreenProps<'StudioDetail'>): ReactElement {
  const { id } = route.params;
  const studios = useStudios();
  const studio = studios.data?.find((candidate) => candidate.id === id);
  const { currency } = useAccount();
  const today = useToday();
  const isPending = usePendingIds().has(id);
  const [records, setRecords] = useState<Records>('history');
  const edit = (): void => navigation.navigate('StudioEditor', { id });

  return (
    <Screen
      title="Studio"
      help="Earned counts the classes marked taught. Owed is unpaid on sent invoices, To invoice is taught but on no invoice yet, and Forecast is still to teach. Pay terms has the studio’s pay, with each change and its date."
      onBack={navigation.goBack}
      actions={studio && <IconButton icon="edit" label="Edit studio" onPress={edit} />}
    >
      <Loaded state={studios}>
        {() =>
          studio ? (
            <>
              <StudioRow studio={studio} currency={currency} today={today} isPending={isPending} />
              <StudioTotals studio={studio} />
              <Segments label="Show" value={records} options={RECORDS} onChange={setRecords} />
              {records === 'history' && <StudioHistory studio={studio} />}
              {records === 'invoices' && (
                <PayerInvoices payer={{ studioId: id, payerName: studio.name }} />
              )}
              {records === 'terms' && (
                <>
                  <SectionLabel title="Pay" />
                  <PayHistory studio={studio} />
                  <SectionLabel title="Billing" />
                  <FactTable facts={billingFacts(studio)} />
                </>
              )}
              <ArchiveButton studio={studio} />
            </>
          ) : (
            <EmptyState icon="studio" title="This studio was not found" />
          )
        }
      </Loaded>
    </Screen>
  );
}
