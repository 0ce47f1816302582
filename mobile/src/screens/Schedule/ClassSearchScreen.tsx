import { useDeferredValue, useState, type ReactElement } from 'react';
import { Loaded } from '../../components/common/Loaded';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { SearchBox } from '../../components/common/SearchBox';
import { useClassSearch } from '../../data/sessionLookups';
import { useStudios } from '../../data/studios';
import { allOf } from '../../loadable';
import type { ScreenProps } from '../../navigation/routes';
import { SearchResults } from './SearchResults';

export function ClassSearchScreen({ navigation }: ScreenProps<'ClassSearch'>): ReactElement {
  const [text, setText] = useState('');
  const search = useDeferredValue(text).trim();
  const state = allOf({ sessions: useClassSearch(search), studios: useStudios() });
  return (
    <Screen title="Search classes" onBack={navigation.goBack} scroll={false}>
      <SearchBox label="Title, studio or person" value={text} onChange={setText} autoFocus />
      {search === '' ? (
        <EmptyState
          icon="search"
          title="Find any class"
          hint="Search by title, studio, client or the instructor you covered."
        />
      ) : (
        <Loaded state={state}>
          {(found) =>
            found.sessions.length === 0 ? (
              <EmptyState
                icon="search"
                title="No classes match"
                hint="Try fewer or shorter words."
              />
            ) : (
              <SearchResults key={search} {...found} />
            )
          }
        </Loaded>
      )}
    </Screen>
  );
}
