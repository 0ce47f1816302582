import { PASSWORD } from '../../testing/client';

export const open = [
  'POST /auth/sign-up',
  'POST /auth/sign-in',
  'POST /auth/magic-link',
  'POST /auth/magic-link/use',
];

export async function seed(client) {
  await client.post('/auth/confirmation');
  return { confirmation: await client.lastLinkToken() };
}

export const probes = {
  'POST /auth/sign-out': () => [['/auth/sign-out', undefined, 204]],
  'POST /auth/password': () => [
    ['/auth/password', { password: PASSWORD, newPassword: 'another password' }, 204],
  ],
  'POST /auth/confirmation': () => [['/auth/confirmation', undefined, 202]],
  'POST /auth/confirmation/use': (theirs) => [
    ['/auth/confirmation/use', { token: theirs.confirmation }, 409],
  ],
};
