import { errorSchema, type ErrorReply } from '@classbook/core/fields';
import { Refusal } from '@classbook/core/refusal';
import { isAxiosError } from 'axios';
import { z } from 'zod';
import { NOT_ON_DEVICE } from '../loadable';

export interface Problem {
  message: string;
  field?: string;
}

/** No answer came from the app's own server: no signal, a time-out, or a network's sign-in page. */
export class Unreachable extends Error {
  constructor(isTimeOut: boolean = false) {
    super(
      isTimeOut
        ? 'The server took too long to answer. This needs a connection.'
        : 'This needs a connection, and the server cannot be reached.',
    );
  }
}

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
  return reply.data ?? { message: 'The server could not do that. Try again.' };
}

/** The server's reason, when it understood and said no, so that sending the same will not help. */
export function refusalIn(error: unknown): ErrorReply | undefined {
  const reply = isAxiosError(error) ? error.response : undefined;
  if (!reply || ![400, 404, 409, 413].includes(reply.status)) return undefined;
  return errorSchema.safeParse(reply.data).data;
}

export function isRefused(error: unknown): boolean {
  return refusalIn(error) !== undefined;
}

/** With a copy to show, being offline is no problem of the screen's: one strip says it for all. */
export function loadProblemOf(error: unknown, hasCopy: boolean): string | null {
  if (error instanceof Unreachable) return hasCopy ? null : NOT_ON_DEVICE;
  return error ? describeProblem(error).message : null;
}
