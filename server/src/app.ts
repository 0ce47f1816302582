import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import { errorSchema } from '@classbook/core/fields';
import { missing } from '@classbook/core/refusal';
import Fastify from 'fastify';
import { jsonSchemaTransform, type ZodTypeProvider } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { sql } from 'kysely';
import { z } from 'zod';
import { version } from '../../package.json';
import { account } from './features/account/routes';
import { auth } from './features/auth/routes';
import { bookings } from './features/bookings/routes';
import { calendar } from './features/calendar/routes';
import { earnings } from './features/earnings/routes';
import { edits } from './features/edits/routes';
import { invoices } from './features/invoices/routes';
import { sessions } from './features/sessions/routes';
import { studios } from './features/studios/routes';
import { timeOff } from './features/timeOff/routes';
import { sendError, sendSocketError, validateWithZod } from './http/errors';
import type { App, Feature } from './http/feature';
import { guard } from './http/guard';
import { LOGGER } from './http/log';
import { serveWebApp } from './http/webApp';
import type { Parts } from './parts';

const FEATURES: Feature[] = [
  auth,
  account,
  studios,
  sessions,
  timeOff,
  edits,
  calendar,
  invoices,
  earnings,
  bookings,
];

export interface AppOptions {
  /** The folder of the web build. Without one, only the API is served. */
  webRoot?: string;
  /** Adds hooks or routes ahead of the app's own. */
  extend?: (app: App) => void;
}

function createFastify({ trustProxy }: Parts): App {
  const app = Fastify({
    trustProxy,
    logger: LOGGER,
    frameworkErrors: sendError,
    clientErrorHandler: sendSocketError,
    // Time for the largest upload on a poor signal.
    requestTimeout: 5 * 60_000,
    // A request that meets a server which is stopping is served, on a connection that then closes.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validateWithZod);
  // The tests hold replies to their schemas; doing so on every request would halve throughput.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => Promise.reject(missing('route')));
  // Many clients label a DELETE or a bare POST as JSON although it has no body.
  app.addHook('onRequest', async ({ headers }) => {
    const isEmpty = !headers['transfer-encoding'] && (headers['content-length'] ?? '0') === '0';
    if (isEmpty) delete headers['content-type'];
  });
  return app;
}

/** Fastify's own plugin for this would build the policy anew for every request. */
function addSecurityHeaders(app: App): void {
  const secure = helmet({
    contentSecurityPolicy: {
      // A phone on the same network reaches the server over plain HTTP.
      directives: { upgradeInsecureRequests: null, imgSrc: ["'self'", 'data:', 'blob:'] },
    },
  });
  app.addHook('onRequest', (request, reply, done) =>
    secure(request.raw, reply.raw, (error) => done(error as Error | undefined)),
  );
}

async function describeApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Classbook', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema = {}, ...route }) =>
      jsonSchemaTransform({
        ...route,
        schema: { ...schema, response: { ...(schema.response as object), default: errorSchema } },
      }),
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}

export async function buildApp(parts: Parts, { webRoot, extend }: AppOptions = {}): Promise<App> {
  const app = createFastify(parts);
  extend?.(app);
  addSecurityHeaders(app);
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await describeApi(app);

  app.get(
    '/health',
    { schema: { response: { 200: z.object({ ready: z.boolean() }) } } },
    async () => {
      await sql`select 1`.execute(parts.db);
      return { ready: true };
    },
  );
  if (webRoot) await serveWebApp(app, webRoot);
  for (const { open } of FEATURES) {
    if (open) await app.register(async (scope: App) => open(scope, parts));
  }
  await app.register(async (guarded: App) => {
    guard(guarded, parts);
    for (const { signedIn } of FEATURES) {
      if (signedIn) await guarded.register(async (scope: App) => signedIn(scope, parts));
    }
  });
  return app;
}
