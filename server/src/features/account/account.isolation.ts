import { PASSWORD } from '../../testing/client';

export async function seed(client, mark) {
  await client.post('/push-tokens', { token: 'device', platform: mark });
  return { accountId: client.id };
}

export const probes = {
  'GET /account': () => [['/account', undefined, 200]],
  'PATCH /account': (theirs) => [['/account', { id: theirs.accountId, bio: 'Changed' }, 200]],
  'DELETE /account': (theirs) => [['/account', { id: theirs.accountId, password: PASSWORD }, 204]],
  'GET /account/export': () => [['/account/export', undefined, 200]],
  'POST /push-tokens': () => [['/push-tokens', { token: 'device', platform: 'ios' }, 200]],
};
