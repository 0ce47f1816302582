import { addMonths, type Day } from '@classbook/core/time/days';
import { formatPeriod } from '@classbook/core/time/format';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { inkOn } from '../../theme/contrast';
import { fonts } from '../../theme/fonts';
import { useTheme } from '../../theme/useTheme';
import { PeriodPager } from '../common/PeriodPager';

// Replaces the library's 32-point day, which is too small for a thumb.
const THUMB_SIZED_DAYS = {
  weekVerticalMargin: 0,
  'stylesheet.day.basic': {
    base: { alignSelf: 'stretch', height: 44, alignItems: 'center', justifyContent: 'center' },
  },
  textDayStyle: { marginTop: 0 },
};

interface Props {
  selected: Day | undefined;
  /** A day in the month to show first. */
  opensAt: Day;
  onPick: (day: Day) => void;
}

export function DayCalendar({ selected, opensAt, onPick }: Props): ReactElement {
  const { colours, isDark } = useTheme();
  const [shown, setShown] = useState(opensAt);
  return (
    <View>
      {/* Stands in for the library's header, whose arrows have no accessible names. */}
      <PeriodPager
        title={formatPeriod('month', shown)}
        onPrevious={() => setShown(addMonths(shown, -1))}
        onNext={() => setShown(addMonths(shown, 1))}
      />
      <Calendar
        // The library reads its theme only once.
        key={isDark ? 'dark' : 'light'}
        testID="calendar"
        initialDate={shown}
        firstDay={1}
        showSixWeeks
        hideExtraDays={false}
        hideArrows
        renderHeader={() => null}
        markedDates={selected ? { [selected]: { selected: true } } : undefined}
        onDayPress={({ dateString }) => onPick(dateString)}
        theme={{
          ...THUMB_SIZED_DAYS,
          calendarBackground: 'transparent',
          dayTextColor: colours.text,
          textSectionTitleColor: colours.faint,
          textDisabledColor: colours.faint,
          todayTextColor: colours.accentText,
          selectedDayBackgroundColor: colours.accent,
          selectedDayTextColor: inkOn(colours.accent),
          textDayFontFamily: fonts.prose,
          textDayHeaderFontFamily: fonts.prose,
        }}
      />
    </View>
  );
}
