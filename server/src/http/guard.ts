import { invalid } from '@classbook/core/refusal';
import type { FastifyRequest } from 'fastify';
import { withLock, type Scope } from '../database/scope';
import { ownerOfToken, signedOut } from '../features/auth/tokens';
import type { Parts } from '../parts';
import type { App } from './feature';
import { onlyOnce } from './receipts';

declare module 'fastify' {
  interface FastifyRequest {
    /** For reads. Inside `write`, use only the scope that it passes: this one would hang. */
    scope: Scope;
    /** Runs a write under the instructor's lock, and only once for each Idempotency-Key. */
    write: <Result>(work: (scope: Scope) => Promise<Result>) => Promise<Result>;
  }
}

export function bearerTokenOf(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

function write<Result>(
  this: FastifyRequest,
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  const key = this.headers['idempotency-key'];
  if (typeof key !== 'string' || key === '') return withLock(this.scope, work);
  if (key.length > 200) throw invalid('Idempotency-Key', 'Use a key of at most 200 characters.');
  const request = JSON.stringify([this.method, this.url, this.body]);
  return withLock(this.scope, (scope) => onlyOnce(scope, { key, request }, work));
}

/** Puts every route of this scope behind a token. */
export function guard(app: App, { db, now }: Parts): void {
  app.decorateRequest('scope');
  app.decorateRequest('write', write);
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });
  app.addHook('onRequest', async (request, reply) => {
    const at = now();
    const instructorId = await ownerOfToken(db, bearerTokenOf(request), at);
    if (!instructorId) throw signedOut();
    request.scope = { db, instructorId, now: at };
    reply.header('cache-control', 'no-store');
  });
}
