import { followingSchema, publicProfileSchema } from '@classbook/core/bookings/profile';
import { emailSchema } from '@classbook/core/fields';
import { missing } from '@classbook/core/refusal';
import { z } from 'zod';
import type { App } from '../../http/feature';
import { spend } from '../../http/limits';
import { idParams } from '../../http/schemas';
import type { Parts } from '../../parts';
import { getAccount } from '../account/store';
import { FOLLOWS, FOLLOWS_FOR_ADDRESS, limitedTo, VISITS } from '../bookings/visitorLimits';
import { addAppLinks } from './appLinks';
import { actOnFollow, follow } from './following';
import { composeProfile, scopeOfProfile } from './reading';
import { sendSharePage } from './sharePage';
import { findPhoto } from './store';

const byHandle = z.object({ handle: z.string() });
const FOLLOW_ACTIONS = [
  ['GET', 'read'],
  ['POST', 'confirm'],
  ['DELETE', 'end'],
] as const;

export function addPublicRoutes(app: App, parts: Parts): void {
  const onRequest = limitedTo(parts, VISITS);
  addAppLinks(app, parts);

  app.get(
    '/@:handle',
    { onRequest, schema: { hide: true, params: byHandle } },
    ({ params }, reply) => sendSharePage(parts, params.handle, reply),
  );
  app.get(
    '/public/:handle',
    { onRequest, schema: { params: byHandle, response: { 200: publicProfileSchema } } },
    async ({ params }) => {
      const scope = await scopeOfProfile(parts, params.handle);
      return composeProfile(parts, scope, await getAccount(scope));
    },
  );
  app.get('/photos/:id', { onRequest, schema: { params: idParams } }, async ({ params }, reply) => {
    const photo = await findPhoto(parts.db, params);
    if (!photo) throw missing('photo');
    return reply
      .type('image/jpeg')
      .header('cache-control', 'private, max-age=86400')
      .header('cross-origin-resource-policy', 'cross-origin')
      .send(photo);
  });

  app.post(
    '/public/:handle/follow',
    {
      onRequest: limitedTo(parts, FOLLOWS),
      schema: {
        params: byHandle,
        body: z.object({ email: emailSchema }),
        response: { 202: z.object({}) },
      },
    },
    async ({ params, body }, reply) => {
      await spend(parts, FOLLOWS_FOR_ADDRESS, body.email);
      await follow(parts, params.handle, body.email);
      return reply.code(202).send({});
    },
  );
  for (const [method, action] of FOLLOW_ACTIONS) {
    app.route({
      method,
      url: '/following/:token',
      onRequest,
      schema: {
        description: 'A follower’s own link: GET reads it, POST confirms it and DELETE ends it.',
        params: z.object({ token: z.string().regex(/^[\w-]+$/, 'That link is not complete.') }),
        response: { 200: followingSchema },
      },
      handler: ({ params }) => actOnFollow(parts, params.token, action),
    });
  }
}
