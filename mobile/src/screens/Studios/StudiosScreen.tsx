import { searchKey } from '@classbook/core/sessions/search';
import type { Studio } from '@classbook/core/studios/studio';
import { useState, type ReactElement } from 'react';
import { AddButton } from '../../components/common/AddButton';
import { EmptyState } from '../../components/common/EmptyState';
import { Loaded } from '../../components/common/Loaded';
import { Screen } from '../../components/common/Screen';
import { SearchBox } from '../../components/common/SearchBox';
import { SectionLabel } from '../../components/common/SectionLabel';
import { useAccount } from '../../data/account';
import { usePendingIds } from '../../data/edits';
import { useStudios } from '../../data/studios';
import { useToday } from '../../device/clock';
import type { ScreenProps } from '../../navigation/routes';
import { StudioRow } from './StudioRow';

/** Fewer fit on one screen. */
const SEARCH_FROM = 6;

export function StudiosScreen({ navigation }: ScreenProps<'Studios'>): ReactElement {
  const state = useStudios();
  const pendingIds = usePendingIds();
  const { currency } = useAccount();
  const today = useToday();
  const [search, setSearch] = useState('');
  const isFound = ({ name, billingName }: Studio): boolean =>
    searchKey(`${name}\n${billingName}`).includes(searchKey(search.trim()));

  function rowsOf(studios: Studio[]): ReactElement[] {
    return studios.map((studio) => (
      <StudioRow
        key={studio.id}
        studio={studio}
        currency={currency}
        today={today}
        isPending={pendingIds.has(studio.id)}
        onPress={() => navigation.navigate('StudioDetail', { id: studio.id })}
      />
    ));
  }

  return (
    <Screen
      title="Studios"
      help="Each studio has its own colour in your schedule, its own rate and its own invoices. Archive one you no longer teach at: its history stays."
      onBack={navigation.goBack}
      onRefresh={state.retry}
      floating={
        <AddButton label="Add studio" onPress={() => navigation.navigate('StudioEditor', {})} />
      }
    >
      <Loaded state={state}>
        {(studios) => {
          const found = studios.filter(isFound);
          const archived = found.filter((studio) => studio.archived);
          return (
            <>
              {studios.length === 0 && (
                <EmptyState
                  icon="studio"
                  title="Add your first studio"
                  hint="Tap + to add a place where you teach."
                />
              )}
              {studios.length >= SEARCH_FROM && (
                <SearchBox label="Search studios" value={search} onChange={setSearch} />
              )}
              {studios.length > 0 && found.length === 0 && (
                <EmptyState icon="search" title="No studio has that name" />
              )}
              {rowsOf(found.filter((studio) => !studio.archived))}
              {archived.length > 0 && <SectionLabel title="Archived" />}
              {rowsOf(archived)}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
