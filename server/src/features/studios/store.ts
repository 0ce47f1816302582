import { sumBy } from '@classbook/core/collections';
import { toAmount } from '@classbook/core/money/amount';
import { missing } from '@classbook/core/refusal';
import type { PayRule } from '@classbook/core/studios/payRule';
import { byName } from '@classbook/core/studios/byName';
import type { Studio } from '@classbook/core/studios/studio';
import type { StudioTotals } from '@classbook/core/studios/totals';
import { amountOrNull, hundredthsOrNull } from '../../database/columns';
import type { Scope } from '../../database/scope';
import type { Tables } from '../../database/tables';

function toStudio({ instructorId, ...row }: Tables['studios']): Studio {
  return {
    ...row,
    defaultRate: amountOrNull(row.defaultRate),
    payRules: JSON.parse(row.payRules) as PayRule[],
    archived: row.archived === 1,
  };
}

export async function listStudios({ db, instructorId }: Scope): Promise<Studio[]> {
  const query = db.selectFrom('studios').selectAll().where('instructorId', '=', instructorId);
  return (await query.execute()).map(toStudio).sort(byName);
}

export async function getStudio({ db, instructorId }: Scope, id: string): Promise<Studio> {
  const row = await db
    .selectFrom('studios')
    .selectAll()
    .where('instructorId', '=', instructorId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => missing('studio'));
  return toStudio(row);
}

export async function saveStudio({ db, instructorId }: Scope, studio: Studio): Promise<void> {
  const { id, ...fields } = studio;
  const columns = {
    ...fields,
    defaultRate: hundredthsOrNull(studio.defaultRate),
    payRules: JSON.stringify(studio.payRules),
    archived: Number(studio.archived),
  };
  await db
    .insertInto('studios')
    .values({ instructorId, id, ...columns })
    .onConflict((clash) => clash.columns(['instructorId', 'id']).doUpdateSet(columns))
    .execute();
}

export async function totalsAt({ db, instructorId }: Scope, { id }: Studio): Promise<StudioTotals> {
  const byType = await db
    .selectFrom('sessions')
    .select(({ fn }) => [
      'type',
      fn.countAll().as('count'),
      fn.sum('rate').as('rates'),
      fn.sum('bookedAmount').as('booked'),
      fn.min('start').as('first'),
    ])
    .where('instructorId', '=', instructorId)
    .where('studioId', '=', id)
    .where('status', '=', 'taught')
    .groupBy('type')
    .orderBy('first')
    .execute();
  const tally = (rows: typeof byType): StudioTotals['taught'] => ({
    count: sumBy(rows, ({ count }) => Number(count)),
    total: toAmount(sumBy(rows, ({ rates, booked }) => Number(rates) + Number(booked))),
  });
  return {
    taught: tally(byType),
    covers: tally(byType.filter(({ type }) => type === 'cover')),
    firstTaughtAt: byType[0]?.first ?? null,
  };
}
