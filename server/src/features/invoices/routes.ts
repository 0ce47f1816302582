import {
  invoiceInputSchema,
  invoicePatchSchema,
  invoiceSchema,
  invoiceSummarySchema,
  sendInputSchema,
  type Revision,
} from '@classbook/core/invoices/invoice';
import { sessionSchema } from '@classbook/core/sessions/session';
import { z } from 'zod';
import type { Feature } from '../../http/feature';
import { idParams, pageSchema } from '../../http/schemas';
import { listSessions, sessionQuery } from '../sessions/listing';
import { amendInvoice } from './amending';
import { draftInvoice } from './drafting';
import { sendInvoice, voidInvoice } from './issuing';
import { addPaymentRoutes } from './paymentRoutes';
import { getInvoice, getRevision, invoiceQuery, listInvoices } from './reading';

const billableQuery = sessionQuery.omit({ only: true, order: true });

const pdfQuery = z.object({
  revision: z.coerce
    .number('The revision must be a number.')
    .int()
    .min(1)
    .optional()
    .describe('The latest, unless given'),
});

function fileNameOf({ number, revision }: Revision): string {
  return `${number.replace(/[^\w-]+/g, '_')}${revision > 1 ? `-r${revision}` : ''}.pdf`;
}

export const invoices: Feature = {
  signedIn(app) {
    const oneInvoice = { params: idParams, response: { 200: invoiceSchema } };

    app.get(
      '/invoices/billable',
      { schema: { querystring: billableQuery, response: { 200: pageSchema(sessionSchema) } } },
      ({ scope, query }) => listSessions(scope, { ...query, only: 'billable' }),
    );
    app.get(
      '/invoices',
      {
        schema: { querystring: invoiceQuery, response: { 200: pageSchema(invoiceSummarySchema) } },
      },
      ({ scope, query }) => listInvoices(scope, query),
    );
    app.post(
      '/invoices',
      { schema: { body: invoiceInputSchema, response: { 201: invoiceSchema } } },
      async (request, reply) => {
        const invoice = await request.write((scope) => draftInvoice(scope, request.body));
        return reply.code(201).send(invoice);
      },
    );
    app.get('/invoices/:id', { schema: oneInvoice }, ({ scope, params }) =>
      getInvoice(scope, params.id),
    );
    app.patch('/invoices/:id', { schema: { ...oneInvoice, body: invoicePatchSchema } }, (request) =>
      request.write((scope) => amendInvoice(scope, request.params.id, request.body)),
    );
    app.post(
      '/invoices/:id/send',
      { schema: { ...oneInvoice, body: sendInputSchema } },
      (request) => request.write((scope) => sendInvoice(scope, request.params.id, request.body)),
    );
    app.post('/invoices/:id/void', { schema: oneInvoice }, (request) =>
      request.write((scope) => voidInvoice(scope, request.params.id)),
    );
    app.get(
      '/invoices/:id/pdf',
      { schema: { params: idParams, querystring: pdfQuery, produces: ['application/pdf'] } },
      async ({ scope, params, query }, reply) => {
        const revision = await getRevision(scope, params.id, query.revision);
        // Loaded on first use, since pdfkit would slow every start.
        const { drawInvoice } = await import('./pdf/drawInvoice');
        const pdf = await drawInvoice(revision);
        return reply
          .type('application/pdf')
          .header('content-disposition', `attachment; filename="${fileNameOf(revision)}"`)
          .send(pdf);
      },
    );
    addPaymentRoutes(app);
  },
};
