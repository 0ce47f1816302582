import { expect, it } from 'vitest';
import { aSession, at, LONDON, sessionsFrom, STUDIO } from '../testing/samples';
import { MAX_REMINDERS, planReminders } from './reminders';

const NONE = { beforeClass: false, leadMinutes: 30, toConfirm: false, overdue: false } as const;
const plan = (choices, diary) =>
  planReminders(
    { ...NONE, ...choices },
    {
      sessions: [],
      studios: [STUDIO],
      invoices: [],
      currency: 'GBP',
      now: at('2027-01-06 12:00'),
      zone: LONDON,
      ...diary,
    },
  );
const invoiceDue = (dueDate, status = 'sent') => ({
  id: dueDate,
  number: 'INV-0001',
  payerName: 'Studio A',
  balance: '55.00',
  dueDate,
  status,
});
const times = (reminders) => reminders.map((reminder) => reminder.at);

it('reminds before each class that is still ahead', () => {
  const next = aSession('2027-01-06 18:00');
  const sessions = [
    aSession('2027-01-06 12:10'),
    aSession('2027-01-06 17:00', { status: 'cancelled' }),
    next,
  ];
  expect(plan({ beforeClass: true, leadMinutes: 15 }, { sessions })).toEqual([
    {
      at: at('2027-01-06 17:45'),
      title: 'Flow',
      body: 'In 15 minutes · Studio A',
      target: { about: 'class', id: next.id },
    },
  ]);
  expect(plan({}, { sessions })).toEqual([]);
});

it('asks once an evening about classes to confirm, after the last of them', () => {
  const sessions = ['2027-01-04 09:00', '2027-01-06 18:00', '2027-01-07 20:15'].map((when) =>
    aSession(when),
  );
  expect(plan({ toConfirm: true }, { sessions })).toMatchObject([
    { at: at('2027-01-06 20:00'), title: '2 classes to confirm' },
    { at: at('2027-01-07 21:15'), title: '1 class to confirm' },
  ]);
});

it('reminds on the morning after the due date, then weekly, until it is paid', () => {
  const invoices = [
    invoiceDue('2027-01-06'),
    invoiceDue('2027-01-05', 'partPaid'),
    invoiceDue('2026-12-01'),
    invoiceDue('2027-01-10', 'paid'),
  ];
  expect(times(plan({ overdue: true }, { invoices }))).toEqual(
    ['2027-01-07 09:00', '2027-01-13 09:00', '2027-01-13 09:00'].map((when) => at(when)),
  );
});

it('keeps within the limit, soonest first, without crowding out invoices', () => {
  const sessions = sessionsFrom('2027-01-07 09:00', { until: '2028-12-01' });
  const reminders = plan(
    { beforeClass: true, overdue: true },
    { sessions, invoices: [invoiceDue('2028-12-31')] },
  );
  expect(reminders).toHaveLength(MAX_REMINDERS);
  expect(reminders.map(({ target }) => target.id)).toEqual([
    '2028-12-31',
    ...sessions.slice(0, 63).map(({ id }) => id),
  ]);
});
