import fastifyStatic from '@fastify/static';
import { missing } from '@classbook/core/refusal';
import type { App } from './feature';

/** Serves the web build under /app/, where any path that is not a file is one of its screens. */
export async function serveWebApp(app: App, root: string): Promise<void> {
  app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
  await app.register(
    async (web) => {
      await web.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        setHeaders(response, path) {
          if (path.endsWith('sw.js')) response.setHeader('service-worker-allowed', '/app');
          const isNamedByContent = /[0-9a-f]{32}/.test(path.slice(root.length));
          response.setHeader(
            'cache-control',
            isNamedByContent ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      });
      web.setNotFoundHandler((request, reply) => {
        if (!['GET', 'HEAD'].includes(request.method) || /^[^?]*\.\w+(\?|$)/.test(request.url))
          throw missing('file');
        return reply.code(200).sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
