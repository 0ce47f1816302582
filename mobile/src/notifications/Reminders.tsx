import { indexById } from '@classbook/core/collections';
import { planReminders, type ReminderChoices } from '@classbook/core/reminders/reminders';
import { addDays } from '@classbook/core/time/days';
import { useEffect, type ReactNode } from 'react';
import { useAccount } from '../data/account';
import { isSignedIn } from '../data/auth';
import { useInvoices } from '../data/invoices';
import { useOutstanding, useSessions } from '../data/sessions';
import { useStudios } from '../data/studios';
import { deviceZone, useNow, useToday } from '../device/clock';
import { mayNotify, onReminderTapped, setReminders } from '../device/notifier';
import { usePreferences } from '../device/preferences';
import { useNavigate } from '../navigation/routes';
import { registerThisDevice } from './pushService';
import { wantsAny, withoutReminders } from './choices';

const DAYS_AHEAD = 60;

function KeptInStep({ choices }: { choices: ReminderChoices }): null {
  const { currency } = useAccount();
  const navigation = useNavigate();
  const [now, today] = [useNow(), useToday()];
  const ahead = useSessions({ from: today, to: addDays(today, DAYS_AHEAD) }).data;
  const outstanding = useOutstanding().data;
  const studios = useStudios().data;
  const invoices = useInvoices().data;

  useEffect(() => {
    // Until everything is known, those already pending stay.
    if (!ahead || !outstanding || !studios || !invoices) return;
    const sessions = [...indexById([...outstanding, ...ahead]).values()];
    const diary = { sessions, studios, invoices, currency, now, zone: deviceZone() };
    void mayNotify().then((isAllowed) =>
      isAllowed ? setReminders(planReminders(choices, diary)) : withoutReminders(),
    );
  }, [choices, ahead, outstanding, studios, invoices, currency, now]);

  useEffect(() => {
    // Reminders do not depend on it, and the next start tries again.
    registerThisDevice().catch(() => undefined);
    return () => {
      // Android also unmounts the app when it is closed, which is when reminders matter most.
      const areWanted = isSignedIn() && wantsAny(usePreferences.getState().reminders);
      if (!areWanted) void setReminders([]);
    };
  }, []);

  useEffect(
    () =>
      onReminderTapped((target) => {
        if (target.about === 'confirming') navigation.navigate('Confirm');
        else
          navigation.navigate(target.about === 'class' ? 'ClassDetail' : 'InvoiceDetail', {
            id: target.id,
          });
      }),
    [navigation],
  );
  return null;
}

/** Keeps the device's reminders in step with her classes and invoices. Draws nothing. */
export function Reminders(): ReactNode {
  const choices = usePreferences(({ reminders }) => reminders);
  return wantsAny(choices) && <KeptInStep choices={choices} />;
}
