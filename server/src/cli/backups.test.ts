import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { embeddedFile, openDatabase } from '../database/open';
import { fillWithSample } from '../stand-in/sample/fill';
import { buildStandIn } from '../stand-in/standIn';
import { allRows, emptyDatabase } from '../testing/database';
import { backUp, moveToPostgres, restore } from './backups';

async function anotherDatabase() {
  const { settings, drop } = await emptyDatabase();
  onTestFinished(drop);
  return settings;
}

async function rowsAt(location) {
  const db = await openDatabase(location);
  return allRows(db).finally(() => db.destroy());
}

// Left open throughout, as by a running server.
const live = await emptyDatabase();
const db = await openDatabase(live.settings);
const { app } = await buildStandIn(db);
await fillWithSample(app, { seed: 3, weeks: 30, now: '2027-01-06T12:00:00.000Z' });
await app.close();
const original = await allRows(db);
const backup = join(live.settings.DATA_DIR, 'monday.backup');
await backUp(live.settings, backup);
afterAll(() => db.destroy().then(live.drop));

it('restores a backup equal to the original, and leaves the backup as it was', async () => {
  const [target, before] = [await anotherDatabase(), readFileSync(backup)];
  await restore(target, backup);
  expect(original.sessions).toHaveLength(750);
  expect(await rowsAt(target)).toEqual(original);
  expect(readFileSync(backup).equals(before)).toBe(true);
});

it('keeps a backup from other users, and never writes over one', async () => {
  expect(statSync(backup).mode & 0o077).toBe(0);
  await expect(backUp(live.settings, backup)).rejects.toThrow('already exists');
});

it('restores neither over accounts, nor from a file that is no backup', async () => {
  await expect(restore(live.settings, backup)).rejects.toThrow('already has accounts');
  expect(await allRows(db)).toEqual(original);
  const target = await anotherDatabase();
  const empty = join(target.DATA_DIR, 'empty');
  writeFileSync(empty, '');
  await expect(restore(target, empty)).rejects.toThrow('not a Classbook database');
});

it.runIf(process.env.TEST_DATABASE_URL)(
  'moves to PostgreSQL once the server has stopped',
  async () => {
    const location = await anotherDatabase();
    const embedded = { DATA_DIR: location.DATA_DIR };
    await restore(embedded, backup);
    const running = await openDatabase(embedded);
    await expect(moveToPostgres(location)).rejects.toMatchObject({ code: 'SQLITE_BUSY' });
    await running.destroy();
    await moveToPostgres(location);
    expect(await rowsAt(location)).toEqual(original);
  },
);

it('refuses a database from a newer release, untouched', async () => {
  const { DATA_DIR } = await anotherDatabase();
  const newer = await openDatabase({ DATA_DIR });
  await sql`insert into kysely_migration values ('9999-later', '2099')`.execute(newer);
  await newer.destroy();
  const before = readFileSync(embeddedFile({ DATA_DIR }));
  await expect(openDatabase({ DATA_DIR })).rejects.toThrow('newer release');
  expect(readFileSync(embeddedFile({ DATA_DIR })).equals(before)).toBe(true);
});
