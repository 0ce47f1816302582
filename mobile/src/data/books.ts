import type { Account } from '@classbook/core/account/account';
import { dayOf } from '@classbook/core/time/zones';
import { deviceZone } from '../device/clock';
import { keepSessionBookings } from './bookings';
import { keepFeed } from './calendars';
import {
  KEPT_KEY,
  keptReads,
  ownKey,
  queryClient,
  readCached,
  storeInCache,
  type Kept,
} from './client/cache';
import { currentAccountId } from './client/grant';
import { prefetchedBy } from './client/useRead';
import { keepEarnings } from './earnings';
import { keepEvents } from './events';
import { keepInvoices } from './invoices';
import { keepProfile } from './profile';
import { replica } from './replica/current';

/** Each prefetches the reads that its screens need offline. */
const KEEPERS: (() => Promise<void>)[] = [
  keepInvoices,
  keepEarnings,
  keepEvents,
  keepSessionBookings,
  keepProfile,
  keepFeed,
];

/** Changes whenever a read other than the schedule may have. Invoices fall overdue by the day. */
function stampOfBooks(): string {
  const now = new Date().toISOString();
  const homeZone = queryClient.getQueryData<Account>(ownKey(['account']))?.timeZone;
  const zones = [deviceZone(), homeZone ?? deviceZone()];
  return [
    replica().view().head?.booksChangedAt,
    ...zones.map((zone) => `${dayOf(now, zone)} ${zone}`),
  ].join();
}

/** Brings the kept reads into memory, so that their screens open with no wait. */
export async function readKept(): Promise<void> {
  for (const [hash, isList] of Object.entries(keptReads()?.reads ?? {})) {
    if ((await readCached(JSON.parse(hash) as unknown[])) !== undefined || !isList) continue;
    // It gave way to an edit on a full device, so the next sync fetches it again.
    queryClient.setQueryData<Kept>(ownKey(KEPT_KEY), (kept) => kept && { ...kept, stamp: '' });
  }
}

async function readBooksAgain(): Promise<void> {
  const accountId = currentAccountId();
  while (accountId && accountId === currentAccountId()) {
    const [stamp, readAt] = [stampOfBooks(), replica().view().head?.booksChangedAt];
    if (stamp === keptReads()?.stamp) return;
    await readKept();
    // A first fetch cannot be restarted, and may be from before the change, so it ends first.
    await queryClient.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });
    await queryClient.invalidateQueries();
    const reads = await prefetchedBy(() => Promise.all(KEEPERS.map((keep) => keep())));
    const { error } = queryClient.getQueryState(ownKey(['account'])) ?? {};
    if (error) throw error;
    if (accountId === currentAccountId())
      await storeInCache<Kept>(ownKey(KEPT_KEY), { stamp, readAt, reads });
  }
}

let reading: Promise<void> | null = null;

/** After a sync: fetches invoices, earnings and the rest again if, and only if, they may differ. */
export async function catchUpBooks(): Promise<void> {
  await (reading ??= readBooksAgain().finally(() => (reading = null)));
  await queryClient.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.status === 'error' },
    { cancelRefetch: false },
  );
}
