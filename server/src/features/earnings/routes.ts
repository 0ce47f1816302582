import { earningsReportSchema } from '@classbook/core/earnings/report';
import type { Feature } from '../../http/feature';
import { earningsQuery, reportEarnings } from './service';

export const earnings: Feature = {
  signedIn(app) {
    app.get(
      '/earnings',
      { schema: { querystring: earningsQuery, response: { 200: earningsReportSchema } } },
      ({ scope, query }) => reportEarnings(scope, query),
    );
  },
};
