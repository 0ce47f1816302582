import { z } from 'zod';
import { datesQuery } from '../../http/dates';
import type { App } from '../../http/feature';
import { sendDownload } from '../../http/files';
import { idParams } from '../../http/schemas';
import { getPdf } from './documents';
import { invoicesCsv, paymentsCsv } from './spreadsheets';

const pdfQuery = z.object({
  revision: z.coerce
    .number('The revision must be a number.')
    .int()
    .min(1)
    .optional()
    .describe('That revision as it was issued. Without it, the latest with what is paid today.'),
});

export function addFileRoutes(app: App): void {
  app.get(
    '/invoices/:id/pdf',
    { schema: { params: idParams, querystring: pdfQuery, produces: ['application/pdf'] } },
    async ({ scope, params, query }, reply) =>
      sendDownload(reply, {
        ...(await getPdf(scope, params.id, query.revision)),
        type: 'application/pdf',
      }),
  );
  for (const [name, write] of [
    ['invoices.csv', invoicesCsv],
    ['payments.csv', paymentsCsv],
  ] as const) {
    app.get(
      `/${name}`,
      { schema: { querystring: datesQuery, produces: ['text/csv'] } },
      async ({ scope, query }, reply) =>
        sendDownload(reply, {
          name,
          type: 'text/csv; charset=utf-8',
          content: await write(scope, query),
        }),
    );
  }
}
