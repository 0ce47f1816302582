import type { LinkDelivery, LinkRequest, PasswordChange } from '@classbook/core/account/links';
import { api } from './client/api';
import { refresh } from './client/useRead';

export function askForSignInLink(request: LinkRequest): Promise<LinkDelivery> {
  return api.post('/auth/magic-link', request);
}

export function askForConfirmationLink(): Promise<LinkDelivery> {
  return api.post('/auth/confirmation');
}

export async function confirmAddress(token: string): Promise<void> {
  await api.post('/auth/confirmation/use', { token });
  await refresh('account');
}

export async function changePassword(change: PasswordChange): Promise<void> {
  await api.post('/auth/password', change);
  await refresh('account');
}
