import { syncReplySchema, type SyncReply, type SyncRequest } from '@classbook/core/edits/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from '../../device/newId';
import { exclusively } from '../../device/tabs';
import { api } from '../client/api';
import { keptReads } from '../client/cache';
import { currentAccountId } from '../client/grant';
import { createReplica, type Replica } from './replica';

let current: { accountId: string; replica: Replica } | undefined;

function replicaFor(accountId: string): Replica {
  function requireSignIn(): void {
    if (currentAccountId() !== accountId) throw new Error('Sign in to sync your changes.');
  }

  // One account's edits never go out under another's token, nor land on a device signed out.
  async function post(request: SyncRequest): Promise<SyncReply> {
    requireSignIn();
    const reply = await api.post<SyncReply>('/sync', request);
    requireSignIn();
    syncReplySchema.pick({ accepted: true, changeCount: true }).parse(reply);
    return reply;
  }

  return createReplica({
    accountId,
    disk: AsyncStorage,
    post,
    newId,
    now: () => new Date().toISOString(),
    booksReadAt: () => keptReads()?.readAt,
    exclusively: (work) => exclusively(`sync/${accountId}`, work),
  });
}

/** Starts afresh in memory. The disk is read by the replica's `reload`. */
export function switchReplica(accountId: string): void {
  current = { accountId, replica: replicaFor(accountId) };
}

export const replicaOwner = (): string | undefined => current?.accountId;

/** That of the account last opened, which outlives a sign-out until its screens have gone. */
export function replica(): Replica {
  if (!current) throw new Error('Sign in to continue.');
  return current.replica;
}
