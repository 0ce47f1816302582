/*
 * Imports each .ics file of a folder through the API and compares the classes with the folder's
 * expected.json: {"<file>": {from, toExcluded, starts: [instants], allDaySkipped}}, all in UTC.
 */
import { deepStrictEqual } from 'node:assert';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sumBy } from '@classbook/core/collections';
import type { Page } from '@classbook/core/fields';
import type { ImportResult } from '@classbook/core/imports/calendarImport';
import type { Session } from '@classbook/core/sessions/session';
import { addDays } from '@classbook/core/time/days';
import { daySchema, instantSchema } from '@classbook/core/time/schemas';
import { z } from 'zod';
import { openSqlite } from '../server/src/database/connection';
import { migrate } from '../server/src/database/migrate';
import { buildStandIn } from '../server/src/stand-in/standIn';

const expectationSchema = z.object({
  from: daySchema,
  toExcluded: daySchema,
  starts: z.array(instantSchema),
  allDaySkipped: z.int(),
});

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Usage: tsx scripts/checkCalendars.ts <folder>');
const expectations = z
  .record(z.string(), expectationSchema)
  .parse(JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8')));

const db = openSqlite(':memory:');
await migrate(db);
const { app } = await buildStandIn(db);

async function call<Reply>(token: string, url: string, payload?: object): Promise<Reply> {
  const type = Buffer.isBuffer(payload) && { 'content-type': 'text/calendar' };
  const headers = { authorization: `Bearer ${token}`, ...type };
  const reply = await app.inject({ method: payload ? 'POST' : 'GET', url, payload, headers });
  if (reply.statusCode >= 400) throw new Error(`${url}: ${reply.body}`);
  return reply.json();
}

async function check(path: string, name: string, email: string): Promise<void> {
  const expected = expectations[name];
  if (!expected) throw new Error('expected.json has no entry for it.');
  const account = { email, password: 'calendar check', timeZone: 'UTC' };
  const { token } = await call<{ token: string }>('', '/auth/sign-up', account);
  const studio = await call<{ id: string }>(token, '/studios', { name: 'A', defaultRate: '30' });
  const dates = `from=${expected.from}&to=${addDays(expected.toExcluded, -1)}`;
  const importFile = (): Promise<ImportResult> =>
    call(token, `/calendar/import?studioId=${studio.id}&${dates}`, readFileSync(path));

  const allDay = (await importFile()).reasons.filter(({ code }) => code === 'allDay');
  const { items } = await call<Page<Session>>(token, '/sessions');
  deepStrictEqual(
    {
      starts: items.map(({ start }) => start),
      allDaySkipped: sumBy(allDay, ({ count }) => count),
      addedAgain: (await importFile()).added,
    },
    { starts: expected.starts.sort(), allDaySkipped: expected.allDaySkipped, addedAgain: 0 },
  );
}

const files = readdirSync(folder).filter((name) => name.endsWith('.ics'));
for (const [index, name] of [...new Set([...files, ...Object.keys(expectations)])].entries()) {
  try {
    await check(join(folder, name), name, `check-${index}@example.test`);
    console.log(`ok    ${name}`);
  } catch (error) {
    console.error(`FAIL  ${name}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
await app.close();
await db.destroy();
