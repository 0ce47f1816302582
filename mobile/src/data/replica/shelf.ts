import { RECORDS_FORMAT, type Month } from '@classbook/core/edits/months';
import type { Instant } from '@classbook/core/time/days';
import {
  bytesIn,
  keysUnder,
  MAX_SCHEDULE_BYTES,
  readRows,
  READS_PREFIX,
  removeRows,
  SCHEDULE_PREFIX,
  tryWrite,
  type Disk,
} from '../client/disk';
import type { Head, Packs } from './head';

/**
 * The schedule on disk. A month's row is named by its content and the head is written last, so a
 * kill at any point leaves the old schedule or the new one, and never a mixture.
 */
export interface Shelf {
  /** Null unless it is new since this tab last read or wrote it. */
  readNewHead: () => Promise<Head | null>;
  readPacks: (tags: string[]) => Promise<Packs>;
  /** Never fails: the server has all of this, so a full device only costs a later fetch. */
  write: (head: Head, packs: Packs) => Promise<void>;
  /** Gives up the rows that matter least, and says whether there were any. */
  makeRoom: () => Promise<boolean>;
}

type StoredHead = { format: string; head: Head; bytes: Record<string, number> };

/** The tags of the months with something to confirm or invoice, then the rest, nearest first. */
function byImportance({ held }: Head, now: Instant): string[] {
  const distance = (month: Month): number => Math.abs(Date.parse(`${month}-15`) - Date.parse(now));
  return Object.entries(held)
    .map(([month, { tag, outstandingFrom }]) => {
      const isOutstanding = outstandingFrom !== null && outstandingFrom <= now;
      return { tag, rank: distance(month) / (isOutstanding ? 1000 : 1) };
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ tag }) => tag);
}

function parseHead(row: string): StoredHead | null {
  try {
    const stored = JSON.parse(row) as StoredHead;
    return stored.format === RECORDS_FORMAT ? stored : null;
  } catch {
    return null;
  }
}

export function shelfOn(disk: Disk, accountId: string, now: () => Instant): Shelf {
  const headKey = `${SCHEDULE_PREFIX}${accountId}/head`;
  const monthPrefix = `${SCHEDULE_PREFIX}${accountId}/month/`;
  let lastRow: string | null = null;
  let last: StoredHead | null = null;

  /** Writes the months that fit, and gives the size of each that is then on the disk. */
  async function writeMonths(head: Head, packs: Packs): Promise<StoredHead['bytes']> {
    const present = new Set(await keysUnder(disk, monthPrefix));
    const bytes: StoredHead['bytes'] = {};
    let room = MAX_SCHEDULE_BYTES;
    for (const tag of byImportance(head, now())) {
      const [key, packed] = [monthPrefix + tag, packs[tag]];
      const size = last?.bytes[tag] ?? bytesIn(packed ?? '');
      if (size > room) continue;
      if (!present.has(key) && !(packed && (await tryWrite(disk, key, packed)))) continue;
      bytes[tag] = size;
      room -= size;
    }
    return bytes;
  }

  return {
    async readNewHead() {
      const row = await disk.getItem(headKey);
      if (row === null || row === lastRow) return null;
      [lastRow, last] = [row, parseHead(row)];
      return last?.head ?? null;
    },

    async readPacks(tags) {
      const rows = await readRows(
        disk,
        tags.map((tag) => monthPrefix + tag),
      );
      return Object.fromEntries(tags.map((tag) => [tag, rows.get(monthPrefix + tag) ?? null]));
    },

    async write(head, packs) {
      const bytes = await writeMonths(head, packs);
      last = { format: RECORDS_FORMAT, head, bytes };
      lastRow = JSON.stringify(last);
      // An old head would hide edits that are about to leave the outbox.
      if (!(await tryWrite(disk, headKey, lastRow))) await disk.multiRemove([headKey]);
      const keys = await keysUnder(disk, monthPrefix);
      await removeRows(
        disk,
        keys.filter((key) => !(key.slice(monthPrefix.length) in bytes)),
      );
    },

    async makeRoom() {
      const ranked = last ? byImportance(last.head, now()).map((tag) => monthPrefix + tag) : [];
      const months = await keysUnder(disk, monthPrefix);
      months.sort((a, b) => ranked.indexOf(b) - ranked.indexOf(a));
      const reads = await keysUnder(disk, `${READS_PREFIX}-`);
      const victims = reads.length > 0 ? reads : months.slice(0, 6);
      await removeRows(disk, victims);
      return victims.length > 0;
    },
  };
}
