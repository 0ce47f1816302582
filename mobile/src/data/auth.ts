import type { Grant, SignIn } from '@classbook/core/account/credentials';
import type { Proof } from '@classbook/core/account/links';
import type { Instant } from '@classbook/core/time/days';
import { create } from 'zustand';
import { deviceZone } from '../device/clock';
import { keepSecret, readSecret } from '../device/secrets';
import { api } from './client/api';
import { dropGrant, GRANT_KEY, useGrantStore } from './client/grant';
import { refresh } from './client/useRead';
import { countQueuedEdits, sendQueuedEdits } from './edits';
import { eraseLocalData, openLocalData } from './localData';

/** When she signed in with a link, if that is how she did. */
export const useLinkUsedAt = create<Instant | null>(() => null);

async function begin(grant: Grant): Promise<void> {
  await openLocalData(grant.accountId);
  useGrantStore.setState({ grant });
}

async function accept(grant: Grant, linkUsedAt: Instant | null = null): Promise<void> {
  await keepSecret(GRANT_KEY, JSON.stringify(grant));
  useLinkUsedAt.setState(linkUsedAt, true);
  await begin(grant);
}

export async function restoreSignIn(): Promise<void> {
  try {
    const { token, accountId } = JSON.parse(
      (await readSecret(GRANT_KEY)) ?? '{}',
    ) as Partial<Grant>;
    if (!token || !accountId) throw new Error('Nobody is signed in.');
    await begin({ token, accountId });
  } catch {
    useGrantStore.setState({ grant: null });
  }
}

/** Differs for each sign-in. Undefined until the device has been asked, and null for nobody. */
export function useSignInKey(): string | null | undefined {
  return useGrantStore(({ grant }) => grant && grant.token);
}

export function isSignedIn(): boolean {
  return Boolean(useGrantStore.getState().grant);
}

export async function signIn(credentials: SignIn): Promise<void> {
  await accept(await api.post('/auth/sign-in', credentials));
}

export async function signUp(credentials: SignIn): Promise<void> {
  await accept(await api.post('/auth/sign-up', { ...credentials, timeZone: deviceZone() }));
}

/** `onAccepted` runs once the link has worked, just before the screens change. */
export async function signInByLink(token: string, onAccepted: () => void): Promise<void> {
  const grant = await api.post<Grant>('/auth/magic-link/use', { token, timeZone: deviceZone() });
  onAccepted();
  await accept(grant, new Date().toISOString());
  // The link may have confirmed her address and taken away its password.
  void refresh('account');
}

async function clearDevice(): Promise<void> {
  await dropGrant();
  await eraseLocalData();
}

/** Clears the device. Unless they are to be discarded, queued edits must sync first. */
export async function signOut({ discardEdits }: { discardEdits: boolean }): Promise<void> {
  if (!discardEdits) {
    await sendQueuedEdits();
    if (countQueuedEdits() > 0) {
      throw new Error('Some changes were refused. Review them, or discard them to sign out.');
    }
  }
  // Offline, the token is still forgotten here, and lapses on the server.
  api.post('/auth/sign-out').catch(() => undefined);
  await clearDevice();
}

export async function deleteAccount(proof: Proof): Promise<void> {
  await api.delete('/account', proof);
  await clearDevice();
}
