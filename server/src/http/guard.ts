import { invalid } from '@classbook/core/refusal';
import type { FastifyRequest } from 'fastify';
import { withLock, type Scope } from '../database/scope';
import { ownerOfToken, signedOut } from '../features/auth/tokens';
import type { Parts } from '../parts';
import type { App } from './feature';
import { onlyOnce, usedKeys } from './receipts';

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

export function idempotencyKeyOf(request: FastifyRequest): string | undefined {
  const key = request.headers['idempotency-key']?.toString() || undefined;
  if (key && key.length > 200) {
    throw invalid('Idempotency-Key', 'Use a key of at most 200 characters.');
  }
  return key;
}

function write<Result>(
  this: FastifyRequest,
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  const key = idempotencyKeyOf(this);
  if (!key) return withLock(this.scope, work);
  const request = JSON.stringify([this.method, this.url, this.body]);
  return withLock(this.scope, (scope) => onlyOnce(scope, { key, request }, work));
}

/**
 * Honours an Idempotency-Key for slow work that cannot hold the lock. The body is left out of the
 * receipt, since it may hold a password.
 */
export async function unlessRepeated<Result>(
  request: FastifyRequest,
  work: () => Promise<Result>,
): Promise<Result> {
  const key = idempotencyKeyOf(request);
  if (!key) return work();
  const isRepeat = (await usedKeys(request.scope, [key])).length > 0;
  const result = isRepeat ? undefined : await work();
  const receipt = { key, request: `${request.method} ${request.url}` };
  return withLock(request.scope, (scope) => onlyOnce(scope, receipt, async () => result as Result));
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
