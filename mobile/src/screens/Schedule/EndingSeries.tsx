import { filterSessions } from '@classbook/core/calendar/filter';
import { undecidedSeries } from '@classbook/core/sessions/extend';
import type { Session } from '@classbook/core/sessions/session';
import { formatShortDay } from '@classbook/core/time/format';
import { dayOf } from '@classbook/core/time/zones';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colourOf, studioOf } from '../../components/calendar/classColour';
import { EdgeRow } from '../../components/common/EdgeRow';
import { SectionLabel } from '../../components/common/SectionLabel';
import { Text } from '../../components/common/Text';
import { useSessionsFrom } from '../../data/sessions';
import { space } from '../../theme/metrics';
import { ExtendDialog } from '../Classes/ExtendDialog';
import { useCalendar } from './calendarContext';

/** Weekly classes that are about to run out, each a tap from being extended. */
export const EndingSeries = memo(function EndingSeries(): ReactElement {
  const { lens, filter } = useCalendar();
  const { now, today, zone, studios } = lens;
  const ahead = useSessionsFrom(today).data;
  const ending = useMemo(
    () => filterSessions(undecidedSeries(ahead ?? [], now), filter),
    [ahead, now, filter],
  );
  const [extended, setExtended] = useState<Session | null>(null);
  return (
    <>
      {ending.length > 0 && <SectionLabel title="Series ending soon" />}
      {ending.map((last) => {
        const ends = `Ends ${formatShortDay(dayOf(last.start, zone))}`;
        const facts = [ends, studioOf(last, studios)?.name].filter(Boolean).join(' · ');
        return (
          <EdgeRow
            key={last.id}
            colour={colourOf(last, studios)}
            label={`Extend ${last.title}. ${facts}`}
            onPress={() => setExtended(last)}
          >
            <View style={styles.row}>
              <View style={styles.words}>
                <Text variant="label" numberOfLines={1}>
                  {last.title}
                </Text>
                <Text variant="caption" tone="secondary" numberOfLines={1}>
                  {facts}
                </Text>
              </View>
              <Text variant="label" tone="accentText">
                Extend
              </Text>
            </View>
          </EdgeRow>
        );
      })}
      {extended && <ExtendDialog session={extended} onClose={() => setExtended(null)} />}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
