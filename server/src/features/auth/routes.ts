import { grantSchema, signInSchema, signUpSchema } from '@classbook/core/account/credentials';
import {
  linkDeliverySchema,
  linkRequestSchema,
  linkUseSchema,
  passwordChangeSchema,
} from '@classbook/core/account/links';
import type { Feature } from '../../http/feature';
import { bearerTokenOf, unlessRepeated } from '../../http/guard';
import { noContent } from '../../http/schemas';
import { confirmAddress, sendConfirmationLink, sendSignInLink, signInByLink } from './links';
import { changePassword, signIn, signUp } from './passwords';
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
    app.post(
      '/auth/magic-link',
      { schema: { body: linkRequestSchema, response: { 202: linkDeliverySchema } } },
      async ({ body, ip }, reply) => reply.code(202).send(await sendSignInLink(parts, body, ip)),
    );
    app.post(
      '/auth/magic-link/use',
      { schema: { body: linkUseSchema, response: { 200: grantSchema } } },
      ({ body }) => signInByLink(parts, body),
    );
  },

  signedIn(app, parts) {
    const response = { 204: noContent };
    app.post('/auth/sign-out', { schema: { response } }, async (request, reply) => {
      await request.write((scope) => revokeToken(scope, bearerTokenOf(request)));
      return reply.code(204).send();
    });
    app.post(
      '/auth/password',
      { schema: { body: passwordChangeSchema, response } },
      async (request, reply) => {
        const caller = { scope: request.scope, token: bearerTokenOf(request) };
        await unlessRepeated(request, () => changePassword(parts, caller, request.body));
        return reply.code(204).send();
      },
    );
    app.post(
      '/auth/confirmation',
      { schema: { response: { 202: linkDeliverySchema } } },
      async (request, reply) =>
        reply
          .code(202)
          .send(await unlessRepeated(request, () => sendConfirmationLink(parts, request.scope))),
    );
    app.post(
      '/auth/confirmation/use',
      { schema: { body: linkUseSchema.pick({ token: true }), response } },
      async (request, reply) => {
        await request.write((scope) => confirmAddress(scope, request.body.token));
        return reply.code(204).send();
      },
    );
  },
};
