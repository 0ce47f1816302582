import { openingTime, wholeDay } from '@classbook/core/calendar/hours';
import type { Day } from '@classbook/core/time/days';
import { wallClockOf } from '@classbook/core/time/zones';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Timeline } from '../../../components/calendar/timeline/Timeline';
import { Loaded } from '../../../components/common/Loaded';
import { space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { useCalendar } from '../calendarContext';
import { TimeOffNote } from '../TimeOffNote';
import { usePieces } from '../useShownSessions';

/** Tall enough for two lines of text in half an hour. */
const HOUR_HEIGHT = 76;

export const DayPage = memo(function DayPage({ day }: { day: Day }): ReactElement {
  const { colours } = useTheme();
  const { lens, actions } = useCalendar();
  const state = usePieces({ from: day, to: day });
  const grid = useMemo(() => ({ days: [day], scale: wholeDay(HOUR_HEIGHT) }), [day]);
  const now = day === lens.today ? wallClockOf(lens.now, lens.zone).minutes : null;
  return (
    <>
      <View style={[styles.note, { backgroundColor: colours.card }]}>
        <TimeOffNote day={day} />
      </View>
      <Loaded state={state}>
        {(pieces) => (
          <Timeline
            grid={grid}
            pieces={pieces}
            lens={lens}
            opensAt={openingTime(pieces, now)}
            actions={actions}
          />
        )}
      </Loaded>
    </>
  );
});

const styles = StyleSheet.create({ note: { paddingHorizontal: space.lg } });
