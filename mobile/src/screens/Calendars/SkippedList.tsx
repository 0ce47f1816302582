import { groupBy, sumBy } from '@classbook/core/collections';
import type { Skip } from '@classbook/core/imports/calendarImport';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { SectionLabel } from '../../components/common/SectionLabel';
import { Text } from '../../components/common/Text';
import { space } from '../../theme/metrics';

const HEADINGS: Record<Skip['code'], string> = {
  unreadable: 'Could not be read',
  duplicate: 'Already in your schedule',
  cancelled: 'Cancelled',
  allDay: 'All-day events',
};
const TITLES_NAMED = 8;

/** Each broken event with its cause; for the rest, a few titles say enough. */
function describe(code: Skip['code'], skips: readonly Skip[]): string {
  if (code === 'unreadable')
    return skips.map(({ title, message }) => `${title}: ${message}`).join('\n');
  const titles = skips.slice(0, TITLES_NAMED).map(({ title }) => title);
  return `${titles.join(', ')}${skips.length > TITLES_NAMED ? ' and more' : ''}`;
}

export function SkippedList({ reasons }: { reasons: readonly Skip[] }): ReactElement | null {
  if (reasons.length === 0) return null;
  return (
    <>
      <SectionLabel title="Skipped" />
      <Card style={styles.card}>
        {[...groupBy(reasons, ({ code }) => code)].map(([code, skips]) => (
          <View key={code} style={styles.kind}>
            <Text variant="label" tone={code === 'unreadable' ? 'owed' : 'text'}>
              {`${HEADINGS[code]} (${sumBy(skips, ({ count }) => count)})`}
            </Text>
            <Text variant="caption" tone="secondary">
              {describe(code, skips)}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  kind: { gap: 2 },
});
