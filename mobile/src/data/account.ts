import type { AccountPatch, OwnAccount } from '@classbook/core/account/account';
import { createContext, useContext } from 'react';
import { Platform } from 'react-native';
import { shareFile } from '../device/shareFile';
import type { Loadable } from '../loadable';
import { api } from './client/api';
import { ownKey, storeInCache } from './client/cache';
import { useRead } from './client/useRead';
import { sendQueuedEdits } from './edits';

export const AccountContext = createContext<OwnAccount | null>(null);

export function useAccountLoad(): Loadable<OwnAccount> {
  return useRead(['account'], () => api.get<OwnAccount>('/account'));
}

export function useAccount(): OwnAccount {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount is only for signed-in screens');
  return account;
}

export async function updateAccount(patch: AccountPatch): Promise<void> {
  await storeInCache(ownKey(['account']), await api.patch<OwnAccount>('/account', patch));
}

export async function registerPushToken(token: string): Promise<void> {
  await api.post('/push-tokens', { token, platform: Platform.OS });
}

/** Sends queued edits first, so that the export holds them too. */
export async function exportAccount(): Promise<void> {
  await sendQueuedEdits();
  await shareFile('classbook-export.zip', await api.getBytes('/account/export'));
}
