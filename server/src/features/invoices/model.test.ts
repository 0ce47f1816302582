import { sumBy } from '@classbook/core/collections';
import { totalOf } from '@classbook/core/invoices/lines';
import { receivedIn } from '@classbook/core/invoices/settling';
import { toHundredths } from '@classbook/core/money/amount';
import { unpackSessions } from '@classbook/core/edits/months';
import { isBillable } from '@classbook/core/sessions/standing';
import { expect, it } from 'vitest';
import { diceFrom } from '../../stand-in/sample/dice';
import { NOW, startServer } from '../../testing/server';
import { at } from '../../testing/client';
import { findSessions } from '../sessions/store';
import { getAllInvoices } from './reading';
import { emptyModel, statusOf, stepsFor } from './testing/model';

const SEEDS = Number(process.env.MODEL_SEEDS ?? 2);
const STEPS = 120;

const server = await startServer();
const sumOf = (records, field) => sumBy(records, (record) => toHundredths(record[field] ?? '0'));

async function expectBooksToMatch(model, scope) {
  const invoices = await getAllInvoices(scope);
  const sessions = await findSessions(scope, {});
  expect(
    invoices.map(({ status, total, amountPaid, credit }) => [
      status,
      toHundredths(total),
      toHundredths(amountPaid) + toHundredths(credit),
    ]),
  ).toEqual(
    model.invoices.map((invoice) => [
      statusOf(invoice),
      sumBy(invoice.lines, ({ amount }) => amount),
      invoice.held,
    ]),
  );
  for (const { lines, total, amountPaid } of invoices) {
    expect(totalOf(lines)).toBe(toHundredths(total));
    expect(toHundredths(amountPaid)).toBeLessThanOrEqual(toHundredths(total));
  }
  expect(new Set(invoices.map(({ number }) => number)).size).toBe(invoices.length);

  const held = invoices
    .filter(({ status }) => status !== 'void')
    .flatMap(({ id, lines }) =>
      lines.filter(({ sessionId }) => sessionId).map((line) => [line.sessionId, [id, line.amount]]),
    );
  const holders = new Map(held);
  expect(holders.size).toBe(held.length);
  expect(sessions.map((session) => [session.invoiceId, session.invoicedAmount])).toEqual(
    sessions.map(({ id }) => holders.get(id) ?? [null, null]),
  );

  expect(
    sumBy(
      invoices.flatMap(({ payments }) => payments),
      receivedIn,
    ),
  ).toBe(model.received);
  expect(sumOf(invoices, 'amountPaid') + sumOf(invoices, 'credit')).toBe(model.received);
}

/** A device that is sent only the months whose tags have changed must still hold every class. */
async function expectDeviceToKeepUp(instructor, device) {
  const tags = Object.fromEntries([...device].map(([month, { tag }]) => [month, tag]));
  const reply = await instructor.post('/sync', { edits: [], since: null, from: '2000-01', tags });
  for (const copy of reply.copies) device.set(copy.month, copy);
  const held = reply.outline.months
    .flatMap((month) => unpackSessions(device.get(month).packed))
    .map((session) => ({ ...session, instructorId: instructor.id }));
  expect(held).toEqual((await instructor.get('/sessions')).items);
  expect((await instructor.get('/invoices/billable')).items).toEqual(held.filter(isBillable));
}

it.each(Array.from({ length: SEEDS }, (_, index) => index + 1))(
  'keeps the books through random steps from seed %i',
  async (seed) => {
    const ann = await server.signUp();
    const studioIds = [(await ann.addStudio()).id, (await ann.addStudio({ name: 'B' })).id];
    const { between } = diceFrom(seed);
    const [model, dice] = [emptyModel(), (sides) => between(0, sides - 1)];
    const steps = stepsFor(model, studioIds, dice);
    const names = [...Object.keys(steps), 'teach', 'draft', 'send', 'pay', 'pay'];
    const done = new Set();
    const device = new Map();
    for (let count = 0; count < STEPS; count++) {
      const name = names[dice(names.length)];
      const step = steps[name]();
      if (!step) continue;
      const { status, body } = await ann.send(...step.request);
      const outcome = status < 300 ? 'done' : status < 500 ? 'refused' : 'broken';
      expect(outcome, `step ${count}, ${name}: ${body.message}`).toBe(
        step.succeeds ? 'done' : 'refused',
      );
      if (step.succeeds) {
        step.record(body);
        done.add(name);
      }
      await expectBooksToMatch(model, { db: server.db, instructorId: ann.id, now: at(NOW) });
      await expectDeviceToKeepUp(ann, device);
    }
    expect(done.size).toBeGreaterThanOrEqual(7);
  },
  60_000,
);
