import { grantSchema, signInSchema, signUpSchema } from '@classbook/core/account/credentials';
import type { Feature } from '../../http/feature';
import { bearerTokenOf } from '../../http/guard';
import { noContent } from '../../http/schemas';
import { signIn, signUp } from './service';
import { revokeToken } from './tokens';

export const auth: Feature = {
  open(app, parts) {
    app.post(
      '/auth/sign-up',
      { schema: { body: signUpSchema, response: { 201: grantSchema } } },
      async ({ body, ip }, reply) => reply.code(201).send(await signUp(parts, body, ip)),
    );
    app.post(
      '/auth/sign-in',
      { schema: { body: signInSchema, response: { 200: grantSchema } } },
      ({ body, ip }) => signIn(parts, body, ip),
    );
  },

  signedIn(app) {
    app.post(
      '/auth/sign-out',
      { schema: { response: { 204: noContent } } },
      async (request, reply) => {
        await request.write((scope) => revokeToken(scope, bearerTokenOf(request)));
        return reply.code(204).send();
      },
    );
  },
};
