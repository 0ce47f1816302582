import { eventInputSchema, eventPatchSchema, eventSchema } from '@classbook/core/events/event';
import type { App } from '../../http/feature';
import { idParams, pageOf, pageQuery, pageSchema } from '../../http/schemas';
import type { Parts } from '../../parts';
import { addEvent, cancelEvent, updateEvent } from './service';
import { findEvents, getEvent } from './store';

export function addEventRoutes(app: App, parts: Parts): void {
  app.get(
    '/events',
    { schema: { querystring: pageQuery, response: { 200: pageSchema(eventSchema) } } },
    async ({ scope, query }) => pageOf(await findEvents(scope), query),
  );
  app.post(
    '/events',
    { schema: { body: eventInputSchema, response: { 201: eventSchema } } },
    async (request, reply) =>
      reply.code(201).send(await request.write((scope) => addEvent(parts, scope, request.body))),
  );
  const one = { params: idParams, response: { 200: eventSchema } };
  app.get('/events/:id', { schema: one }, ({ scope, params }) => getEvent(scope, params.id));
  app.patch('/events/:id', { schema: { ...one, body: eventPatchSchema } }, (request) =>
    request.write((scope) => updateEvent(parts, scope, request.params.id, request.body)),
  );
  app.post(
    '/events/:id/cancel',
    { schema: { ...one, description: 'Tells and refunds everyone who has a ticket.' } },
    (request) => request.write((scope) => cancelEvent(parts, scope, request.params.id)),
  );
}
