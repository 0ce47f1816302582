import { fitHours } from '@classbook/core/calendar/hours';
import type { Day } from '@classbook/core/time/days';
import { daysIn, periodOf } from '@classbook/core/time/periods';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HOUR_GUTTER } from '../../../components/calendar/timeline/geometry';
import { Timeline } from '../../../components/calendar/timeline/Timeline';
import { WeekDays } from '../../../components/calendar/WeekDays';
import { Loaded } from '../../../components/common/Loaded';
import { space, tabBarReach } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { useCalendar } from '../calendarContext';
import { usePieces, useSessionsByDay } from '../useShownSessions';

/** The header, controls, legend and dates. Reckoned, since measuring would mean drawing twice. */
const ABOVE_HOURS = 276;

export const WeekPage = memo(function WeekPage({ day }: { day: Day }): ReactElement {
  const { colours } = useTheme();
  const { lens, actions } = useCalendar();
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - ABOVE_HOURS - tabBarReach(bottom);
  const { from, to } = periodOf('week', day);
  const state = usePieces({ from, to });
  const sessionsByDay = useSessionsByDay({ from, to }).data;
  const grid = useMemo(
    () => ({ days: daysIn({ from, to }), scale: fitHours(state.data ?? [], room) }),
    [from, to, state.data, room],
  );
  return (
    <>
      <View style={[styles.dates, { backgroundColor: colours.card, borderColor: colours.outline }]}>
        <WeekDays
          selected={day}
          sessionsByDay={sessionsByDay}
          lens={lens}
          onPress={actions.onOpenDay}
        />
      </View>
      <Loaded state={state}>
        {(pieces) => (
          <Timeline grid={grid} pieces={pieces} lens={lens} opensAt={0} actions={actions} />
        )}
      </Loaded>
    </>
  );
});

const styles = StyleSheet.create({
  dates: {
    paddingLeft: HOUR_GUTTER,
    paddingRight: space.xs,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
