import { addMonths, partsOf, type Day } from '@classbook/core/time/days';
import { formatLongDay, formatPeriod, WEEKDAYS } from '@classbook/core/time/format';
import { createContext, use, useMemo, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Calendar, { type CalendarProps } from 'react-native-calendars/src/calendar';
import { tint } from '../../theme/contrast';
import { PRESSED_OPACITY, TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { PeriodPager } from '../common/PeriodPager';
import { Text } from '../common/Text';

interface DayCalendarProps {
  selected: Day | undefined;
  /** Makes the selection a range, which ends on this day. */
  selectedTo?: Day;
  /** A day in the month to show first. */
  opensAt: Day;
  onPick: (day: Day) => void;
}

const DISC = 38;
const NAMES_HEIGHT = 28;

// The library redraws a day only when its own marks change, so the choice travels past it.
const ChoiceContext = createContext<DayCalendarProps | null>(null);

/** Replaces the library's 32-point day, which is too small for a thumb. */
function DayButton({ date, state }: { date?: { dateString: Day }; state?: string }): ReactElement {
  const { colours } = useTheme();
  const { selected, selectedTo = selected, onPick } = use(ChoiceContext) ?? {};
  const day = date?.dateString ?? '';
  const isEnd = day === selected || day === selectedTo;
  const isChosen = selected && selectedTo ? day >= selected && day <= selectedTo : false;
  const plainInk = state === 'today' ? 'accentText' : state === 'disabled' ? 'faint' : 'text';
  return (
    <Pressable
      role="button"
      testID={`calendar.day_${day}`}
      aria-label={`${formatLongDay(day)}${isChosen ? ', chosen' : ''}`}
      onPress={() => onPick?.(day)}
      style={({ pressed }) => [styles.day, pressed && styles.pressed]}
    >
      {isChosen && selected !== selectedTo && (
        <View
          style={[
            styles.band,
            { backgroundColor: tint(colours.accent, 0.18) },
            day === selected && styles.bandFrom,
            day === selectedTo && styles.bandTo,
          ]}
        />
      )}
      {isEnd && <View style={[styles.disc, { backgroundColor: colours.accent }]} />}
      <Text
        variant={state === 'today' ? 'heading' : 'body'}
        tone={isEnd ? 'onAccent' : isChosen ? 'text' : plainInk}
        maxFontSizeMultiplier={1.4}
      >
        {partsOf(day).date}
      </Text>
    </Pressable>
  );
}

/** Replaces the library's header, which calls itself a slider and has arrows with no names. */
function WeekdayNames(): ReactElement {
  return (
    <View aria-hidden style={styles.names}>
      {WEEKDAYS.map((name) => (
        <Text
          key={name}
          variant="caption"
          tone="faint"
          maxFontSizeMultiplier={1.2}
          style={styles.name}
        >
          {name.slice(0, 3)}
        </Text>
      ))}
    </View>
  );
}

export function DayCalendar(props: DayCalendarProps): ReactElement {
  const [shown, pageTo] = useState(props.opensAt);
  const grid = useMemo(
    () => (
      <Calendar
        // Left to turn itself, the grid lags the title, and a day changes under her thumb.
        key={shown}
        current={shown}
        firstDay={1}
        hideExtraDays={false}
        customHeader={WeekdayNames}
        dayComponent={DayButton}
        theme={THEME}
      />
    ),
    [shown],
  );
  return (
    <View>
      <PeriodPager
        title={formatPeriod('month', shown)}
        onPrevious={() => pageTo(addMonths(shown, -1))}
        onNext={() => pageTo(addMonths(shown, 1))}
      />
      <ChoiceContext value={props}>{grid}</ChoiceContext>
    </View>
  );
}

// The library makes its own styles as it draws, which has a browser sort all its rules again.
const THEME: CalendarProps['theme'] & Record<string, unknown> = {
  'stylesheet.calendar.main': StyleSheet.create({
    // Room for six weeks, so that the arrows stay put from month to month.
    container: { minHeight: 6 * TOUCH_TARGET + NAMES_HEIGHT },
    monthView: {},
    week: { flexDirection: 'row' },
    dayContainer: { flex: 1 },
  }),
};

const styles = StyleSheet.create({
  day: {
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  names: { height: NAMES_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, textAlign: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  band: { position: 'absolute', left: 0, right: 0, height: DISC },
  bandFrom: { left: '50%' },
  bandTo: { right: '50%' },
  disc: { position: 'absolute', width: DISC, height: DISC, borderRadius: DISC / 2 },
});
