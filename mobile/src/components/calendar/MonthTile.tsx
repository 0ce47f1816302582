import { counted, tallyOf } from '@classbook/core/calendar/tally';
import { formatMoney } from '@classbook/core/money/currency';
import type { Session } from '@classbook/core/sessions/session';
import { needsConfirming } from '@classbook/core/sessions/standing';
import type { Day } from '@classbook/core/time/days';
import { formatPeriod, monthName } from '@classbook/core/time/format';
import { daysIn, periodOf } from '@classbook/core/time/periods';
import { countClasses, countOf } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { tint } from '../../theme/contrast';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../common/Text';
import type { Lens } from './lens';
import { MINI_MONTH, miniMonthOf } from './miniMonth';

/** Any larger, and a month's total would break across lines. */
const NARROW = { maxFontSizeMultiplier: 1.2 };

interface Props {
  month: Day;
  sessionsByDay: ReadonlyMap<Day, Session[]>;
  lens: Lens;
  onPress: () => void;
}

/** A day's square is too small for marks, so the month counts them in words. */
function remarksOn(sessions: readonly Session[], { now, pendingIds }: Lens): string[] {
  const held = counted(sessions);
  const groups = [
    [held.filter(({ type }) => type === 'cover'), 'cover', 'covers'],
    [held.filter(({ type }) => type === 'private'), 'private', 'private'],
    [held.filter((session) => needsConfirming(session, now)), 'to confirm', 'to confirm'],
    [sessions.filter(({ id }) => pendingIds.has(id)), 'to sync', 'to sync'],
  ] as const;
  return groups.flatMap(([{ length }, one, many]) =>
    length > 0 ? countOf(length, one, many).replaceAll(' ', '\u00a0') : [],
  );
}

export function MonthTile({ month, sessionsByDay, lens, onPress }: Props): ReactElement {
  const { colours } = useTheme();
  const days = daysIn(periodOf('month', month));
  const sessions = days.flatMap((day) => sessionsByDay.get(day) ?? []);
  const { count, earnings } = tallyOf(sessions);
  const total = formatMoney(earnings, lens.currency);
  const { byColour, empty, off, today } = miniMonthOf(days, sessionsByDay, lens);
  const remarks = remarksOn(sessions, lens).join(', ');
  return (
    <Pressable
      role="button"
      aria-label={`${formatPeriod('month', month)}, ${countClasses(count)}, ${total}`}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        {
          backgroundColor: pressed ? colours.raised : colours.card,
          borderColor: today ? colours.accentText : colours.outline,
        },
      ]}
    >
      <Text {...NARROW} variant="label" tone={today ? 'accentText' : 'text'} numberOfLines={1}>
        {monthName(month)}
      </Text>
      <Svg
        aria-hidden
        style={styles.picture}
        viewBox={`0 0 ${MINI_MONTH.width} ${MINI_MONTH.height}`}
      >
        {empty ? <Path d={empty} fill={tint(colours.outline, 0.6)} /> : null}
        {[...byColour].map(([colour, path]) => (
          <Path key={colour} d={path} fill={colour} />
        ))}
        {off ? <Path d={off} stroke={colours.positive} strokeWidth={1.5} /> : null}
        {today ? <Path d={today} fill="none" stroke={colours.text} strokeWidth={1.5} /> : null}
      </Svg>
      <Text {...NARROW} variant="label" tone={count > 0 ? 'text' : 'faint'}>
        {total}
      </Text>
      <Text {...NARROW} tone="faint" style={styles.facts}>
        {remarks ? `${countClasses(count)}\n${remarks}` : countClasses(count)}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: space.sm, borderWidth: 1, borderRadius: radius.panel },
  picture: { width: '100%', aspectRatio: MINI_MONTH.width / MINI_MONTH.height, marginVertical: 2 },
  facts: { fontSize: 11, lineHeight: 14 },
});
