import { accountPatchSchema, accountSchema, type Account } from '@classbook/core/account/account';
import {
  followerSchema,
  MAX_PHOTO_BYTES,
  profileSetupSchema,
  publicProfileSchema,
} from '@classbook/core/bookings/profile';
import type { Scope } from '../../database/scope';
import type { App } from '../../http/feature';
import { takeBodiesAsBytes } from '../../http/rawBodies';
import { pageOf, pageQuery, pageSchema } from '../../http/schemas';
import type { Parts } from '../../parts';
import { getAccount } from '../account/store';
import { listFollowers } from './followerStore';
import { preparePhoto } from './photo';
import { composeProfile } from './reading';
import { replacePhoto } from './store';

async function setPhoto(scope: Scope, jpeg: Buffer | null): Promise<Account> {
  await replacePhoto(scope, jpeg);
  return getAccount(scope);
}

export async function addProfileRoutes(app: App, parts: Parts): Promise<void> {
  app.get('/profile/setup', { schema: { response: { 200: profileSetupSchema } } }, async () => ({
    publicUrl: parts.publicUrl(),
    takesCards: parts.processor !== null,
  }));
  app.post(
    '/profile/preview',
    {
      schema: {
        description: 'The profile as the public would see it after these changes. Saves nothing.',
        body: accountPatchSchema,
        response: { 200: publicProfileSchema },
      },
    },
    async ({ scope, body }) =>
      composeProfile(parts, scope, { ...(await getAccount(scope)), ...body }),
  );
  app.get(
    '/followers',
    { schema: { querystring: pageQuery, response: { 200: pageSchema(followerSchema) } } },
    async ({ scope, query }) => pageOf(await listFollowers(scope), query),
  );

  const response = { 200: accountSchema };
  app.delete('/profile/photo', { schema: { response } }, (request) =>
    request.write((scope) => setPhoto(scope, null)),
  );
  await app.register(async (raw: App) => {
    takeBodiesAsBytes(raw);
    raw.post(
      '/profile/photo',
      { bodyLimit: MAX_PHOTO_BYTES, schema: { description: 'The body is the photo.', response } },
      async (request) => {
        const jpeg = await preparePhoto(request.body);
        return request.write((scope) => setPhoto(scope, jpeg));
      },
    );
  });
}
