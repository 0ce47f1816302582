import type { ErrorReply } from '@classbook/core/fields';
import { isAxiosError } from 'axios';

/** The code with which the server turned a request down, if it did. */
export function codeOf(error: unknown): string | undefined {
  return isAxiosError<ErrorReply | undefined>(error) ? error.response?.data?.code : undefined;
}
