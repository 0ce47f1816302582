import { monthsIn } from '@classbook/core/edits/months';
import { addMinutes, MINUTES_PER_DAY } from '@classbook/core/time/days';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { ESSENTIALS_KEY, queryClient, restoreEssentials } from './client/cache';
import { READS_PREFIX, removeRows, SCHEDULE_PREFIX } from './client/disk';
import { OUTBOX_PREFIX } from './outbox/outbox';
import { replica, replicaOwner, switchReplica } from './replica/current';

const FORTNIGHT_MINUTES = 14 * MINUTES_PER_DAY;

async function removeKeys(isDoomed: (key: string) => boolean): Promise<void> {
  await removeRows(AsyncStorage, (await AsyncStorage.getAllKeys()).filter(isDoomed));
}

const isCopy = (key: string): boolean =>
  key.startsWith(SCHEDULE_PREFIX) || key.startsWith(READS_PREFIX);

/** Reads what the first screen needs. Await it before setting the grant, which starts syncing. */
export async function openLocalData(accountId: string): Promise<void> {
  if (replicaOwner() !== accountId) switchReplica(accountId);
  const { reload, read, view } = replica();
  await Promise.all([restoreEssentials(), reload()]);
  // Another account's queued edits wait for it, but its copies would only take up room.
  if (!view().head) {
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== accountId });
    await removeKeys((key) => isCopy(key) && !key.includes(accountId) && key !== ESSENTIALS_KEY);
  }
  const now = new Date().toISOString();
  const around = {
    start: addMinutes(now, -FORTNIGHT_MINUTES),
    end: addMinutes(now, FORTNIGHT_MINUTES),
  };
  await read([...monthsIn(around), ...view().outstandingMonths(now)]);
}

/** Erases the cache and every queued edit of the account last opened. */
export async function eraseLocalData(): Promise<void> {
  const accountId = replicaOwner();
  if (!accountId) return;
  // Waits for any write that is under way.
  await replica().reload();
  switchReplica(accountId);
  queryClient.clear();
  await removeKeys((key) => isCopy(key) || key.startsWith(OUTBOX_PREFIX + accountId));
}
