import { timeOffOn } from '@classbook/core/calendar/days';
import type { Session } from '@classbook/core/sessions/session';
import type { Day } from '@classbook/core/time/days';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { fonts } from '../../theme/fonts';
import { useTheme } from '../../theme/useTheme';
import { blockLook } from './blockLook';
import { CLIPPED } from './clipped';
import { DateDisc } from './DateDisc';
import { dayButton } from './dayButton';
import type { Lens } from './lens';
import { Tags } from './Tags';
import { timeOffWash } from './timeOffWash';
import { whereAndWhen } from './whereAndWhen';

const MAX_BLOCKS = 3;

interface Props {
  day: Day;
  sessions: readonly Session[];
  lens: Lens;
  isSelected: boolean;
  onSelect: (day: Day) => void;
  /** For a tap on the day that is already selected. */
  onOpen: (day: Day) => void;
  onHold: (day: Day) => void;
}

/** The whole cell is the target: a single block is too small for a thumb. */
export const DayCell = memo(function DayCell({
  day,
  sessions,
  lens,
  isSelected,
  onSelect,
  onOpen,
  onHold,
}: Props): ReactElement {
  const theme = useTheme();
  const { colours } = theme;
  const isToday = day === lens.today;
  const isOff = timeOffOn(day, lens.timeOff).length > 0;
  const hidden = sessions.length - MAX_BLOCKS;
  return (
    <Pressable
      {...dayButton(day, sessions, { isToday, isOff, isSelected })}
      onPress={() => (isSelected ? onOpen : onSelect)(day)}
      onLongPress={() => onHold(day)}
      style={({ pressed }) => [
        styles.cell,
        isOff && { backgroundColor: timeOffWash(colours) },
        (pressed || isSelected) && { backgroundColor: colours.raised },
      ]}
    >
      <DateDisc day={day} isSelected={isSelected} isToday={isToday} size="small" />
      {sessions.slice(0, MAX_BLOCKS).map((session) => {
        const look = blockLook(session, lens, theme);
        return (
          <Text
            key={session.id}
            testID="class-block"
            allowFontScaling={false}
            style={[
              styles.block,
              CLIPPED,
              look.box,
              look.words,
              'borderWidth' in look.box && styles.outlined,
            ]}
          >
            {look.marks || look.badge ? <Tags look={look} /> : null}
            {whereAndWhen(session, lens)}
          </Text>
        );
      })}
      {hidden > 0 && (
        <Text allowFontScaling={false} style={[styles.more, { color: colours.secondary }]}>
          +{hidden}
        </Text>
      )}
      {isOff && (
        <Text maxFontSizeMultiplier={1.2} style={[styles.off, { color: colours.positive }]}>
          Off
        </Text>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: { width: `${100 / 7}%`, minHeight: 46, gap: 1.5, padding: 1, paddingVertical: 2 },
  // One line high, so that a time which does not fit wraps out of sight whole.
  block: {
    height: 15,
    textAlign: 'center',
    borderRadius: 4,
    fontFamily: fonts.prose,
    fontSize: 10,
    lineHeight: 15,
  },
  outlined: { lineHeight: 13 },
  more: {
    position: 'absolute',
    top: 8,
    right: 2,
    fontFamily: fonts.prose,
    fontSize: 10,
    lineHeight: 12,
  },
  off: { fontFamily: fonts.heading, fontSize: 10, lineHeight: 14, textAlign: 'center' },
});
