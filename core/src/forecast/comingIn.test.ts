import { expect, it } from 'vitest';
import { aSession, at, LONDON, nextId, STUDIO } from '../testing/samples';
import { comingIn } from './comingIn';

const anInvoice = (fields) => ({
  id: nextId(),
  studioId: STUDIO.id,
  payerName: STUDIO.name,
  status: 'sent',
  overdue: false,
  issueDate: '2027-01-01',
  dueDate: '2027-01-15',
  paidOn: null,
  balance: '55.00',
  ...fields,
});
const paidOn = (day) =>
  anInvoice({ status: 'paid', balance: '0.00', issueDate: '2026-11-01', paidOn: day });
const arrivals = (fields) =>
  comingIn({
    invoices: [],
    sessions: [],
    studios: [STUDIO],
    now: at('2027-01-06 12:00'),
    zone: LONDON,
    ...fields,
  });
const datesOf = (fields) => arrivals(fields).expected.map(({ day, amount }) => [day, amount]);

it.each([
  ['a payer with no record', [], '2027-01-15'],
  ['one that pays six days late', [paidOn('2026-11-21')], '2027-01-21'],
  ['one that pays a week early', [paidOn('2026-11-08')], '2027-01-08'],
  ['one that would usually have paid by now', [paidOn('2026-11-02')], '2027-01-15'],
])('dates the balance of an invoice to %s', (_, history, day) => {
  expect(datesOf({ invoices: [...history, anInvoice({})] })).toEqual([[day, 5500]]);
});

it('keeps overdue money apart, and leaves out void invoices', () => {
  const late = anInvoice({ overdue: true, dueDate: '2027-01-05' });
  const invoices = [late, anInvoice({ status: 'void' })];
  expect(arrivals({ invoices })).toEqual({ overdue: [late], expected: [] });
});

it('invoices work at its month’s end, or today, on the studio’s terms, and counts none twice', () => {
  const taught = (when, fields = {}) => ({ ...aSession(when), status: 'taught', ...fields });
  const sessions = [
    taught('2026-12-07'),
    taught('2026-12-14', { status: 'cancelled', cancellationFee: '20.00' }),
    taught('2026-12-15', { status: 'cancelled' }),
    taught('2026-12-16', { invoiceId: nextId() }),
    taught('2026-12-17', { paidDirectlyOn: '2026-12-17' }),
    { ...aSession('2027-01-20'), bookedAmount: '60.00' },
    aSession('2027-01-25'),
  ];
  expect(datesOf({ sessions, studios: [{ ...STUDIO, paymentTermsDays: 30 }] })).toEqual([
    ['2027-02-05', 5000],
    ['2027-03-02', 3000],
  ]);
});
