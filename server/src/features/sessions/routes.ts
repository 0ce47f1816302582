import {
  sessionFieldsSchema,
  sessionInputSchema,
  sessionPatchSchema,
  sessionSchema,
} from '@classbook/core/sessions/session';
import { z } from 'zod';
import type { Feature } from '../../http/feature';
import { idParams, noContent, pageSchema, sendJsonPage } from '../../http/schemas';
import { listSessions, sessionQuery } from './listing';
import { addSessions, removeSessions, updateSessions } from './service';
import { getSession } from './store';

const changedSchema = z.object({ items: z.array(sessionSchema) });

const removalExtent = z.object({
  scope: z.enum(['this', 'later', 'series']).default('this'),
  includeSettled: z
    .stringbool()
    .optional()
    .describe('Also change the series’ taught, invoiced and booked classes'),
});
const updateExtent = removalExtent.extend({ scope: z.enum(['this', 'later']).default('this') });

export const sessions: Feature = {
  signedIn(app) {
    app.get(
      '/sessions',
      { schema: { querystring: sessionQuery, response: { 200: pageSchema(sessionSchema) } } },
      async ({ scope, query }, reply) => sendJsonPage(reply, await listSessions(scope, query)),
    );
    app.post(
      '/sessions',
      { schema: { body: sessionInputSchema, response: { 201: changedSchema } } },
      async (request, reply) => {
        const items = await request.write((scope) => addSessions(scope, request.body));
        return reply.code(201).send({ items });
      },
    );
    app.get(
      '/sessions/:id',
      { schema: { params: idParams, response: { 200: sessionSchema } } },
      ({ scope, params }) => getSession(scope, params.id),
    );
    app.patch(
      '/sessions/:id',
      {
        schema: {
          params: idParams,
          querystring: updateExtent,
          body: sessionPatchSchema.extend({ base: sessionFieldsSchema.partial().optional() }),
          response: { 200: changedSchema },
        },
      },
      async (request) => {
        const { params, body, query } = request;
        return {
          items: await request.write((scope) => updateSessions(scope, params.id, body, query)),
        };
      },
    );
    app.delete(
      '/sessions/:id',
      { schema: { params: idParams, querystring: removalExtent, response: { 204: noContent } } },
      async (request, reply) => {
        await request.write((scope) => removeSessions(scope, request.params.id, request.query));
        return reply.code(204).send();
      },
    );
  },
};
