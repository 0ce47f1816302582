import {
  sessionFieldsSchema,
  sessionInputSchema,
  sessionPatchSchema,
  sessionSchema,
} from '@classbook/core/sessions/session';
import { z } from 'zod';
import type { Feature } from '../../http/feature';
import { ownedBy, OWNER } from '../../http/owned';
import { idParams, noContent, pageSchema, sendJson } from '../../http/schemas';
import { listSessions, billableQuery, sessionQuery } from './listing';
import { addSessions, removeSessions, updateSessions } from './service';
import { getSession } from './store';

const replySchema = sessionSchema.extend(OWNER);
const changedSchema = z.object({ items: z.array(replySchema) });

// Billable classes are listed here too, since they are the same list with a filter.
const listed = { 200: pageSchema(replySchema) };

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
      { schema: { querystring: sessionQuery, response: listed } },
      async ({ scope, query }, reply) => sendJson(reply, await listSessions(scope, query)),
    );
    app.get(
      '/invoices/billable',
      { schema: { querystring: billableQuery, response: listed } },
      async ({ scope, query }, reply) =>
        sendJson(reply, await listSessions(scope, { ...query, only: 'billable' })),
    );
    app.post(
      '/sessions',
      { schema: { body: sessionInputSchema, response: { 201: changedSchema } } },
      async (request, reply) => {
        const items = await request.write((scope) => addSessions(scope, request.body));
        return reply.code(201).send({ items: items.map(ownedBy(request.scope)) });
      },
    );
    app.get(
      '/sessions/:id',
      { schema: { params: idParams, response: { 200: replySchema } } },
      ({ scope, params }) => getSession(scope, params.id).then(ownedBy(scope)),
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
        const items = await request.write((scope) => updateSessions(scope, params.id, body, query));
        return { items: items.map(ownedBy(request.scope)) };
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
