import type { Studio } from '@classbook/core/studios/studio';
import { countOf } from '@classbook/core/words';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { FactTable } from '../../components/common/FactTable';
import { IconButton } from '../../components/common/IconButton';
import { Loaded } from '../../components/common/Loaded';
import { Screen } from '../../components/common/Screen';
import { Segments } from '../../components/common/Segments';
import { useAccount } from '../../data/account';
import { usePendingIds } from '../../data/edits';
import { useStudios } from '../../data/studios';
import type { ScreenProps } from '../../navigation/routes';
import { ArchiveButton } from './ArchiveButton';
import { StudioHistory } from './StudioHistory';
import { StudioInvoices } from '../Invoices/StudioInvoices';
import { StudioRow } from './StudioRow';

type Records = 'history' | 'invoices';

const RECORDS: { value: Records; label: string }[] = [
  { value: 'history', label: 'Class history' },
  { value: 'invoices', label: 'Invoices' },
];

function billingFacts(studio: Studio): { label: string; value: string }[] {
  const days = studio.paymentTermsDays;
  return [
    { label: 'Bill to', value: studio.billingName || studio.name },
    { label: 'E-mail', value: studio.billingEmail },
    { label: 'Address', value: studio.address ?? '' },
    { label: 'Terms', value: days === null ? '' : countOf(days, 'day') },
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
  const isPending = usePendingIds().has(id);
  const [records, setRecords] = useState<Records>('history');
  const edit = (): void => navigation.navigate('StudioEditor', { id });

  return (
    <Screen
      title="Studio"
      onBack={navigation.goBack}
      actions={studio && <IconButton icon="edit" label="Edit studio" onPress={edit} />}
    >
      <Loaded state={studios}>
        {() =>
          studio ? (
            <>
              <StudioRow studio={studio} currency={currency} isPending={isPending} />
              <FactTable facts={billingFacts(studio)} />
              <Segments label="Show" value={records} options={RECORDS} onChange={setRecords} />
              {records === 'history' ? (
                <StudioHistory studio={studio} />
              ) : (
                <StudioInvoices studioId={id} />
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
