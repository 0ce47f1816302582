import type { FastifyReply, FastifyRequest } from 'fastify';
import { spend, type Limit } from '../../http/limits';
import type { Parts } from '../../parts';

// A whole class may share one studio's network address.
export const VISITS: Limit = { of: 'requests', max: 1200, minutes: 10 };
export const BOOKINGS: Limit = { of: 'bookings', max: 100, minutes: 60 };
export const FOLLOWS: Limit = { of: 'follows', max: 100, minutes: 60 };

// Each of these can mail whatever address is typed.
export const BOOKINGS_FOR_ADDRESS: Limit = {
  of: 'bookings for that address',
  max: 20,
  minutes: 60,
};
export const FOLLOWS_FOR_ADDRESS: Limit = { of: 'follows for that address', max: 10, minutes: 60 };

/** Counts a public request against its network address, and keeps the reply out of caches. */
export function limitedTo(
  parts: Parts,
  limit: Limit,
): (request: Pick<FastifyRequest, 'ip'>, reply: Pick<FastifyReply, 'raw'>) => Promise<void> {
  return async (request, reply) => {
    reply.raw.setHeader('cache-control', 'no-store');
    await spend(parts, limit, request.ip);
  };
}
