import {
  accountPatchSchema,
  ownAccountSchema,
  type Account,
  type OwnAccount,
} from '@classbook/core/account/account';
import { proofSchema } from '@classbook/core/account/links';
import { pushTokenInputSchema, pushTokenSchema } from '@classbook/core/account/pushToken';
import type { Feature } from '../../http/feature';
import { sendDownload } from '../../http/files';
import { bearerTokenOf } from '../../http/guard';
import { spend, type Limit } from '../../http/limits';
import { noContent } from '../../http/schemas';
import { deleteAccount } from './deleting';
import { exportAccount } from './exporting';
import { registerPushToken } from './pushTokens';
import { updateAccount } from './service';
import { getAccount } from './store';

const EXPORTS: Limit = { of: 'exports', max: 20, minutes: 60 };

export const account: Feature = {
  signedIn(app, parts) {
    const response = { 200: ownAccountSchema };
    const asOwn = (stored: Account): OwnAccount => ({ ...stored, canMail: parts.mailer !== null });
    app.get('/account', { schema: { response } }, ({ scope }) => getAccount(scope).then(asOwn));
    app.patch('/account', { schema: { body: accountPatchSchema, response } }, (request) =>
      request.write((scope) => updateAccount(parts, scope, request.body)).then(asOwn),
    );
    app.delete(
      '/account',
      { schema: { body: proofSchema, response: { 204: noContent } } },
      async (request, reply) => {
        await deleteAccount(
          parts,
          { scope: request.scope, token: bearerTokenOf(request) },
          request.body,
        );
        return reply.code(204).send();
      },
    );
    app.get(
      '/account/export',
      { schema: { produces: ['application/zip'] } },
      async ({ scope }, reply) => {
        await spend(parts, EXPORTS, scope.instructorId);
        const content = await exportAccount(scope);
        return sendDownload(reply, {
          name: 'classbook-export.zip',
          type: 'application/zip',
          content,
        });
      },
    );
    app.post(
      '/push-tokens',
      { schema: { body: pushTokenInputSchema, response: { 200: pushTokenSchema } } },
      (request) => request.write((scope) => registerPushToken(scope, request.body)),
    );
  },
};
