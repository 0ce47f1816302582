import { groupBy } from '@classbook/core/collections';
import { idsIn, type Edit } from '@classbook/core/edits/edit';
import {
  monthOf,
  outstandingFrom,
  packSessions,
  spanOfMonth,
  type Month,
} from '@classbook/core/edits/months';
import type {
  EditRefusal,
  MonthCopy,
  Records,
  SyncReply,
  SyncRequest,
} from '@classbook/core/edits/sync';
import { Refusal } from '@classbook/core/refusal';
import type { Session } from '@classbook/core/sessions/session';
import { changeCountOf, inSnapshot, withLock, type Scope } from '../../database/scope';
import { onlyOnce, usedKeys } from '../../http/receipts';
import { listMonths, type MonthRow } from '../sessions/months';
import { findSessions } from '../sessions/store';
import { listStudios } from '../studios/store';
import { listTimeOff } from '../timeOff/store';
import { applyEdit } from './service';

/** A device may come back long after a reply was lost, and these receipts are tiny. */
const RECEIPT_DAYS = 3 * 365;
const CROSSED = ['changed_elsewhere', 'deleted_elsewhere', 'id_taken'];

interface Outcome extends Pick<SyncReply, 'accepted' | 'refusal'> {
  /** How many of the accepted edits were new to the server. */
  applied: number;
  touched: Set<Month>;
}

async function recordsOf(scope: Scope, edit: Edit): Promise<Records> {
  const ids = new Set(idsIn(edit));
  return {
    studios: (await listStudios(scope)).filter(({ id }) => ids.has(id)),
    timeOff: (await listTimeOff(scope)).filter(({ id }) => ids.has(id)),
    sessions: await findSessions(scope, { ids: [...ids] }),
  };
}

async function explain(scope: Scope, edit: Edit, error: unknown): Promise<EditRefusal> {
  if (!(error instanceof Refusal) || error.kind === 'unauthorised') throw error;
  const { code, message } = error;
  return { code, message, ...(CROSSED.includes(code) && { stored: await recordsOf(scope, edit) }) };
}

/** Gives the months that the edit touched, or nothing when it had been applied already. */
async function applyOnce(scope: Scope, id: string, edit: Edit): Promise<Month[] | undefined> {
  // The body is left out, since a later release may write the same edit differently.
  const receipt = { key: id, request: 'sync', days: RECEIPT_DAYS };
  let months: Month[] | undefined;
  await withLock(scope, (locked) =>
    onlyOnce(locked, receipt, async () => void (months = await applyEdit(locked, edit))),
  );
  return months;
}

async function applyInOrder(scope: Scope, edits: SyncRequest['edits']): Promise<Outcome> {
  const outcome: Outcome = { accepted: 0, refusal: null, applied: 0, touched: new Set() };
  // Repeats skip the lock, which would count as a change and send other devices looking for it.
  const repeats = await usedKeys(
    scope,
    edits.map(({ id }) => id),
  );
  for (const { id, edit } of edits) {
    try {
      const months = repeats.includes(id) ? undefined : await applyOnce(scope, id, edit);
      outcome.accepted += 1;
      if (months) outcome.applied += 1;
      months?.forEach((month) => outcome.touched.add(month));
    } catch (error) {
      return { ...outcome, refusal: await explain(scope, edit, error) };
    }
  }
  return outcome;
}

/** Reads each unbroken run of the wanted months with one query. */
async function sessionsIn(scope: Scope, all: Month[], wanted: Set<Month>): Promise<Session[]> {
  const runs: Session[][] = [];
  let first: Month | undefined;
  for (const [index, month] of all.entries()) {
    if (!wanted.has(month)) continue;
    first ??= month;
    if (wanted.has(all[index + 1] ?? '')) continue;
    const span = { start: spanOfMonth(first).start, end: spanOfMonth(month).end };
    runs.push(await findSessions(scope, span));
    first = undefined;
  }
  return runs.flat();
}

function copyOf({ month, tag }: MonthRow, sessions: Session[] = []): MonthCopy {
  return { month, tag, outstandingFrom: outstandingFrom(sessions), packed: packSessions(sessions) };
}

async function readChanges(
  scope: Scope,
  { since, from, tags }: SyncRequest,
  { applied, touched }: Outcome,
): Promise<Omit<SyncReply, 'accepted' | 'refusal'>> {
  const changeCount = await changeCountOf(scope);
  const changedElsewhere = since === null || changeCount !== since + applied;
  const rows = await listMonths(scope);
  const isWanted = changedElsewhere
    ? ({ month, isOpen }: MonthRow) => month >= from || month in tags || isOpen === 1
    : ({ month }: MonthRow) => tags[month] === null;
  const lacking = rows.filter(
    (row) => tags[row.month] !== row.tag && (isWanted(row) || touched.has(row.month)),
  );
  const months = rows.map(({ month }) => month);
  const sessions = await sessionsIn(scope, months, new Set(lacking.map(({ month }) => month)));
  const byMonth = groupBy(sessions, ({ start }) => monthOf(start));
  return {
    changeCount,
    changedElsewhere,
    outline:
      changeCount === since
        ? null
        : { studios: await listStudios(scope), timeOff: await listTimeOff(scope), months },
    copies: lacking.map((row) => copyOf(row, byMonth.get(row.month))),
  };
}

/** Applies a device's queued edits, then tells it whatever it no longer has right. */
export async function sync(scope: Scope, request: SyncRequest): Promise<SyncReply> {
  const { edits, since, tags } = request;
  const asksNothing = edits.length === 0 && !Object.values(tags).includes(null);
  if (asksNothing && (await changeCountOf(scope)) === since) {
    const nothingNew = { changeCount: since, changedElsewhere: false, outline: null, copies: [] };
    return { accepted: 0, refusal: null, ...nothingNew };
  }
  const outcome = await applyInOrder(scope, edits);
  const changes = await inSnapshot(scope, (frozen) => readChanges(frozen, request, outcome));
  return { accepted: outcome.accepted, refusal: outcome.refusal, ...changes };
}
