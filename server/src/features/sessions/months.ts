import { randomBytes } from 'node:crypto';
import { monthOf, spanOfMonth, type Month } from '@classbook/core/edits/months';
import type { Instant } from '@classbook/core/time/days';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Scope } from '../../database/scope';
import type { Tables } from '../../database/tables';

export type MonthRow = Omit<Tables['sessionMonths'], 'instructorId'>;

const MONTH = sql<Month>`substr(s.start, 1, 7)`;

export const IS_BILLABLE = sql<SqlBool>`(
  (s.status = 'taught' or s.status = 'cancelled' and s."cancellationFee" is not null)
  and s."paidDirectlyOn" is null and s."bookedAmount" is null and s."invoicedAmount" is null
)`;

/** Spares a search for classes to confirm or invoice from reading the years that are settled. */
export function isInOpenMonth({ instructorId }: Scope): RawBuilder<SqlBool> {
  const open = sql`from "sessionMonths" where "instructorId" = ${instructorId} and "isOpen" = 1`;
  return sql`s.start >= (select min(month) ${open}) and ${MONTH} in (select month ${open})`;
}

/** The months that hold a class, in order. */
export function listMonths({ db, instructorId }: Scope): Promise<MonthRow[]> {
  return db
    .selectFrom('sessionMonths')
    .select(['month', 'tag', 'isOpen'])
    .where('instructorId', '=', instructorId)
    .orderBy('month')
    .execute();
}

/** Must follow, under the same lock, any write to the classes at these times. */
export async function noteMonthsChanged(
  { db, instructorId }: Scope,
  starts: readonly Instant[],
): Promise<void> {
  const months = [...new Set(starts.map(monthOf))].sort();
  const [first, last] = [months[0], months.at(-1)];
  if (!first || !last) return;
  // Random, since a count would repeat itself after a backup is restored.
  const stamp = randomBytes(9).toString('base64url');
  await db
    .deleteFrom('sessionMonths')
    .where('instructorId', '=', instructorId)
    .where('month', 'in', months)
    .execute();
  await sql`
    insert into "sessionMonths" ("instructorId", month, tag, "isOpen")
    select s."instructorId", ${MONTH}, ${MONTH} || ${stamp},
      max(case when s.status = 'scheduled' or ${IS_BILLABLE} then 1 else 0 end)
    from sessions s
    where s."instructorId" = ${instructorId}
      and s.start >= ${spanOfMonth(first).start} and s.start < ${spanOfMonth(last).end}
      and ${MONTH} in (${sql.join(months)})
    group by 1, 2`.execute(db);
}
