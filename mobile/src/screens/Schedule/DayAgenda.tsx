import type { Session } from '@classbook/core/sessions/session';
import type { Day } from '@classbook/core/time/days';
import { formatShortDay } from '@classbook/core/time/format';
import { countClasses } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { studioOf, type StudiosById } from '../../components/calendar/classColour';
import { tallyOf } from '@classbook/core/calendar/tally';
import { ClassRow } from '../../components/classes/ClassRow';
import { SectionLabel } from '../../components/common/SectionLabel';
import { useAccount } from '../../data/account';
import { usePendingIds } from '../../data/edits';
import { deviceZone, useNow, useToday } from '../../device/clock';
import { useNavigate } from '../../navigation/routes';

interface Props {
  day: Day;
  sessions: readonly Session[];
  studios: StudiosById;
  onHold?: (session: Session) => void;
}

/** One day's heading and its classes. */
export function DayAgenda({ day, sessions, studios, onHold }: Props): ReactElement {
  const { navigate } = useNavigate();
  const { currency } = useAccount();
  const pendingIds = usePendingIds();
  const now = useNow();
  const today = useToday();
  const { count } = tallyOf(sessions);
  return (
    <>
      <SectionLabel
        title={day === today ? `Today, ${formatShortDay(day)}` : formatShortDay(day)}
        detail={count > 0 ? countClasses(count) : 'No classes'}
      />
      {sessions.map((session) => (
        <ClassRow
          key={session.id}
          session={session}
          studio={studioOf(session, studios)}
          now={now}
          isPending={pendingIds.has(session.id)}
          currency={currency}
          zone={deviceZone()}
          onPress={() => navigate('ClassDetail', { id: session.id })}
          onLongPress={onHold && (() => onHold(session))}
        />
      ))}
    </>
  );
}
