import type { Day } from '@classbook/core/time/days';
import type { ReactElement } from 'react';
import Calendar from 'react-native-calendars/src/calendar';
import { useTheme } from '../../theme/useTheme';
import { inkOn } from '../../theme/contrast';
import { Icon } from '../common/Icon';

interface Props {
  selected: Day | undefined;
  /** A day in the month to show first. */
  opensAt: Day | undefined;
  onPick: (day: Day) => void;
}

export function DayCalendar({ selected, opensAt, onPick }: Props): ReactElement {
  const { colours, isDark } = useTheme();
  return (
    <Calendar
      // The library reads its theme only once.
      key={isDark ? 'dark' : 'light'}
      testID="calendar"
      initialDate={opensAt}
      firstDay={1}
      showSixWeeks
      enableSwipeMonths
      markedDates={selected ? { [selected]: { selected: true } } : undefined}
      onDayPress={({ dateString }) => onPick(dateString)}
      renderArrow={(direction) => (
        <Icon name={direction === 'left' ? 'previous' : 'next'} colour={colours.accentText} />
      )}
      theme={{
        calendarBackground: 'transparent',
        monthTextColor: colours.text,
        dayTextColor: colours.text,
        textSectionTitleColor: colours.faint,
        textDisabledColor: colours.faint,
        todayTextColor: colours.accentText,
        selectedDayBackgroundColor: colours.accent,
        selectedDayTextColor: inkOn(colours.accent),
      }}
    />
  );
}
