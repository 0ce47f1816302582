import { isSame, type Change } from '@classbook/core/edits/change';
import type { Edit } from '@classbook/core/edits/edit';
import type { Month } from '@classbook/core/edits/months';
import type { MonthCopy, Outline, SyncReply, SyncRequest } from '@classbook/core/edits/sync';
import type { Session } from '@classbook/core/sessions/session';

/** The server's schedule at one moment, but for the classes, which it names by each month's tag. */
export interface Head extends Outline {
  changeCount: number;
  /** The changeCount when invoices, bookings or the account may last have changed. */
  booksChangedAt: number;
  /** This device's accepted changes that the books may not have been read again for. */
  unbooked: Change<Session>[];
  held: Record<Month, Pick<MonthCopy, 'tag' | 'outstandingFrom'>>;
}

/** Each tag's packed classes: null when the disk has lost them, and absent until they are read. */
export type Packs = Readonly<Record<string, string | null>>;

/** What the rest of the app needs of the next head. */
export interface Interests {
  watched: ReadonlySet<Month>;
  /** The booksChangedAt for which invoices and earnings were last read. */
  booksReadAt: number | undefined;
}

/** Every month held is checked whenever another device has written, so they are limited. */
const MAX_OLD_MONTHS = 24;
/** Keeps the head small. The books are normally read again within a second. */
const MAX_UNBOOKED = 500;

function isInBooks({
  invoiceId,
  bookingId,
  paidDirectlyOn,
  cancellationFee,
}: Partial<Session>): boolean {
  return Boolean(invoiceId ?? bookingId ?? paidDirectlyOn ?? cancellationFee);
}

function touchesBooks(change: Change<Session>): boolean {
  return isInBooks(change.record) || (change.op === 'update' && isInBooks(change.set));
}

function booksAfter(
  head: Head | null,
  accepted: Edit[],
  { changeCount, changedElsewhere }: SyncReply,
  booksReadAt: number | undefined,
): Pick<Head, 'booksChangedAt' | 'unbooked'> {
  const own = accepted.flatMap(({ sessions = [] }) => sessions.filter(touchesBooks));
  const isChanged =
    changedElsewhere || own.length > 0 || accepted.some(({ studios }) => studios?.length);
  const earlier = head && head.booksChangedAt !== booksReadAt ? head.unbooked : [];
  return {
    booksChangedAt: head && !isChanged ? head.booksChangedAt : changeCount,
    unbooked: [...earlier, ...own].slice(-MAX_UNBOOKED),
  };
}

/** Whether the server has classes in this month that only it can supply. */
export function isMissing(head: Head, packs: Packs, month: Month): boolean {
  const held = head.held[month];
  return held ? packs[held.tag] === null : head.months.includes(month);
}

/** What to tell the server: the months held, and as null those that are wanted but missing. */
export function tagsOf(
  head: Head | null,
  packs: Packs,
  wanted: Iterable<Month>,
): SyncRequest['tags'] {
  const tags: SyncRequest['tags'] = {};
  for (const [month, { tag }] of Object.entries(head?.held ?? {})) {
    tags[month] = packs[tag] === null ? null : tag;
  }
  for (const month of wanted) if (!head || isMissing(head, packs, month)) tags[month] = null;
  return tags;
}

/** The head that a reply describes, given the one from which its request was made. */
export function advance(
  head: Head | null,
  request: SyncRequest,
  reply: SyncReply,
  { watched, booksReadAt }: Interests,
): Head | null {
  const { changeCount, outline, copies } = reply;
  const base = outline ?? head;
  if (!base) return null;
  const known = { ...head?.held };
  for (const { month, tag, outstandingFrom } of copies) known[month] = { tag, outstandingFrom };
  const wasSent = new Set(copies.map(({ month }) => month));
  const months = base.months.filter((month) => request.tags[month] !== null || wasSent.has(month));

  const isSpare = (month: Month): boolean =>
    month < request.from && known[month]?.outstandingFrom === null && !watched.has(month);
  const dropped = months.filter(isSpare).slice(0, -MAX_OLD_MONTHS);
  const held = Object.entries(known).filter(
    ([month]) => months.includes(month) && !dropped.includes(month),
  );

  const accepted = request.edits.slice(0, reply.accepted).map(({ edit }) => edit);
  const next = {
    changeCount,
    ...booksAfter(head, accepted, reply, booksReadAt),
    studios: base.studios,
    timeOff: base.timeOff,
    months,
    held: Object.fromEntries(held),
  };
  return isSame(head, next) ? head : next;
}
