import { bookingKindSchema, bookingSchema } from '@classbook/core/bookings/booking';
import { idSchema } from '@classbook/core/fields';
import type { App, Feature } from '../../http/feature';
import { idParams, pageOf, pageQuery, pageSchema } from '../../http/schemas';
import type { Parts } from '../../parts';
import { addEventRoutes } from '../events/routes';
import { getEvent } from '../events/store';
import { addPublicRoutes } from '../profile/publicRoutes';
import { addProfileRoutes } from '../profile/routes';
import { advanceCharge } from './charging';
import { addClientRoutes } from './clientRoutes';
import { runErrandsAfterWrites, runErrandsUntilClosed } from './errands';
import { callOff, setCheckedIn } from './outcomes';
import { findBookings, getBooking } from './store';

const bookingQuery = pageQuery.extend({
  eventId: idSchema.optional(),
  kind: bookingKindSchema.optional(),
});

function addBookingRoutes(app: App, parts: Parts): void {
  app.get(
    '/bookings',
    { schema: { querystring: bookingQuery, response: { 200: pageSchema(bookingSchema) } } },
    async ({ scope, query }) => {
      if (query.eventId) await getEvent(scope, query.eventId);
      return pageOf(await findBookings(scope, query), query);
    },
  );

  const one = { params: idParams, response: { 200: bookingSchema } };
  app.patch(
    '/bookings/:id',
    { schema: { ...one, body: bookingSchema.pick({ checkedIn: true }) } },
    (request) =>
      request.write((scope) => setCheckedIn(scope, request.params.id, request.body.checkedIn)),
  );
  app.post(
    '/bookings/:id/cancel',
    {
      schema: {
        ...one,
        description: 'Frees the place, tells the client and refunds any card payment.',
      },
    },
    async (request) => {
      const { id } = request.params;
      await request.write(async (scope) => callOff(parts, scope, [await getBooking(scope, id)]));
      await advanceCharge(parts, { instructorId: request.scope.instructorId, id }, 'ifDue');
      return getBooking(request.scope, id);
    },
  );
}

/** The public side: the profile, its followers, events, and bookings with their payments. */
export const bookings: Feature = {
  async open(app, parts) {
    runErrandsUntilClosed(app, parts);
    runErrandsAfterWrites(app, parts);
    addPublicRoutes(app, parts);
    await addClientRoutes(app, parts);
  },
  async signedIn(app, parts) {
    runErrandsAfterWrites(app, parts);
    addBookingRoutes(app, parts);
    addEventRoutes(app, parts);
    await addProfileRoutes(app, parts);
  },
};
