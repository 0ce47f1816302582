import { counted } from '@classbook/core/calendar/tally';
import type { Session } from '@classbook/core/sessions/session';
import type { Day } from '@classbook/core/time/days';
import { formatShortDay } from '@classbook/core/time/format';
import { countClasses } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { settingOf } from '../../components/calendar/lens';
import { ClassRow } from '../../components/classes/ClassRow';
import { SectionLabel } from '../../components/common/SectionLabel';
import { useCalendar } from './calendarContext';

interface Props {
  day: Day;
  sessions: readonly Session[];
}

/** One day's heading and its classes. */
export function DayAgenda({ day, sessions }: Props): ReactElement {
  const { lens, actions } = useCalendar();
  const count = counted(sessions).length;
  return (
    <>
      <SectionLabel
        title={day === lens.today ? `Today, ${formatShortDay(day)}` : formatShortDay(day)}
        detail={count > 0 ? countClasses(count) : 'No classes'}
      />
      {sessions.map((session) => (
        <ClassRow
          key={session.id}
          session={session}
          {...settingOf(session, lens)}
          onPress={() => actions.onOpen(session)}
          onLongPress={() => actions.onHold(session)}
        />
      ))}
    </>
  );
}
