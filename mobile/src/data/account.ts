import type { AccountPatch, OwnAccount } from '@classbook/core/account/account';
import { createContext, useContext } from 'react';
import type { Loadable } from '../loadable';
import { api } from './client/api';
import { ownKey, storeInCache } from './client/cache';
import { useRead } from './client/useRead';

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
