import {
  reminderTargetSchema,
  type Reminder,
  type ReminderTarget,
} from '@classbook/core/reminders/reminders';
import * as Notifications from 'expo-notifications';

const CHANNEL = 'reminders';

/** What to say of reminders on this kind of device, beyond the obvious. */
export const NOTIFIER_LIMIT: string | undefined = undefined;

export async function mayNotify(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

export async function askToNotify(): Promise<boolean> {
  // Android 13 asks only once a channel exists. On iOS this does nothing.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function replacePending(reminders: readonly Reminder[]): Promise<void> {
  // Named by all that it says, so that a reminder which has not changed is left alone.
  const wanted = new Map(reminders.map((reminder) => [JSON.stringify(reminder), reminder]));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!wanted.delete(identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const [identifier, { at, title, body, target }] of wanted) {
    // iOS refuses a time that has passed.
    if (Date.parse(at) <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, data: target, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(at),
        channelId: CHANNEL,
      },
    });
  }
}

let lastChange: Promise<unknown> = Promise.resolve();

/** Makes these the pending reminders. Calls take turns. */
export function setReminders(reminders: readonly Reminder[]): Promise<void> {
  const change = lastChange.then(() => replacePending(reminders));
  lastChange = change.catch(() => undefined);
  return change;
}

/** Hears of each reminder that is tapped, also one that started the app. Returns how to stop. */
export function onReminderTapped(open: (target: ReminderTarget) => void): () => void {
  function follow(response: Notifications.NotificationResponse | null): void {
    const target = reminderTargetSchema.safeParse(response?.notification.request.content.data).data;
    if (!target) return;
    Notifications.clearLastNotificationResponse();
    open(target);
  }
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  follow(Notifications.getLastNotificationResponse());
  const taps = Notifications.addNotificationResponseReceivedListener(follow);
  return () => taps.remove();
}
