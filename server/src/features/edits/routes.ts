import { editSchema } from '@classbook/core/edits/edit';
import { syncReplySchema, syncRequestSchema } from '@classbook/core/edits/sync';
import type { Feature } from '../../http/feature';
import { noContent } from '../../http/schemas';
import { applyEdit } from './service';
import { sync } from './sync';

const BODY_LIMIT = 8 * 2 ** 20;

export const edits: Feature = {
  signedIn(app) {
    app.post(
      '/edits',
      {
        bodyLimit: BODY_LIMIT,
        schema: {
          description: 'Applies changes to studios, time off and classes: all of them, or none.',
          body: editSchema,
          response: { 204: noContent },
        },
      },
      async (request, reply) => {
        await request.write(async (scope) => void (await applyEdit(scope, request.body)));
        return reply.code(204).send();
      },
    );
    app.post(
      '/sync',
      {
        bodyLimit: BODY_LIMIT,
        schema: {
          description: 'Applies a device’s queued edits, and gives what it lacks of the schedule.',
          body: syncRequestSchema,
          response: { 200: syncReplySchema },
        },
      },
      ({ scope, body }) => sync(scope, body),
    );
  },
};
