import { startingIn } from '@classbook/core/earnings/trend';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { addDays } from '@classbook/core/time/days';
import { periodOf } from '@classbook/core/time/periods';
import type { ReactElement } from 'react';
import { AddButton } from '../../components/common/AddButton';
import { Loaded } from '../../components/common/Loaded';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useHasSessions } from '../../data/hasSessions';
import { useInvoices } from '../../data/invoices';
import { useOutstanding, useSessions } from '../../data/sessions';
import { useStudios } from '../../data/studios';
import { deviceZone, useToday } from '../../device/clock';
import { useAfterFirstPaint } from '../../hooks/useAfterFirstPaint';
import { allOf } from '../../loadable';
import { useNavigate } from '../../navigation/routes';
import { TO_OUTLOOK } from '../Earnings/OutlookButton';
import { NextEvent } from '../Events/NextEvent';
import { AwayBanner } from '../Schedule/AwayBanner';
import { ConfirmNotice } from './ConfirmNotice';
import { EndingNotice } from './EndingNotice';
import { FirstSteps } from './FirstSteps';
import { Glance } from './Glance';
import { OverdueInvoices } from './OverdueInvoices';
import { WeekAgenda } from './WeekAgenda';
import { WeekHeadline } from './WeekHeadline';

const HELP =
  'This week runs from Monday to Sunday, and counts every class that is not cancelled. ' +
  'Once a class has started, confirm that you taught it so that it can be invoiced. ' +
  'Hold a class for quick actions. The arrow above shows what you can expect next month.';

export function HomeScreen(): ReactElement {
  const { navigate } = useNavigate();
  const today = useToday();
  const week = periodOf('week', today);
  const nextWeek = { from: addDays(today, 1), to: addDays(today, 7) };
  const schedule = allOf({
    sessions: useSessions({ from: week.from, to: nextWeek.to }),
    studios: useStudios(),
  });
  const hasSessions = useHasSessions();
  const isPainted = useAfterFirstPaint();
  // Loaded apart, so that the week shows even when these cannot be had.
  const outstanding = useOutstanding();
  const overdue = useInvoices({ status: 'overdue' });
  const reminders = allOf({ outstanding, overdue });
  const retry = (): Promise<unknown> => Promise.all([schedule.retry(), reminders.retry()]);
  const listed = { from: week.from, to: today === week.to ? nextWeek.from : week.to };

  function contentOf(sessions: Session[], studios: Studio[]): ReactElement {
    const isNew = hasSessions === false && sessions.length === 0 && !overdue.data?.length;
    return (
      <>
        <WeekHeadline sessions={sessions} />
        {reminders.problem !== null && (schedule.problem === null || !reminders.data) && (
          <Notice
            message="Overdue invoices and classes to confirm could not be checked."
            action={{ label: 'Retry', onPress: () => void retry() }}
          />
        )}
        <ConfirmNotice outstanding={outstanding.data ?? []} />
        {isNew ? (
          <>
            <FirstSteps hasStudio={studios.length > 0} />
            <NextEvent />
          </>
        ) : (
          <>
            <Glance sessions={sessions} nextWeek={nextWeek} />
            {isPainted && <EndingNotice />}
            <WeekAgenda sessions={startingIn(sessions, listed, deviceZone())} studios={studios}>
              <OverdueInvoices invoices={overdue.data ?? []} studios={studios} />
              {isPainted && <NextEvent />}
            </WeekAgenda>
          </>
        )}
      </>
    );
  }

  return (
    <Screen
      title="Home"
      help={HELP}
      actions={TO_OUTLOOK}
      onRefresh={retry}
      floating={
        <AddButton label="Add class" onPress={() => navigate('ClassEditor', { day: today })} />
      }
    >
      <AwayBanner />
      <Loaded state={{ ...schedule, retry }}>
        {({ sessions, studios }) => contentOf(sessions, studios)}
      </Loaded>
    </Screen>
  );
}
