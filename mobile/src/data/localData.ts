import { clearCache } from './client/cache';
import { openOutbox, removeCommand, useOutbox } from './outbox/outbox';

/** Reads what the first screen needs. Await it before setting the grant, which starts syncing. */
export async function openLocalData(accountId: string): Promise<void> {
  await openOutbox(accountId);
}

/** Erases the cache and every queued edit of the account last opened. */
export async function eraseLocalData(): Promise<void> {
  for (const command of useOutbox.getState().commands) await removeCommand(command);
  await clearCache();
}
