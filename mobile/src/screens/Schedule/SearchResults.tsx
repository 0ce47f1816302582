import { NO_FILTER } from '@classbook/core/calendar/filter';
import { groupBy } from '@classbook/core/collections';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { formatPeriod } from '@classbook/core/time/format';
import { dayOf } from '@classbook/core/time/zones';
import { useMemo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { settingOf } from '../../components/calendar/lens';
import { ClassRow } from '../../components/classes/ClassRow';
import { SectionLabel } from '../../components/common/SectionLabel';
import { Segments } from '../../components/common/Segments';
import { Text } from '../../components/common/Text';
import { useNavigate } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { useLens } from './useLens';

interface Props {
  /** Earliest first. */
  sessions: readonly Session[];
  studios: readonly Studio[];
}

/** Upcoming or past matches under their months, nearest to now first. */
export function SearchResults({ sessions, studios }: Props): ReactElement {
  const { navigate } = useNavigate();
  const lens = useLens(studios, NO_FILTER);
  const { now, zone } = lens;
  const pastCount = sessions.findLastIndex(({ start }) => start <= now) + 1;
  const upcomingCount = sessions.length - pastCount;
  const [showsPast, setShowsPast] = useState(upcomingCount === 0);

  const sections = useMemo(() => {
    const listed = showsPast ? sessions.slice(0, pastCount).reverse() : sessions.slice(pastCount);
    const months = groupBy(listed, ({ start }) => dayOf(start, zone).slice(0, 7));
    return [...months].map(([key, data]) => ({ key, data }));
  }, [sessions, showsPast, pastCount, zone]);

  return (
    <>
      <Segments
        label="Matches"
        value={showsPast}
        onChange={setShowsPast}
        options={[
          { value: false, label: `Upcoming (${upcomingCount})` },
          { value: true, label: `Past (${pastCount})` },
        ]}
      />
      <SectionList
        key={String(showsPast)}
        sections={sections}
        extraData={lens}
        initialNumToRender={8}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Text tone="secondary" style={styles.none}>
            No {showsPast ? 'past' : 'upcoming'} classes match.
          </Text>
        }
        renderSectionHeader={({ section }) => (
          <SectionLabel title={formatPeriod('month', `${section.key}-01`)} />
        )}
        renderItem={({ item }) => (
          <ClassRow
            session={item}
            {...settingOf(item, lens)}
            showDate
            onPress={() => navigate('ClassDetail', { id: item.id })}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingBottom: space.lg },
  none: { padding: space.xl, textAlign: 'center' },
});
