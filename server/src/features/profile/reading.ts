import type { Account } from '@classbook/core/account/account';
import { needsCard, typedHandleSchema, type Priced } from '@classbook/core/bookings/booking';
import { publicNameOf, type PublicProfile } from '@classbook/core/bookings/profile';
import { bookableDays, freeSlots } from '@classbook/core/bookings/slots';
import { missing } from '@classbook/core/refusal';
import { spanOf } from '@classbook/core/time/periods';
import { withLock, type Scope } from '../../database/scope';
import { scopeOf, type Parts } from '../../parts';
import { getAccount } from '../account/store';
import { findBusySpans } from '../bookings/availability';
import { findEvents } from '../events/store';
import { findPublicClasses, ownerOfPublished } from './store';

/** An unpublished profile looks exactly like one that does not exist. */
export async function scopeOfProfile(parts: Parts, typedHandle: string): Promise<Scope> {
  const { data: handle } = typedHandleSchema.safeParse(typedHandle);
  const instructorId = handle && (await ownerOfPublished(parts.db, handle));
  if (!instructorId) throw missing('profile');
  return scopeOf(parts, instructorId);
}

/** A visitor's write. It looks again under the lock, since she may just have unpublished. */
export async function withProfileLock<Result>(
  parts: Parts,
  handle: string,
  work: (locked: Scope) => Promise<Result>,
): Promise<Result> {
  return withLock(await scopeOfProfile(parts, handle), async (scope) => {
    if (!(await getAccount(scope)).published) throw missing('profile');
    return work(scope);
  });
}

/** Names each field, so that one added to a record later stays private. */
export async function composeProfile(
  parts: Parts,
  scope: Scope,
  account: Account,
): Promise<PublicProfile> {
  const { timeZone, clientsPayDirectly } = account;
  const offerOf = (item: Priced): Priced & { bookable: boolean } => ({
    price: item.price,
    clientsPayDirectly: item.clientsPayDirectly,
    bookable: !needsCard(item) || parts.processor !== null,
  });
  const events = await findEvents(scope, { endsAfter: scope.now });
  const ahead = spanOf(bookableDays(scope.now, timeZone), timeZone);
  return {
    handle: account.handle ?? '',
    displayName: publicNameOf(account),
    bio: account.bio,
    disciplines: account.disciplines,
    photoUrl: account.photoUrl,
    currency: account.currency,
    timeZone,
    sendsMail: parts.mailer !== null,
    session: {
      ...offerOf({ price: account.sessionPrice, clientsPayDirectly }),
      minutes: account.sessionMinutes,
    },
    classes: await findPublicClasses(scope),
    events: events
      .filter(({ published, cancelled, start }) => published && !cancelled && start > scope.now)
      .map((event) => ({
        id: event.id,
        title: event.title,
        description: event.description,
        venue: event.venue,
        start: event.start,
        end: event.end,
        ...offerOf(event),
        seatsLeft: event.seatsLeft,
        soldOut: event.confirmed >= event.capacity,
      })),
    slots: freeSlots(account, await findBusySpans(scope, ahead, account), scope.now),
  };
}
