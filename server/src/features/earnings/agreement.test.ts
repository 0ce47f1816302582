import { earningsOf } from '@classbook/core/earnings/earnings';
import { datedIn, extrasAfter, receiptsAfter, sumOf } from '@classbook/core/earnings/ledger';
import { otherIncomeOf } from '@classbook/core/earnings/otherIncome';
import { toReport } from '@classbook/core/earnings/report';
import { startingIn } from '@classbook/core/earnings/trend';
import { applyChanges, remove, update } from '@classbook/core/edits/change';
import { toAmount, toHundredths } from '@classbook/core/money/amount';
import { isBillable } from '@classbook/core/sessions/standing';
import { LONDON, ZONES } from '@classbook/core/testing/samples';
import { addMinutes } from '@classbook/core/time/days';
import { periodOf } from '@classbook/core/time/periods';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { at } from '../../testing/client';
import { NOW, startServer } from '../../testing/server';

const server = await startServer();
const ALL = 'from=2026-01-01&to=2027-12-31';
const RANGES = [
  periodOf('week', '2027-01-01'),
  periodOf('month', '2027-01-01'),
  periodOf('year', '2026-12-31'),
];

const anyAmount = fc.integer({ min: 1, max: 9999 }).map(toAmount);
const anyClass = fc.record({
  // From the last week of one year into the first of the next, at any minute of the day.
  minutes: fc.nat(12 * 1440),
  type: fc.constantFrom('studio', 'cover', 'private'),
  rate: anyAmount,
  outcome: fc.constantFrom('scheduled', 'taught', 'taught', 'cancelled', 'fee', 'cash'),
  queued: fc.constantFrom('none', 'none', 'reprice', 'delete', 'cancel'),
});

async function addClass(ann, studioId, { minutes, type, rate, outcome }) {
  const start = addMinutes(at('2026-12-27 00:00'), minutes);
  const fields = {
    taught: { status: 'taught' },
    cancelled: { status: 'cancelled' },
    fee: { status: 'cancelled', cancellationFee: '12.34' },
    cash: { status: 'taught', paidDirectlyOn: '2027-01-02' },
  }[start < at(NOW) ? outcome : 'scheduled'];
  const input = { type, studioId, rate, title: 'Flow', start, end: addMinutes(start, 45) };
  return (await ann.post('/sessions', { ...input, ...fields })).items[0];
}

it('gives, once queued edits arrive, what the device showed while they waited, in every zone', async () => {
  const anyClasses = fc.array(anyClass, { minLength: 6, maxLength: 12 });
  const property = fc.asyncProperty(anyClasses, anyAmount, async (classes, extra) => {
    const ann = await server.signUp();
    const studio = await ann.addStudio();
    const wishes = new Map();
    for (const one of classes) wishes.set((await addClass(ann, studio.id, one)).id, one.queued);
    const list = async (path) => (await ann.get(`${path}?${ALL}`)).items;

    const sessionIds = (await list('/sessions')).filter(isBillable).map(({ id }) => id);
    if (sessionIds.length > 0) {
      const { id, lines } = await ann.post('/invoices', { studioId: studio.id, sessionIds });
      const travel = { description: 'Travel', amount: extra };
      await ann.patch(`/invoices/${id}`, { lines: [...lines, travel] });
      const { total } = await ann.post(`/invoices/${id}/send`, { via: 'share' });
      const amount = toAmount(Math.ceil(toHundredths(total) / 2));
      await ann.post('/payments', { invoiceId: id, amount });
    }

    const stored = await list('/sessions');
    const changes = stored.flatMap(
      (session) =>
        ({
          none: [],
          reprice: update(session, { rate: extra }),
          delete: [remove(session)],
          cancel: update(session, { status: 'cancelled', paidDirectlyOn: null }),
        })[wishes.get(session.id)],
    );
    const queued = { changes, studios: [studio] };
    const sessions = applyChanges(stored, changes);
    const extras = extrasAfter(await list('/earnings/extras'), queued, LONDON);
    const receipts = receiptsAfter(await list('/earnings/receipts'), queued);
    await ann.post('/edits', { sessions: changes });

    for (const zone of ZONES) {
      for (const range of RANGES) {
        const within = startingIn(sessions, range, zone);
        const query = new URLSearchParams({ ...range, timeZone: zone });
        expect(await ann.get(`/earnings?${query}`)).toEqual(
          toReport(
            earningsOf(within, at(NOW)),
            otherIncomeOf(within, datedIn(extras, range)),
            sumOf(datedIn(receipts, range)),
          ),
        );
      }
    }
  });
  await fc.assert(property, { numRuns: 8, endOnFailure: true });
});
