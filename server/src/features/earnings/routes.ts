import { extraSchema, receiptSchema } from '@classbook/core/earnings/ledger';
import { earningsReportSchema } from '@classbook/core/earnings/report';
import type { Feature } from '../../http/feature';
import { sendDownload } from '../../http/files';
import { pageOf, pageQuery, pageSchema } from '../../http/schemas';
import { receiptsCsv } from './receiptsCsv';
import { daysAsked, earningsQuery, listExtras, listReceipts, reportEarnings } from './service';

export const earnings: Feature = {
  signedIn(app) {
    const querystring = earningsQuery.safeExtend(pageQuery.shape);
    app.get(
      '/earnings',
      { schema: { querystring: earningsQuery, response: { 200: earningsReportSchema } } },
      async ({ scope, query }) => reportEarnings(scope, await daysAsked(scope, query)),
    );
    app.get(
      '/earnings/extras',
      { schema: { querystring, response: { 200: pageSchema(extraSchema) } } },
      async ({ scope, query }) =>
        pageOf(await listExtras(scope, await daysAsked(scope, query)), query),
    );
    app.get(
      '/earnings/receipts',
      { schema: { querystring, response: { 200: pageSchema(receiptSchema) } } },
      async ({ scope, query }) =>
        pageOf(await listReceipts(scope, await daysAsked(scope, query)), query),
    );
    app.get(
      '/earnings/receipts.csv',
      { schema: { querystring: earningsQuery } },
      async ({ scope, query }, reply) => {
        const receipts = await listReceipts(scope, await daysAsked(scope, query));
        return sendDownload(reply, {
          name: `money-received-${query.from}-to-${query.to}.csv`,
          type: 'text/csv; charset=utf-8',
          content: await receiptsCsv(scope, receipts),
        });
      },
    );
  },
};
