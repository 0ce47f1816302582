/**
 * invalid: bad input. missing: no such record. conflict: a rule forbids it as things stand.
 * unavailable: something that the server leans on is down, so the same request may work later.
 */
export type RefusalKind =
  'invalid' | 'unauthorised' | 'missing' | 'conflict' | 'tooLarge' | 'tooOften' | 'unavailable';

/** A request that the rules turn down. Its message is fit to show to the user. */
export class Refusal extends Error {
  constructor(
    readonly kind: RefusalKind,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export function invalid(field: string, message: string): Refusal {
  return new Refusal('invalid', 'invalid', message, field);
}

export function missing(noun: string): Refusal {
  return new Refusal('missing', 'not_found', `That ${noun} was not found.`);
}

export function conflict(code: string, message: string, field?: string): Refusal {
  return new Refusal('conflict', code, message, field);
}
