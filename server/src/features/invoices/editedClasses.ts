import { compareText, groupBy, inChunks, indexById } from '@classbook/core/collections';
import { billsAlike, type EditedClass } from '@classbook/core/invoices/classChanges';
import type { InvoiceStatus } from '@classbook/core/invoices/invoice';
import type { BilledFacts } from '@classbook/core/invoices/lines';
import { toAmount, type Hundredths } from '@classbook/core/money/amount';
import type { Session } from '@classbook/core/sessions/session';
import type { Scope } from '../../database/scope';
import { findSessions } from '../sessions/store';
import { LINE_COLUMNS, raiseVersions } from './store';

const IDS_PER_STATEMENT = 1000;

export interface Correction {
  sessionId: string | null;
  number: string;
  studioId: string | null;
  payerName: string;
  amount: Hundredths;
}

/** The difference lines on live invoices. */
export function findCorrections({ db, instructorId }: Scope): Promise<Correction[]> {
  return db
    .selectFrom('invoiceLines as line')
    .innerJoin('invoices as i', (join) =>
      join.onRef('i.instructorId', '=', 'line.instructorId').onRef('i.id', '=', 'line.invoiceId'),
    )
    .select([
      'line.correctsSessionId as sessionId',
      'line.amount',
      'i.number',
      'i.studioId',
      'i.clientName as payerName',
    ])
    .where('line.instructorId', '=', instructorId)
    .where('line.correctsSessionId', '>', '')
    .execute();
}

/** Keeps how each invoiced class stood before an edit changed its billing. Absent is deleted. */
export async function noteClassEdits(
  scope: Scope,
  before: readonly Session[],
  after: ReadonlyMap<string, Session>,
): Promise<void> {
  const edited = before.filter((was) => {
    const now = was.invoiceId && after.get(was.id);
    return was.invoiceId && !(now && billsAlike(was, now));
  });
  await noteBilledAs(scope, edited);
}

/** Keeps how these classes stand on their invoices, from which their differences are worked out. */
export async function noteBilledAs(scope: Scope, sessions: readonly Session[]): Promise<void> {
  const { db, instructorId } = scope;
  const rows = sessions.flatMap((was) =>
    was.invoiceId
      ? { instructorId, sessionId: was.id, invoiceId: was.invoiceId, was: JSON.stringify(was) }
      : [],
  );
  for (const chunk of inChunks(rows, IDS_PER_STATEMENT)) {
    await db
      .insertInto('editedClasses')
      .values(chunk)
      .onConflict((clash) => clash.doNothing())
      .execute();
    await raiseVersions(
      scope,
      chunk.map(({ invoiceId }) => invoiceId),
    );
  }
}

/** From here on, these classes count as invoiced the way they now stand. */
export async function forgetClassEdits(
  { db, instructorId }: Scope,
  sessionIds: readonly string[],
): Promise<void> {
  if (sessionIds.length === 0) return;
  await db
    .deleteFrom('editedClasses')
    .where('instructorId', '=', instructorId)
    .where('sessionId', 'in', sessionIds)
    .execute();
}

/** The edited classes of one invoice, or of all, in the order of their lines. */
export async function findEditedClasses(
  scope: Scope,
  invoiceId?: string,
): Promise<(EditedClass & { status: InvoiceStatus })[]> {
  const edits = await scope.db
    .selectFrom('editedClasses')
    .select(['sessionId', 'was'])
    .where('instructorId', '=', scope.instructorId)
    .$call((query) => (invoiceId ? query.where('invoiceId', '=', invoiceId) : query))
    .execute();
  if (edits.length === 0) return [];
  const earlier = new Map(edits.map(({ sessionId, was }) => [sessionId, was]));
  const corrections = groupBy(await findCorrections(scope), ({ sessionId }) => sessionId);
  const found = [];
  for (const ids of inChunks([...earlier.keys()], IDS_PER_STATEMENT)) {
    const sessions = indexById(await findSessions(scope, { ids }));
    const rows = await scope.db
      .selectFrom('invoiceLines as line')
      .innerJoin('invoices as i', (join) =>
        join.onRef('i.instructorId', '=', 'line.instructorId').onRef('i.id', '=', 'line.invoiceId'),
      )
      .select(LINE_COLUMNS.map((column) => `line.${column}` as const))
      .select(['line.invoiceId', 'i.number', 'i.status', 'i.studioId', 'i.clientName'])
      .where('line.instructorId', '=', scope.instructorId)
      .where('line.heldSessionId', 'in', ids)
      .execute();
    for (const { invoiceId, number, status, studioId, clientName, ...line } of rows) {
      const sessionId = line.sessionId ?? '';
      found.push({
        status,
        invoice: { id: invoiceId, number, studioId, payerName: clientName },
        line: { ...line, amount: toAmount(line.amount) },
        was: JSON.parse(earlier.get(sessionId) ?? '') as BilledFacts,
        now: sessions.get(sessionId) ?? null,
        corrections: corrections.get(sessionId) ?? [],
      });
    }
  }
  return found.sort((a, b) => compareText(a.was.start + a.was.id, b.was.start + b.was.id));
}
