import type { Change } from '@classbook/core/edits/change';
import type { Side } from '@classbook/core/edits/clashes';
import type { Edit } from '@classbook/core/edits/edit';
import type { Session } from '@classbook/core/sessions/session';
import { skipToken, useQuery } from '@tanstack/react-query';
import { KEPT_KEY, ownKey, type Kept } from './client/cache';
import { currentAccountId } from './client/grant';
import type { Command } from './outbox/command';
import { pendingEditOf, sendable } from './outbox/queue';
import { replica } from './replica/current';
import { catchUp, syncIn, syncNow } from './replica/syncing';
import { useView } from './replica/useView';

export type QueuedEdit = Command;

/** Lets the edit be drawn first, and a burst of them share a request. */
const SEND_AFTER_MS = 120;

/** Resolves once the edit is safe on the device. It reaches the server when it can. */
export async function saveEdit(label: string, edit: Edit): Promise<void> {
  if (!currentAccountId()) throw new Error('Sign in to save this.');
  await replica().save(label, edit);
  syncIn(SEND_AFTER_MS);
}

/** Rejects when there are some and the server cannot be reached. */
export async function sendQueuedEdits(): Promise<void> {
  await replica().reload();
  if (sendable(replica().view().commands).length > 0) await syncNow();
}

/** Oldest first, refused ones included. */
export function useQueuedEdits(): QueuedEdit[] {
  return useView(({ commands }) => commands);
}

/** The changes to classes that invoices and earnings, as last read from the server, may lack. */
export function useChangesSinceBooks(): Change<Session>[] {
  const { data: readAt } = useQuery<Kept, Error, Kept['readAt']>({
    queryKey: ownKey(KEPT_KEY),
    queryFn: skipToken,
    select: (kept) => kept.readAt,
  });
  return useView(({ head, commands }) => [
    ...(head && head.booksChangedAt !== readAt ? head.unbooked : []),
    ...pendingEditOf(commands).sessions,
  ]);
}

export function countQueuedEdits(): number {
  return replica().view().commands.length;
}

export function usePendingIds(): Set<string> {
  return useView(({ pendingIds }) => pendingIds);
}

/** Sends a refused edit again. Where it clashed with another device's, `side` says whose stays. */
export async function resendEdit(command: QueuedEdit, side?: Side): Promise<void> {
  await replica().resend(command, side);
  void catchUp();
}

export async function discardEdit(command: QueuedEdit): Promise<void> {
  await replica().discard(command);
  void catchUp();
}
