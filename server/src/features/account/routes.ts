import {
  accountPatchSchema,
  ownAccountSchema,
  type Account,
  type OwnAccount,
} from '@classbook/core/account/account';
import { pushTokenInputSchema, pushTokenSchema } from '@classbook/core/account/pushToken';
import type { Feature } from '../../http/feature';
import { registerPushToken } from './pushTokens';
import { updateAccount } from './service';
import { getAccount } from './store';

export const account: Feature = {
  signedIn(app, parts) {
    const response = { 200: ownAccountSchema };
    const asOwn = (stored: Account): OwnAccount => ({ ...stored, canMail: parts.mailer !== null });
    app.get('/account', { schema: { response } }, ({ scope }) => getAccount(scope).then(asOwn));
    app.patch('/account', { schema: { body: accountPatchSchema, response } }, (request) =>
      request.write((scope) => updateAccount(scope, request.body)).then(asOwn),
    );
    app.post(
      '/push-tokens',
      { schema: { body: pushTokenInputSchema, response: { 200: pushTokenSchema } } },
      (request) => request.write((scope) => registerPushToken(scope, request.body)),
    );
  },
};
