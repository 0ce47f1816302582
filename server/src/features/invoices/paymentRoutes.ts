import { idSchema } from '@classbook/core/fields';
import { paymentInputSchema } from '@classbook/core/invoices/inputs';
import { paymentSchema } from '@classbook/core/invoices/invoice';
import { transferInputSchema } from '@classbook/core/invoices/settling';
import { z } from 'zod';
import { datesQuery } from '../../http/dates';
import type { App } from '../../http/feature';
import { idParams, pageOf, pageQuery, pageSchema } from '../../http/schemas';
import { listPayments, recordPayment, recordTransfer, reversePayment } from './payments';

const paymentQuery = datesQuery.safeExtend({ ...pageQuery.shape, invoiceId: idSchema.optional() });

export function addPaymentRoutes(app: App): void {
  app.get(
    '/payments',
    { schema: { querystring: paymentQuery, response: { 200: pageSchema(paymentSchema) } } },
    async ({ scope, query }) => pageOf(await listPayments(scope, query), query),
  );
  app.post(
    '/payments',
    { schema: { body: paymentInputSchema, response: { 201: paymentSchema } } },
    async (request, reply) => {
      const payment = await request.write((scope) => recordPayment(scope, request.body));
      return reply.code(201).send(payment);
    },
  );
  app.post(
    '/payments/transfer',
    {
      schema: {
        body: transferInputSchema,
        response: { 201: z.object({ items: z.array(paymentSchema) }) },
      },
    },
    async (request, reply) => {
      const items = await request.write((scope) => recordTransfer(scope, request.body));
      return reply.code(201).send({ items });
    },
  );
  app.post(
    '/payments/:id/reverse',
    { schema: { params: idParams, response: { 200: paymentSchema } } },
    (request) => request.write((scope) => reversePayment(scope, request.params.id)),
  );
}
