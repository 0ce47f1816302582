export const seed = async (client) => ({ accountId: client.id });

export const probes = {
  'GET /account': () => [['/account', undefined, 200]],
  'PATCH /account': (theirs) => [['/account', { id: theirs.accountId, bio: 'Changed' }, 200]],
};
