import type { Account, AccountPatch } from '@classbook/core/account/account';
import type { Follower, ProfileSetup, PublicProfile } from '@classbook/core/bookings/profile';
import type { Loadable } from '../loadable';
import { api } from './client/api';
import { ownKey, storeInCache } from './client/cache';
import { prefetchOnce, useRead, type Read } from './client/useRead';

const SETUP: Read<ProfileSetup> = [['profile', 'setup'], () => api.get('/profile/setup')];
const FOLLOWERS: Read<Follower[]> = [['profile', 'followers'], () => api.getAll('/followers')];

export function useProfileSetup(): Loadable<ProfileSetup> {
  return useRead(...SETUP);
}

export function useFollowers(): Loadable<Follower[]> {
  return useRead(...FOLLOWERS);
}

export async function keepProfile(): Promise<void> {
  await Promise.all([prefetchOnce(...SETUP), prefetchOnce(...FOLLOWERS)]);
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
