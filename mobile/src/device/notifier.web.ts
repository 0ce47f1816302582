import type { Reminder, ReminderTarget } from '@classbook/core/reminders/reminders';

export const NOTIFIER_LIMIT: string | undefined =
  'A browser shows reminders only on a computer, while Classbook is open. The phone app shows them at any time.';

const CHECK_MS = 5000;
let pending: readonly Reminder[] = [];
let open: ((target: ReminderTarget) => void) | null = null;
let timer: ReturnType<typeof setInterval> | undefined;

export async function mayNotify(): Promise<boolean> {
  return 'Notification' in window && Notification.permission === 'granted';
}

export async function askToNotify(): Promise<boolean> {
  return 'Notification' in window && (await Notification.requestPermission()) === 'granted';
}

function showDue(): void {
  const now = new Date().toISOString();
  const due = pending.filter(({ at }) => at <= now);
  pending = pending.filter(({ at }) => at > now);
  for (const { at, title, body, target } of due) {
    // The tag keeps two tabs from showing it twice.
    new Notification(title, { body, tag: at + title }).onclick = () => {
      window.focus();
      open?.(target);
    };
  }
}

export async function setReminders(reminders: readonly Reminder[]): Promise<void> {
  showDue();
  pending = reminders;
  clearInterval(timer);
  if (pending.length > 0) timer = setInterval(showDue, CHECK_MS);
}

export function onReminderTapped(listener: (target: ReminderTarget) => void): () => void {
  open = listener;
  return () => (open = null);
}
