import type { Account, AccountPatch } from '@classbook/core/account/account';
import { createContext, useContext } from 'react';
import type { Loadable } from '../loadable';
import { api } from './client/api';
import { ownKey, storeInCache } from './client/cache';
import { useRead } from './client/useRead';

export const AccountContext = createContext<Account | null>(null);

export function useAccountLoad(): Loadable<Account> {
  return useRead(['account'], () => api.get<Account>('/account'));
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount is only for signed-in screens');
  return account;
}

export async function updateAccount(patch: AccountPatch): Promise<void> {
  await storeInCache(ownKey(['account']), await api.patch<Account>('/account', patch));
}
