import {
  studioFieldsSchema,
  studioInputSchema,
  studioSchema,
} from '@classbook/core/studios/studio';
import type { Feature } from '../../http/feature';
import { idParams, pageOf, pageQuery, pageSchema } from '../../http/schemas';
import { addStudio, updateStudio } from './service';
import { getStudio, listStudios } from './store';

export const studios: Feature = {
  signedIn(app) {
    app.get(
      '/studios',
      { schema: { querystring: pageQuery, response: { 200: pageSchema(studioSchema) } } },
      async ({ scope, query }) => pageOf(await listStudios(scope), query),
    );
    app.post(
      '/studios',
      { schema: { body: studioInputSchema, response: { 201: studioSchema } } },
      async (request, reply) =>
        reply.code(201).send(await request.write((scope) => addStudio(scope, request.body))),
    );
    const one = { params: idParams, response: { 200: studioSchema } };
    app.get('/studios/:id', { schema: one }, ({ scope, params }) => getStudio(scope, params.id));
    app.patch(
      '/studios/:id',
      { schema: { ...one, body: studioFieldsSchema.partial() } },
      (request) => request.write((scope) => updateStudio(scope, request.params.id, request.body)),
    );
  },
};
