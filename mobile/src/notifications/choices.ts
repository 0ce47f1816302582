import type { ReminderChoices } from '@classbook/core/reminders/reminders';
import { askToNotify } from '../device/notifier';
import { prefer, usePreferences } from '../device/preferences';

export function wantsAny({ beforeClass, toConfirm, overdue }: ReminderChoices): boolean {
  return beforeClass || toConfirm || overdue;
}

export function withoutReminders(): Promise<void> {
  const { leadMinutes } = usePreferences.getState().reminders;
  return prefer({
    reminders: { beforeClass: false, leadMinutes, toConfirm: false, overdue: false },
  });
}

/** Asks for permission when one is turned on. A denial turns them all off, and nothing else. */
export async function chooseReminders(change: Partial<ReminderChoices>): Promise<void> {
  const reminders = { ...usePreferences.getState().reminders, ...change };
  if (!wantsAny(reminders) || (await askToNotify())) return prefer({ reminders });
  await withoutReminders();
  throw new Error('Notifications are off for Classbook. Allow them in this device’s settings.');
}
