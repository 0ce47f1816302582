import { addMinutes, type Instant } from '@classbook/core/time/days';

const LONGEST_WAIT_MINUTES = 15;

export function nextTryAt(now: Instant, tries: number): Instant {
  return addMinutes(now, Math.min(2 ** tries, LONGEST_WAIT_MINUTES));
}

/** Logs no message, since one may quote a client's address. */
export function reportFailure(what: string, error: unknown): void {
  const { code, name } = Object(error) as Partial<NodeJS.ErrnoException>;
  console.error(`${what} failed: ${code ?? name}`);
}
