import { grantSchema, type Grant, type SignIn } from '@classbook/core/account/credentials';
import { deviceZone } from '../device/clock';
import { keepSecret, readSecret } from '../device/secrets';
import { api } from './client/api';
import { clearCache } from './client/cache';
import { dropGrant, GRANT_KEY, useGrantStore } from './client/grant';
import { openOutbox, removeCommand, useOutbox } from './outbox/outbox';
import { sendInBackground, sendOutbox } from './outbox/send';

async function begin(grant: Grant): Promise<void> {
  await openOutbox(grant.accountId);
  useGrantStore.setState({ grant });
  sendInBackground();
}

async function accept(grant: Grant): Promise<void> {
  await keepSecret(GRANT_KEY, JSON.stringify(grant));
  await begin(grant);
}

export async function restoreSignIn(): Promise<void> {
  try {
    await begin(grantSchema.parse(JSON.parse((await readSecret(GRANT_KEY)) ?? 'null')));
  } catch {
    useGrantStore.setState({ grant: null });
  }
}

/** Undefined until the device has been asked, and null when nobody is signed in. */
export function useAccountId(): string | null | undefined {
  return useGrantStore(({ grant }) => grant && grant.accountId);
}

export async function signIn(credentials: SignIn): Promise<void> {
  await accept(await api.post('/auth/sign-in', credentials));
}

export async function signUp(credentials: SignIn): Promise<void> {
  await accept(await api.post('/auth/sign-up', { ...credentials, timeZone: deviceZone() }));
}

/** Clears the device. Unless they are to be discarded, queued edits must sync first. */
export async function signOut({ discardEdits }: { discardEdits: boolean }): Promise<void> {
  if (!discardEdits) await sendOutbox();
  const { commands } = useOutbox.getState();
  if (commands.length > 0 && !discardEdits) {
    throw new Error('Some changes were refused. Review them, or discard them to sign out.');
  }
  for (const command of commands) await removeCommand(command);
  // Offline, the token is still forgotten here, and lapses on the server.
  api.post('/auth/sign-out').catch(() => undefined);
  await dropGrant();
  await clearCache();
}
