import { periodOf } from '@classbook/core/time/periods';
import type { ReactElement } from 'react';
import { AddButton } from '../../components/common/AddButton';
import { Loaded } from '../../components/common/Loaded';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useInvoices } from '../../data/invoices';
import { useOutstanding, useSessions } from '../../data/sessions';
import { useStudios } from '../../data/studios';
import { useToday } from '../../device/clock';
import { allOf } from '../../loadable';
import { useNavigate } from '../../navigation/routes';
import { ConfirmNotice } from './ConfirmNotice';
import { OverdueInvoices } from './OverdueInvoices';
import { WeekAgenda } from './WeekAgenda';
import { WeekHeadline } from './WeekHeadline';

const HELP =
  'This week runs from Monday to Sunday, and counts every class that is not cancelled. ' +
  'Once a class has started, confirm that you taught it so that it can be invoiced.';

export function HomeScreen(): ReactElement {
  const { navigate } = useNavigate();
  const today = useToday();
  const week = periodOf('week', today);
  const schedule = allOf({ sessions: useSessions(week), studios: useStudios() });
  // Loaded apart, so that the week shows even when these cannot be had.
  const outstanding = useOutstanding();
  const overdue = useInvoices({ status: 'overdue' });
  const reminders = allOf({ outstanding, overdue });
  const retry = (): Promise<unknown> => Promise.all([schedule.retry(), reminders.retry()]);

  return (
    <Screen
      title="Home"
      help={HELP}
      onRefresh={retry}
      floating={
        <AddButton label="Add class" onPress={() => navigate('ClassEditor', { day: today })} />
      }
    >
      <Loaded state={{ ...schedule, retry }}>
        {({ sessions, studios }) => (
          <>
            <WeekHeadline week={week} sessions={sessions} />
            {reminders.problem !== null && (schedule.problem === null || !reminders.data) && (
              <Notice
                message="Overdue invoices and classes to confirm could not be checked."
                action={{ label: 'Retry', onPress: () => void retry() }}
              />
            )}
            <ConfirmNotice outstanding={outstanding.data ?? []} />
            <OverdueInvoices invoices={overdue.data ?? []} studios={studios} />
            <WeekAgenda sessions={sessions} studios={studios} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
