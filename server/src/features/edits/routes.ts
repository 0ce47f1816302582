import { editSchema } from '@classbook/core/edits/edit';
import type { Feature } from '../../http/feature';
import { noContent } from '../../http/schemas';
import { applyEdit } from './service';

export const edits: Feature = {
  signedIn(app) {
    app.post(
      '/edits',
      {
        bodyLimit: 8 * 2 ** 20,
        schema: {
          description: 'Applies changes to studios, time off and classes: all of them, or none.',
          body: editSchema,
          response: { 204: noContent },
        },
      },
      async (request, reply) => {
        await request.write((scope) => applyEdit(scope, request.body));
        return reply.code(204).send();
      },
    );
  },
};
