import { expect, test } from 'vitest';
import { openSqlite } from '../../database/connection';
import { migrate } from '../../database/migrate';
import { buildStandIn } from '../standIn';
import { callerOf } from './caller';
import { fillWithSample } from './fill';
import { inventSchedule } from './schedule';

const now = '2027-01-06T12:00:00.000Z';

test('a seed always gives the same 25 classes a week, none of them clashing', () => {
  const { studios, sessions } = inventSchedule({ seed: 1, weeks: 110, now });
  expect(studios).toHaveLength(5);
  expect(sessions).toHaveLength(110 * 25);
  expect(sessions.filter(({ start }, index) => start < sessions[index - 1]?.end)).toEqual([]);
  expect(inventSchedule({ seed: 1, weeks: 110, now }).sessions).toEqual(sessions);
  expect(inventSchedule({ seed: 2, weeks: 110, now }).sessions).not.toEqual(sessions);
});

test.each(['2027-03-01T00:30:00.000Z', '2027-07-31T20:00:00.000Z'])(
  'the sample has an invoice in every state on %s',
  async (now) => {
    const db = openSqlite(':memory:');
    await migrate(db);
    const { app } = await buildStandIn(db);
    const call = callerOf(app, (await fillWithSample(app, { seed: 1, weeks: 24, now })).token);
    await call('PUT', '/stand-in/clock', { now });
    const { items } = await call('GET', '/invoices?limit=1000');
    const states = new Set(items.map(({ status, overdue }) => (overdue ? 'overdue' : status)));
    expect(states).toEqual(new Set(['draft', 'sent', 'partPaid', 'paid', 'void', 'overdue']));
    await app.close();
    await db.destroy();
  },
);
