import { eventSchema } from '@classbook/core/events/event';
import type { Feature } from '../../http/feature';
import { pageOf, pageQuery, pageSchema } from '../../http/schemas';
import { findEvents } from '../events/store';

export const bookings: Feature = {
  signedIn(app) {
    app.get(
      '/events',
      { schema: { querystring: pageQuery, response: { 200: pageSchema(eventSchema) } } },
      async ({ scope, query }) => pageOf(await findEvents(scope), query),
    );
  },
};
