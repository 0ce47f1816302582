import { z } from 'zod';
import { compareText, groupBy } from '../collections';
import type { InvoiceSummary } from '../invoices/invoice';
import { isOpen } from '../invoices/status';
import { formatMoney } from '../money/currency';
import type { Session } from '../sessions/session';
import type { Studio } from '../studios/studio';
import { addDays, addMinutes, daysBetween, type Instant } from '../time/days';
import { formatDayMonth } from '../time/format';
import { dayOf, instantAt } from '../time/zones';
import { countClasses } from '../words';

/** iOS keeps no more than this many pending. */
export const MAX_REMINDERS = 64;
const MAX_FOR_INVOICES = 16;
const MORNING = 9 * 60;
const EVENING = 20 * 60;

export const LEAD_MINUTES = [15, 30, 60] as const;

export const reminderChoicesSchema = z.object({
  beforeClass: z.boolean(),
  leadMinutes: z.literal(LEAD_MINUTES),
  toConfirm: z.boolean(),
  overdue: z.boolean(),
});
export type ReminderChoices = z.infer<typeof reminderChoicesSchema>;

export const reminderTargetSchema = z.union([
  z.object({ about: z.enum(['class', 'invoice']), id: z.string() }),
  z.object({ about: z.literal('confirming') }),
]);
export type ReminderTarget = z.infer<typeof reminderTargetSchema>;

export interface Reminder {
  at: Instant;
  title: string;
  body: string;
  target: ReminderTarget;
}

export interface Diary {
  sessions: readonly Session[];
  studios: readonly Studio[];
  invoices: readonly InvoiceSummary[];
  currency: string;
  now: Instant;
  zone: string;
}

function beforeClasses(ahead: Session[], { studios }: Diary, leadMinutes: number): Reminder[] {
  return ahead.map(({ id, title, start, studioId, clientName }) => {
    const place = studios.find((studio) => studio.id === studioId)?.name ?? clientName;
    return {
      at: addMinutes(start, -leadMinutes),
      title,
      body: `In ${leadMinutes} minutes${place ? ` · ${place}` : ''}`,
      target: { about: 'class', id },
    };
  });
}

/** One each evening with classes to confirm, once the last has ended. Older ones count as today's. */
function toConfirm(scheduled: Session[], { now, zone }: Diary): Reminder[] {
  const byDay = groupBy(scheduled, ({ start }) => dayOf(start < now ? now : start, zone));
  return [...byDay].map(([day, sessions]) => ({
    at: sessions.reduce((at, { end }) => (end > at ? end : at), instantAt(day, EVENING, zone)),
    title: `${countClasses(sessions.length)} to confirm`,
    body: 'Mark what you taught, so that it can be invoiced.',
    target: { about: 'confirming' },
  }));
}

/** On the morning that an invoice falls overdue, and each week after. */
function forOverdue({ invoices, currency, now, zone }: Diary): Reminder[] {
  return invoices
    .filter(({ status }) => isOpen(status))
    .map(({ id, number, payerName, balance, dueDate }) => {
      const morningAfter = (weeks: number): Instant =>
        instantAt(addDays(dueDate, 1 + 7 * weeks), MORNING, zone);
      const weeks = Math.max(0, Math.floor((daysBetween(dueDate, dayOf(now, zone)) - 1) / 7));
      return {
        at: morningAfter(morningAfter(weeks) > now ? weeks : weeks + 1),
        title: `${number} is overdue`,
        body: `${payerName} owes ${formatMoney(balance, currency)}, due on ${formatDayMonth(dueDate)}.`,
        target: { about: 'invoice', id },
      };
    });
}

function soonest(reminders: Reminder[], now: Instant, count: number): Reminder[] {
  return reminders
    .filter(({ at }) => at > now)
    .sort((a, b) => compareText(a.at, b.at))
    .slice(0, count);
}

/** Every reminder that should be pending. A full timetable cannot crowd out those for invoices. */
export function planReminders(choices: ReminderChoices, diary: Diary): Reminder[] {
  const scheduled = diary.sessions.filter(({ status }) => status === 'scheduled');
  const forInvoices = soonest(
    choices.overdue ? forOverdue(diary) : [],
    diary.now,
    MAX_FOR_INVOICES,
  );
  const forClasses = [
    ...(choices.beforeClass ? beforeClasses(scheduled, diary, choices.leadMinutes) : []),
    ...(choices.toConfirm ? toConfirm(scheduled, diary) : []),
  ];
  return [...forInvoices, ...soonest(forClasses, diary.now, MAX_REMINDERS - forInvoices.length)];
}
