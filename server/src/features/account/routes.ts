import { accountPatchSchema, accountSchema } from '@classbook/core/account/account';
import type { Feature } from '../../http/feature';
import { updateAccount } from './service';
import { getAccount } from './store';

export const account: Feature = {
  signedIn(app) {
    const response = { 200: accountSchema };
    app.get('/account', { schema: { response } }, ({ scope }) => getAccount(scope));
    app.patch('/account', { schema: { body: accountPatchSchema, response } }, (request) =>
      request.write((scope) => updateAccount(scope, request.body)),
    );
  },
};
