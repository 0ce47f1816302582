import {
  bookingInputSchema,
  clientBookingSchema,
  paymentResultSchema,
  secretSchema,
} from '@classbook/core/bookings/booking';
import { z } from 'zod';
import type { App } from '../../http/feature';
import { idParams, noContent } from '../../http/schemas';
import { spend } from '../../http/limits';
import { takeBodiesAsBytes } from '../../http/rawBodies';
import type { Parts } from '../../parts';
import { hearWebhook, pay, readOwnBooking } from './paying';
import { book } from './reserving';
import { BOOKINGS, BOOKINGS_FOR_ADDRESS, limitedTo, VISITS } from './visitorLimits';

export const WEBHOOK_PATH = '/card-payments/webhook';

const withSecret = z.object({ secret: secretSchema });

export async function addClientRoutes(app: App, parts: Parts): Promise<void> {
  app.post(
    '/bookings',
    {
      onRequest: limitedTo(parts, BOOKINGS),
      schema: {
        body: bookingInputSchema,
        response: { 201: clientBookingSchema.extend(withSecret.shape) },
      },
    },
    async ({ body, ip }, reply) => {
      await spend(parts, BOOKINGS_FOR_ADDRESS, body.clientEmail);
      return reply.code(201).send(await book(parts, body, ip));
    },
  );

  const onRequest = limitedTo(parts, VISITS);
  app.get(
    '/bookings/:id',
    {
      onRequest,
      schema: { params: idParams, querystring: withSecret, response: { 200: clientBookingSchema } },
    },
    ({ params, query }) => readOwnBooking(parts, { ...params, ...query }),
  );
  app.post(
    '/bookings/:id/pay',
    {
      onRequest,
      schema: { params: idParams, body: withSecret, response: { 200: paymentResultSchema } },
    },
    ({ params, body }) => pay(parts, { ...params, ...body }),
  );

  await app.register(async (raw: App) => {
    // A signature covers the bytes as they were sent.
    takeBodiesAsBytes(raw);
    raw.post(
      WEBHOOK_PATH,
      { schema: { response: { 204: noContent } } },
      async ({ body, headers }, reply) => {
        await hearWebhook(parts, { body: Buffer.isBuffer(body) ? body : Buffer.alloc(0), headers });
        return reply.code(204).send();
      },
    );
  });
}
