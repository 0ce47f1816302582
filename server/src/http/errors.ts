import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ErrorReply } from '@classbook/core/fields';
import { invalid, Refusal, type RefusalKind } from '@classbook/core/refusal';
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { outageOf } from '../database/outages';

const STATUS: Record<RefusalKind, number> = {
  invalid: 400,
  unauthorised: 401,
  missing: 404,
  conflict: 409,
  tooLarge: 413,
  tooOften: 429,
  unavailable: 503,
};

/** Wording for the problems that a schema has no message of its own for. */
const describeIssue: z.core.$ZodErrorMap = (issue) => {
  const name = issue.path?.findLast((step) => typeof step === 'string') ?? 'The request body';
  if (issue.input === undefined) return `${name} is required.`;
  if (issue.code === 'invalid_type') return `${name} must be of type ${issue.expected}.`;
  if (issue.code === 'invalid_value') return `${name} must be one of: ${issue.values.join(', ')}.`;
  if (issue.code === 'too_big') return `${name} is above its limit of ${issue.maximum}.`;
  if (issue.code === 'too_small') return `${name} is below its minimum of ${issue.minimum}.`;
  return `${name} is not valid.`;
};

const MAX_ENTRIES = 10_000;
// One issue is all that is reported, and collecting millions would stall the server.
const PARSING = { error: describeIssue, abortEarly: true };

/** Zod checks every entry of a list before its length, so an absurd one is caught here first. */
function hasHugeList(data: unknown): boolean {
  const waiting = [data];
  while (waiting.length > 0) {
    const next = waiting.pop();
    if (typeof next !== 'object' || next === null || Buffer.isBuffer(next)) continue;
    const entries = Array.isArray(next) ? next : Object.values(next);
    if (entries.length > MAX_ENTRIES) return true;
    for (const entry of entries) if (typeof entry === 'object') waiting.push(entry);
  }
  return false;
}

export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (data) => {
    if (hasHugeList(data)) return { error: invalid('', 'A list holds at most 10,000 entries.') };
    const result = schema.safeParse(data ?? {}, PARSING);
    if (result.success) return { value: result.data };
    const [issue] = result.error.issues;
    return { error: invalid(issue?.path.join('.') ?? '', issue?.message ?? 'Bad input.') };
  };

function describe(error: FastifyError, request: FastifyRequest): [number, ErrorReply] {
  if (error instanceof Refusal) {
    const { kind, code, message, field } = error;
    return [STATUS[kind], { code, message, ...(field && { field }) }];
  }
  if (error.statusCode === 413) {
    const megabytes = Number((request.routeOptions.bodyLimit / 2 ** 20).toFixed(1));
    return [
      413,
      { code: 'too_large', message: `That is too large. The limit is ${megabytes} MB.` },
    ];
  }
  if (error.statusCode && error.statusCode < 500) {
    return [400, { code: 'invalid', message: error.message }];
  }
  const outage = outageOf(error);
  request.log.error(
    { route: request.routeOptions.url, err: error },
    outage?.code ?? 'server_error',
  );
  if (outage) return [503, outage];
  return [500, { code: 'server_error', message: 'The server could not do that. Try again.' }];
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const [status, body] = describe(error, request);
  void reply.code(status).type('application/json').send(body);
}

const UNREADABLE: Record<string, [number, string]> = {
  HPE_HEADER_OVERFLOW: [431, 'The address and headers are too long. The limit is 16 kB.'],
  ERR_HTTP_REQUEST_TIMEOUT: [408, 'The request took too long to arrive. Try again.'],
};

/** Answers what never became a request, in the shape of every other error. */
export function sendSocketError({ code }: { code: string }, socket: Socket): void {
  const [status, message] = UNREADABLE[code] ?? [400, 'That request could not be read.'];
  const body = JSON.stringify({ code: 'invalid', message });
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nContent-Type: application/json`;
  if (socket.writable)
    socket.write(`${head}\r\nContent-Length: ${body.length}\r\nConnection: close\r\n\r\n${body}`);
  socket.destroy();
}
