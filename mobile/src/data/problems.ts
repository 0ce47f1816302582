import { errorSchema } from '@classbook/core/fields';
import { Refusal } from '@classbook/core/refusal';
import { isAxiosError } from 'axios';
import { z } from 'zod';

export interface Problem {
  message: string;
  field?: string;
}

const OFFLINE = 'This needs a connection, and the server cannot be reached.';

export function describeProblem(error: unknown): Problem {
  if (error instanceof Refusal) return { message: error.message, field: error.field };
  if (error instanceof z.ZodError && error.issues[0]) {
    const { message, path } = error.issues[0];
    return { message, field: String(path.at(-1)) };
  }
  if (!isAxiosError(error)) {
    return { message: error instanceof Error ? error.message : 'Something went wrong.' };
  }
  const reply = errorSchema.safeParse(error.response?.data);
  if (reply.success) return reply.data;
  if (error.code === 'ECONNABORTED') return { message: 'The server took too long to answer.' };
  return { message: error.response ? 'The server could not do that. Try again.' : OFFLINE };
}

/** The server itself understood and said no, so that sending the same again will not help. */
export function isRefused(error: unknown): boolean {
  const reply = isAxiosError(error) ? error.response : undefined;
  return (
    reply !== undefined &&
    [400, 404, 409, 413].includes(reply.status) &&
    errorSchema.safeParse(reply.data).success
  );
}
