import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { openSqlite } from './connection';
import { migrate } from './migrate';

it('gives a reused statement the columns that its table has now', async () => {
  const db = openSqlite(':memory:');
  const read = async () => (await sql`select * from pets`.execute(db)).rows;
  await sql`create table pets (name text)`.execute(db);
  await sql`insert into pets values ('Rex')`.execute(db);
  expect(await read()).toEqual([{ name: 'Rex' }]);
  await sql`alter table pets add column legs integer default 4`.execute(db);
  expect(await read()).toEqual([{ name: 'Rex', legs: 4 }]);
  await db.destroy();
});

it('looks many classes up by id, instead of walking all of an instructor’s', async () => {
  const db = openSqlite(':memory:');
  await migrate(db);
  const ids = sql.join(Array.from({ length: 100 }, (_, index) => String(index)));
  const { rows } = await sql`explain query plan
    select start from sessions where "instructorId" = 'a' and id in (${ids})`.execute(db);
  expect(rows[0].detail).toContain('(instructorId=? AND id=?)');
  await db.destroy();
});
