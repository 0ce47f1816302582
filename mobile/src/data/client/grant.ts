import type { Grant } from '@classbook/core/account/credentials';
import { create } from 'zustand';
import { forgetSecret } from '../../device/secrets';

export const GRANT_KEY = 'classbook.grant';

/** Who is signed in: undefined until the device has been asked, and null for nobody. */
export const useGrantStore = create<{ grant: Grant | null | undefined }>(() => ({
  grant: undefined,
}));

export function currentAccountId(): string | undefined {
  return useGrantStore.getState().grant?.accountId;
}

/** Returns to Sign in. Queued edits stay on the device for her next sign-in. */
export async function dropGrant(): Promise<void> {
  useGrantStore.setState({ grant: null });
  await forgetSecret(GRANT_KEY);
}
