import type { Day } from '@classbook/core/time/days';
import { formatPeriod } from '@classbook/core/time/format';
import { periodOf, stepPeriod, type PeriodKind } from '@classbook/core/time/periods';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { PeriodTotals } from '../../components/calendar/PeriodTotals';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { Segments } from '../../components/common/Segments';
import { Text } from '../../components/common/Text';
import { PRESSED_OPACITY, radius, space, TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { useCalendar } from './calendarContext';
import { JumpDialog } from './JumpDialog';
import { useShownSessions } from './usePeriod';
import { VIEWS } from './usePlace';

const CARET = <Icon name="down" size={14} weight="bold" />;

interface Props {
  kind: PeriodKind;
  selected: Day;
  onSwitch: (kind: PeriodKind) => void;
  onGoTo: (day: Day) => void;
}

/** The choice of view, the period's name and totals, and the ways to another period. */
export function CalendarControls({ kind, selected, onSwitch, onGoTo }: Props): ReactElement {
  const { colours } = useTheme();
  const { today, currency } = useCalendar().lens;
  const sessions = useShownSessions(periodOf(kind, selected)).data;
  const [isJumping, setIsJumping] = useState(false);
  const title = formatPeriod(kind, selected);
  const step = (count: number): void => onGoTo(stepPeriod(kind, selected, count));
  return (
    <>
      <View style={styles.views}>
        <View style={styles.grow}>
          <Segments label="Calendar view" value={kind} options={VIEWS} onChange={onSwitch} />
        </View>
        <Pressable
          role="button"
          onPress={() => onGoTo(today)}
          style={({ pressed }) => [
            styles.today,
            {
              backgroundColor: pressed ? colours.raised : colours.card,
              borderColor: colours.outline,
            },
          ]}
        >
          <Text
            variant="label"
            tone={selected === today ? 'faint' : 'accentText'}
            maxFontSizeMultiplier={1.4}
          >
            Today
          </Text>
        </Pressable>
      </View>
      <View style={styles.period}>
        <Pressable
          role="button"
          onPress={() => setIsJumping(true)}
          accessibilityHint="Jumps to a date"
          testID="jump"
          style={({ pressed }) => [styles.name, pressed && styles.pressed]}
        >
          <View style={styles.titleRow}>
            <Text
              variant="heading"
              aria-live="polite"
              maxFontSizeMultiplier={1.4}
              style={[styles.title, title.length > 20 && styles.longTitle]}
            >
              {title}
            </Text>
            {CARET}
          </View>
          <PeriodTotals sessions={sessions} currency={currency} />
        </Pressable>
        <IconButton icon="previous" label="Previous" onPress={() => step(-1)} />
        <IconButton icon="next" label="Next" onPress={() => step(1)} />
      </View>
      {isJumping && (
        <JumpDialog selected={selected} onPick={onGoTo} onClose={() => setIsJumping(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  views: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
  grow: { flex: 1 },
  today: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.banner,
  },
  period: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  name: { flex: 1, minHeight: TOUCH_TARGET },
  pressed: { opacity: PRESSED_OPACITY },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1, fontSize: 19, lineHeight: 26 },
  longTitle: { fontSize: 15 },
});
