import { timeOffSchema } from '@classbook/core/sessions/timeOff';
import type { Feature } from '../../http/feature';
import { pageOf, pageQuery, pageSchema } from '../../http/schemas';
import { listTimeOff } from './store';

export const timeOff: Feature = {
  signedIn(app) {
    app.get(
      '/time-off',
      { schema: { querystring: pageQuery, response: { 200: pageSchema(timeOffSchema) } } },
      async ({ scope, query }) => pageOf(await listTimeOff(scope), query),
    );
  },
};
