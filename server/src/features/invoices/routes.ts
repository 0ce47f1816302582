import { differenceSchema } from '@classbook/core/invoices/classChanges';
import {
  invoiceInputSchema,
  invoicePatchSchema,
  sendInputSchema,
} from '@classbook/core/invoices/inputs';
import {
  invoiceSchema,
  invoiceSummarySchema,
  type Invoice,
} from '@classbook/core/invoices/invoice';
import { clientSchema } from '@classbook/core/invoices/client';
import { creditInputSchema, refundInputSchema } from '@classbook/core/invoices/settling';
import type { FastifyRequest } from 'fastify';
import { inSnapshot, type Scope } from '../../database/scope';
import type { App, Feature } from '../../http/feature';
import { idempotencyKeyOf } from '../../http/guard';
import { idParams, pageOf, pageQuery, pageSchema } from '../../http/schemas';
import type { Parts } from '../../parts';
import { amendInvoice } from './amending';
import { applyCredit, refundCredit } from './credit';
import { keepAsBilled, listDifferences } from './differences';
import { draftInvoice } from './drafting';
import { addFileRoutes } from './fileRoutes';
import { markSent, prepareSending, voidInvoice } from './issuing';
import { invoiceQuery, listClients, listInvoices } from './listing';
import { mailInvoice } from './mailing';
import { addPaymentRoutes } from './paymentRoutes';
import { getInvoice } from './reading';

// Room for 1,000 lines of the longest text in any script.
const LINES_BODY_LIMIT = 2 * 2 ** 20;

/** Changes the invoice in the path, and answers with it as it then stands. */
function change(
  request: FastifyRequest & { params: { id: string } },
  work: (scope: Scope, id: string) => Promise<void>,
): Promise<Invoice> {
  const { id } = request.params;
  return request.write(async (scope) => {
    await work(scope, id);
    return getInvoice(scope, id);
  });
}

function addListRoutes(app: App): void {
  app.get(
    '/invoices',
    { schema: { querystring: invoiceQuery, response: { 200: pageSchema(invoiceSummarySchema) } } },
    ({ scope, query }) => listInvoices(scope, query),
  );
  app.get(
    '/invoices/differences',
    { schema: { querystring: pageQuery, response: { 200: pageSchema(differenceSchema) } } },
    async ({ scope, query }) => pageOf(await listDifferences(scope), query),
  );
  app.get(
    '/invoices/clients',
    { schema: { querystring: pageQuery, response: { 200: pageSchema(clientSchema) } } },
    async ({ scope, query }) => pageOf(await listClients(scope), query),
  );
}

function addInvoiceRoutes(app: App, parts: Parts): void {
  const oneInvoice = { params: idParams, response: { 200: invoiceSchema } };
  app.post(
    '/invoices',
    { schema: { body: invoiceInputSchema, response: { 201: invoiceSchema } } },
    async (request, reply) => {
      const invoice = await request.write(async (scope) =>
        getInvoice(scope, await draftInvoice(scope, request.body)),
      );
      return reply.code(201).send(invoice);
    },
  );
  app.get('/invoices/:id', { schema: oneInvoice }, ({ scope, params }) =>
    inSnapshot(scope, (frozen) => getInvoice(frozen, params.id)),
  );
  app.patch(
    '/invoices/:id',
    { schema: { ...oneInvoice, body: invoicePatchSchema }, bodyLimit: LINES_BODY_LIMIT },
    (request) => change(request, (scope, id) => amendInvoice(scope, id, request.body)),
  );
  for (const purpose of ['send', 'remind'] as const) {
    app.post(
      `/invoices/:id/${purpose}`,
      { schema: { ...oneInvoice, body: sendInputSchema } },
      (request) =>
        request.body.via === 'email'
          ? mailInvoice(parts, {
              scope: request.scope,
              id: request.params.id,
              purpose,
              input: request.body,
              key: idempotencyKeyOf(request),
              write: (work) => request.write(work),
            })
          : change(request, async (scope, id) =>
              markSent(scope, id, { purpose, revision: await prepareSending(scope, id, purpose) }),
            ),
    );
  }
  app.post('/invoices/:id/void', { schema: oneInvoice }, (request) => change(request, voidInvoice));
  app.post('/invoices/:id/keep-as-billed', { schema: oneInvoice }, (request) =>
    change(request, keepAsBilled),
  );
  app.post(
    '/invoices/:id/apply-credit',
    { schema: { ...oneInvoice, body: creditInputSchema } },
    (request) => change(request, (scope, id) => applyCredit(scope, id, request.body)),
  );
  app.post(
    '/invoices/:id/refund-credit',
    { schema: { ...oneInvoice, body: refundInputSchema } },
    (request) => change(request, (scope, id) => refundCredit(scope, id, request.body)),
  );
}

export const invoices: Feature = {
  signedIn(app, parts) {
    addListRoutes(app);
    addInvoiceRoutes(app, parts);
    addPaymentRoutes(app);
    addFileRoutes(app);
  },
};
