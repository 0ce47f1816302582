import { expect, it } from 'vitest';
import { aSession, aStudio } from '../testing/samples';
import { gatherUnbilled } from './ready';
import { standingsOf, unpaidOf } from './standings';

const anInvoice = (studioId, number, status, balance, fields = {}) => ({
  studioId,
  payerKey: studioId,
  payerName: studioId,
  number,
  status,
  balance,
  credit: '0.00',
  issueDate: '2027-03-01',
  ...fields,
});
const invoices = [
  anInvoice('Barre', 'INV-4', 'draft', '99.00'),
  anInvoice('Barre', 'INV-3', 'sent', '30.00'),
  anInvoice('Settled', 'INV-2', 'paid', '0.00'),
  anInvoice('Barre', 'INV-1', 'partPaid', '12.50', { issueDate: '2027-01-01', overdue: true }),
];

it('lists those with something to invoice or to pay, and counts no draft as owed', () => {
  const studios = ['Aerial', 'Barre', 'Settled'].map((name) => aStudio({ id: name, name }));
  const taught = {
    ...aSession('2027-03-10 09:00'),
    status: 'taught',
    studioId: 'Aerial',
    rate: '45.00',
  };
  expect(standingsOf(invoices, gatherUnbilled(studios, [taught], []))).toMatchObject([
    { payerName: 'Aerial', ready: 4500, classCount: 1, owed: 0 },
    { payerName: 'Barre', ready: 0, owed: 4250, overdue: 1250 },
  ]);
});

it('gives one payer’s unpaid invoices, oldest first', () => {
  expect(unpaidOf(invoices, 'Barre').map(({ number }) => number)).toEqual(['INV-1', 'INV-3']);
});
