import type { Day } from '@classbook/core/time/days';
import { periodOf } from '@classbook/core/time/periods';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PeriodPages } from '../../../components/calendar/PeriodPages';
import { WeekDays } from '../../../components/calendar/WeekDays';
import { space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { useCalendar } from '../calendarContext';
import { useSessionsByDay } from '../useShownSessions';

const StripPage = memo(function StripPage({ day }: { day: Day }): ReactElement {
  const { lens, actions } = useCalendar();
  const sessionsByDay = useSessionsByDay(periodOf('week', day)).data;
  return (
    <View style={styles.page}>
      <WeekDays
        selected={day}
        sessionsByDay={sessionsByDay}
        lens={lens}
        hasDots
        onPress={actions.onSelect}
      />
    </View>
  );
});

interface Props {
  selected: Day;
  isShown: boolean;
}

/** The dates above the day's timeline. Swiping them goes a week at a time. */
export function WeekStrip({ selected, isShown }: Props): ReactElement {
  const { colours } = useTheme();
  const { actions } = useCalendar();
  // A pager cannot take its height from its pages.
  const height = 22 + 46 * Math.min(useWindowDimensions().fontScale, 1.2);
  return (
    <View
      style={[
        styles.strip,
        { height, backgroundColor: colours.card, borderColor: colours.outline },
      ]}
    >
      <PeriodPages
        kind="week"
        selected={selected}
        isShown={isShown}
        onSelect={actions.onSelect}
        Page={StripPage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderTopWidth: 1, borderBottomWidth: StyleSheet.hairlineWidth },
  page: { paddingTop: 2, paddingHorizontal: space.xs },
});
