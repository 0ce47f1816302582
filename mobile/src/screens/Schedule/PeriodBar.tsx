import type { Day } from '@classbook/core/time/days';
import { formatPeriod } from '@classbook/core/time/format';
import { periodOf, type PeriodKind } from '@classbook/core/time/periods';
import { memo, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { PeriodTotals } from '../../components/calendar/PeriodTotals';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { Text } from '../../components/common/Text';
import { PRESSED_OPACITY, space, TOUCH_TARGET } from '../../theme/metrics';
import { useCalendar } from './calendarContext';
import { JumpDialog } from './JumpDialog';
import type { Moves } from './usePlace';
import { useShownSessions } from './useShownSessions';

const CARET = <Icon name="down" size={14} weight="bold" />;

const Arrows = memo(function Arrows({ step }: Pick<Moves, 'step'>): ReactElement {
  return (
    <>
      <IconButton icon="previous" label="Previous" onPress={() => step(-1)} />
      <IconButton icon="next" label="Next" onPress={() => step(1)} />
    </>
  );
});

interface Props {
  kind: PeriodKind;
  selected: Day;
  moves: Moves;
}

/** The period's name and totals, and the ways to another. */
export function PeriodBar({ kind, selected, moves }: Props): ReactElement {
  const { currency } = useCalendar().lens;
  const sessions = useShownSessions(periodOf(kind, selected)).data;
  const [isJumping, setIsJumping] = useState(false);
  const title = formatPeriod(kind, selected);
  return (
    <View style={styles.bar}>
      <Pressable
        testID="jump"
        role="button"
        accessibilityHint="Jumps to a date"
        onPress={() => setIsJumping(true)}
        style={({ pressed }) => [styles.period, pressed && styles.pressed]}
      >
        <View style={styles.name}>
          <Text
            variant="heading"
            aria-live="polite"
            maxFontSizeMultiplier={1.4}
            style={[styles.title, title.length > 17 && styles.longTitle]}
          >
            {title}
          </Text>
          {CARET}
        </View>
        <PeriodTotals sessions={sessions} currency={currency} />
      </Pressable>
      <Arrows step={moves.step} />
      {isJumping && (
        <JumpDialog
          selected={selected}
          onPick={moves.slideTo}
          onClose={() => setIsJumping(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  period: { flex: 1, minHeight: TOUCH_TARGET },
  pressed: { opacity: PRESSED_OPACITY },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1, fontSize: 19, lineHeight: 26 },
  longTitle: { fontSize: 15 },
});
