import type { Account, AccountPatch } from '@classbook/core/account/account';
import type { Follower, ProfileSetup, PublicProfile } from '@classbook/core/bookings/profile';
import type { Loadable } from '../loadable';
import { api } from './client/api';
import { ownKey, storeInCache } from './client/cache';
import { useRead } from './client/useRead';

export function useProfileSetup(): Loadable<ProfileSetup> {
  return useRead(['profile', 'setup'], () => api.get<ProfileSetup>('/profile/setup'));
}

export function useFollowers(): Loadable<Follower[]> {
  return useRead(['profile', 'followers'], () => api.getAll<Follower>('/followers'));
}

export function previewProfile(patch: AccountPatch): Promise<PublicProfile> {
  return api.post<PublicProfile>('/profile/preview', patch);
}

export async function setPhoto(bytes: Uint8Array | null): Promise<void> {
  const account = await (bytes
    ? api.upload<Account>('/profile/photo', bytes, 'application/octet-stream')
    : api.delete<Account>('/profile/photo'));
  await storeInCache(ownKey(['account']), account);
}
