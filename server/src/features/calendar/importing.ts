import { compareText, groupBy, inChunks, sumBy } from '@classbook/core/collections';
import { remove } from '@classbook/core/edits/change';
import {
  MAX_OCCURRENCES,
  tooManyOccurrences,
  usualImportRange,
  type FoundGroup,
  type ImportChoice,
  type ImportPreview,
  type ImportResult,
  type Occurrence,
  type Skip,
  type UndoneImport,
} from '@classbook/core/imports/calendarImport';
import { planImport } from '@classbook/core/imports/planImport';
import { invalid, missing } from '@classbook/core/refusal';
import { searchKey } from '@classbook/core/sessions/search';
import { addMonths } from '@classbook/core/time/days';
import type { DayRange } from '@classbook/core/time/periods';
import { dayOf } from '@classbook/core/time/zones';
import { checkQuota } from '../../database/quotas';
import type { Scope } from '../../database/scope';
import { getHomeZone } from '../account/store';
import { applyEdit } from '../edits/service';
import { loadPriceList } from '../sessions/pricing';
import { findSessions, saveSessions } from '../sessions/store';
import { listHeadings } from './store';

const MAX_REASONS = 200;

type Titled = { title: string; occurrences: Occurrence[] };

/** One line for each title and cause. Past a couple of hundred, titles are dropped. */
function summarise(skips: readonly Skip[]): Pick<ImportResult, 'skipped' | 'reasons'> {
  const merge = (all: readonly Skip[]): Skip[] =>
    [...groupBy(all, ({ title, message }) => `${title}\n${message}`).values()].flatMap((same) =>
      same.slice(0, 1).map((skip) => ({ ...skip, count: sumBy(same, ({ count }) => count) })),
    );
  const brokenFirst = (a: Skip, b: Skip): number => compareText(b.code, a.code);
  const all = merge(skips).sort(brokenFirst);
  const rest = all.slice(MAX_REASONS).map((skip) => ({
    ...skip,
    title: 'Others',
    message: skip.code === 'unreadable' ? 'They cannot be read.' : skip.message,
  }));
  return {
    skipped: sumBy(all, ({ count }) => count),
    reasons: [...all.slice(0, MAX_REASONS), ...merge(rest)],
  };
}

/** Takes out what the schedule has already: imported before, or typed with a like title. */
async function withoutKnown<Group extends Titled>(
  scope: Scope,
  groups: readonly Group[],
): Promise<{ groups: (Group & { clashes: number })[]; skips: Skip[] }> {
  const existing = await listHeadings(scope);
  const ids = new Set(existing.map(({ id }) => id));
  const byStart = groupBy(existing, ({ start }) => start);
  const skips: Skip[] = [];

  const narrowed = groups.map((group) => {
    const key = searchKey(group.title);
    const isAlike = (title: string): boolean => title.includes(key) || key.includes(title);
    const occurrences = group.occurrences.filter(({ id, start }) => {
      const isKnown =
        ids.has(id) || byStart.get(start)?.some(({ title }) => isAlike(searchKey(title)));
      ids.add(id);
      return !isKnown;
    });
    const count = group.occurrences.length - occurrences.length;
    const message = 'It is already in your schedule.';
    if (count > 0) skips.push({ code: 'duplicate', title: group.title, message, count });
    const clashes = occurrences.filter(({ start }) => byStart.has(start)).length;
    return { ...group, occurrences, clashes };
  });
  return { groups: narrowed.filter(({ occurrences }) => occurrences.length > 0), skips };
}

/** What a file would add, largest group first. Changes nothing. */
export async function previewImport(
  scope: Scope,
  file: Buffer,
  dates: Partial<DayRange>,
): Promise<ImportPreview> {
  const timeZone = await getHomeZone(scope);
  const usual = usualImportRange(dayOf(scope.now, timeZone));
  const from = dates.from ?? usual.from;
  const to = dates.to ?? (from > usual.to ? addMonths(from, 12) : usual.to);
  if (to < from) throw invalid('to', 'The last day cannot be before the first.');

  const { readCalendar } = await import('./ics/readCalendar');
  const { found, skips } = await readCalendar(file, { from, to }, timeZone);
  found.sort((a, b) => compareText(a.start, b.start));
  const alike = groupBy(found, ({ title, place }) => `${title}\n${place}`.toLowerCase());
  const fresh = await withoutKnown(
    scope,
    [...alike.values()].map((members) => ({
      title: members[0]?.title ?? '',
      place: members[0]?.place ?? '',
      occurrences: members.map(({ id, start, end, weekly }) => ({ id, start, end, weekly })),
    })),
  );
  const bySize = (a: FoundGroup, b: FoundGroup): number =>
    b.occurrences.length - a.occurrences.length;
  return { groups: fresh.groups.sort(bySize), ...summarise([...skips, ...fresh.skips]) };
}

/** Adds all of the chosen classes or none. Needs a locked scope. */
export async function addImported(
  scope: Scope,
  choice: ImportChoice,
  earlierSkips: readonly Skip[] = [],
): Promise<ImportResult> {
  const total = sumBy(choice.groups, ({ occurrences }) => occurrences.length);
  if (total > MAX_OCCURRENCES) throw tooManyOccurrences();
  const prices = await loadPriceList(scope);
  const studioIds = new Set([null, ...prices.studios.map(({ id }) => id)]);
  if (choice.groups.some(({ studioId }) => !studioIds.has(studioId))) throw missing('studio');

  const { groups, skips } = await withoutKnown(scope, choice.groups);
  const zone = await getHomeZone(scope);
  const chosen = groups.map(({ clashes, ...group }) => group);
  const sessions = planImport({ ...choice, groups: chosen }, prices, { now: scope.now, zone });
  await saveSessions(scope, sessions);
  await checkQuota(scope, 'sessions');
  const ids = sessions.map(({ id }) => id);
  return { added: ids.length, ids, ...summarise([...earlierSkips, ...skips]) };
}

/** Removes imported classes again, but for any that has since been invoiced or booked. */
export async function undoImport(scope: Scope, ids: readonly string[]): Promise<UndoneImport> {
  const undone = { removed: 0, kept: 0 };
  for (const chunk of inChunks(ids, 1000)) {
    const sessions = await findSessions(scope, { ids: chunk });
    const free = sessions.filter(({ invoiceId, bookingId }) => !invoiceId && !bookingId);
    await applyEdit(scope, { sessions: free.map(remove) });
    undone.removed += free.length;
    undone.kept += sessions.length - free.length;
  }
  return undone;
}
