import type { ErrorReply } from '@classbook/core/fields';
import { invalid, Refusal, type RefusalKind } from '@classbook/core/refusal';
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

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

export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (data) => {
    const result = schema.safeParse(data ?? {}, { error: describeIssue });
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
  // The driver's other fields can quote a row, so only these are logged.
  request.log.error({ route: request.routeOptions.url, code: error.code, stack: error.stack });
  return [500, { code: 'server_error', message: 'The server could not do that. Try again.' }];
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const [status, body] = describe(error, request);
  void reply.code(status).type('application/json').send(body);
}
