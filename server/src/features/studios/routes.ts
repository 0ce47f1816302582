import {
  studioFieldsSchema,
  studioInputSchema,
  studioSchema,
} from '@classbook/core/studios/studio';
import { payChangePreviewSchema, studioTotalsSchema } from '@classbook/core/studios/totals';
import type { Feature } from '../../http/feature';
import { ownedBy, OWNER } from '../../http/owned';
import { idParams, pageOf, pageQuery, pageSchema } from '../../http/schemas';
import { addStudio, previewStudioChange, updateStudio } from './service';
import { getStudio, listStudios, totalsAt } from './store';

const replySchema = studioSchema.extend(OWNER);

export const studios: Feature = {
  signedIn(app) {
    app.get(
      '/studios',
      { schema: { querystring: pageQuery, response: { 200: pageSchema(replySchema) } } },
      async ({ scope, query }) => pageOf((await listStudios(scope)).map(ownedBy(scope)), query),
    );
    app.post(
      '/studios',
      { schema: { body: studioInputSchema, response: { 201: replySchema } } },
      async (request, reply) =>
        reply
          .code(201)
          .send(
            await request.write((scope) => addStudio(scope, request.body).then(ownedBy(scope))),
          ),
    );
    const patch = studioFieldsSchema.partial();
    const one = { params: idParams, response: { 200: replySchema } };
    app.get('/studios/:id', { schema: one }, ({ scope, params }) =>
      getStudio(scope, params.id).then(ownedBy(scope)),
    );
    app.patch(
      '/studios/:id',
      {
        schema: {
          ...one,
          body: patch,
          description:
            'A change of pay also changes the rate of the scheduled classes that it reaches.',
        },
      },
      (request) =>
        request.write((scope) =>
          updateStudio(scope, request.params.id, request.body).then(ownedBy(scope)),
        ),
    );
    app.post(
      '/studios/:id/preview',
      {
        schema: {
          description: 'What the same PATCH would do to its classes. Changes nothing.',
          params: idParams,
          body: patch,
          response: { 200: payChangePreviewSchema },
        },
      },
      ({ scope, params, body }) => previewStudioChange(scope, params.id, body),
    );
    app.get(
      '/studios/:id/totals',
      { schema: { params: idParams, response: { 200: studioTotalsSchema } } },
      async ({ scope, params }) => totalsAt(scope, await getStudio(scope, params.id)),
    );
  },
};
