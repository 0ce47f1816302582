import type { Clash } from '@classbook/core/sessions/clashes';
import { describeSeries, describeWorth } from '@classbook/core/sessions/seriesWords';
import type { Studio } from '@classbook/core/studios/studio';
import { formatRange } from '@classbook/core/time/format';
import { countOf } from '@classbook/core/words';
import { use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import { useAccount } from '../../../data/account';
import { useToday } from '../../../device/clock';
import { whenOf, whereOf } from '../classWords';
import { PlanContext } from './PlanProvider';

function describeClashes([first, ...rest]: Clash[], studios: readonly Studio[]): string | null {
  if (!first) return null;
  const { session, other, gap } = first;
  const where = whereOf(
    other,
    studios.find(({ id }) => id === other.studioId),
  );
  const way = other.start < session.start ? 'from' : 'to';
  const trouble =
    gap === null ? 'Clashes with' : `${gap === 0 ? 'No time' : `Only ${gap} min`} to get ${way}`;
  const more = rest.length > 0 ? `, and ${countOf(rest.length, 'more time')}` : '';
  return `${trouble} ${other.title} (${where}) on ${whenOf(other.start, session.timeZone)}${more}.`;
}

/** What might be wrong with the times. None of it stops a save. */
export function PlanWarnings(): ReactElement {
  const { clashes, absence, studios } = use(PlanContext);
  const overlapping = clashes.filter(({ gap }) => gap === null);
  const tight = clashes.filter(({ gap }) => gap !== null);
  const warnings = [
    describeClashes(overlapping, studios),
    describeClashes(tight, studios),
    absence && `This falls in your time off, ${formatRange(absence)}.`,
  ];
  return <>{warnings.map((message) => message && <Notice key={message} message={message} />)}</>;
}

/** One line above Save, since the fields and warnings behind it may be out of view. */
export function PlanSummary(): ReactElement | null {
  const { currency } = useAccount();
  const today = useToday();
  const { planned, clashes, absence } = use(PlanContext);
  const [first] = planned;
  if (!first) return null;
  const isOverlap = clashes.some(({ gap }) => gap === null);
  const flag = isOverlap ? 'Clash' : clashes.length > 0 ? 'Tight journey' : absence && 'Time off';
  return (
    <Text variant="caption" tone="secondary" aria-live="polite" style={styles.summary}>
      {flag ? <Text variant="label" tone="owed">{`${flag} · `}</Text> : null}
      {planned.length > 1
        ? describeSeries(planned, currency, today)
        : `${whenOf(first.start, first.timeZone)} · ${describeWorth(planned, currency)}`}
    </Text>
  );
}

const styles = StyleSheet.create({ summary: { textAlign: 'center' } });
