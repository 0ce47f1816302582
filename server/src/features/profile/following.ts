import { randomUUID } from 'node:crypto';
import type { Account } from '@classbook/core/account/account';
import { publicNameOf, shareLinkOf, type Following } from '@classbook/core/bookings/profile';
import { formatPrice, formatWhenInZone } from '@classbook/core/bookings/wording';
import type { TicketedEvent } from '@classbook/core/events/event';
import { missing } from '@classbook/core/refusal';
import { addMinutes } from '@classbook/core/time/days';
import { checkQuota } from '../../database/quotas';
import { withLock, type Scope } from '../../database/scope';
import { scopeOf, type Parts } from '../../parts';
import { newSecret } from '../../secrets';
import { getAccount } from '../account/store';
import { dropLettersTo, queueLetters, type Letter } from '../bookings/letters';
import { deleteFollower, findFollowerRows, saveFollower, type FollowerRow } from './followerStore';
import { withProfileLock } from './reading';

const ASK_AGAIN_MINUTES = 60;

const linkOf = (parts: Parts, { token }: FollowerRow): string =>
  `${parts.publicUrl()}/app/following/${token}`;

function letterTo(
  parts: Parts,
  follower: FollowerRow,
  mail: Pick<Letter, 'senderName' | 'subject' | 'text'>,
): Letter {
  const link = linkOf(parts, follower);
  return {
    ...mail,
    to: follower.email,
    followerId: follower.id,
    text: `${mail.text}\n\nUnsubscribe: ${link}`,
    headers: { 'List-Unsubscribe': `<${link}>` },
  };
}

/** Stores the follow at once, and asks the address to confirm it. The caller learns nothing. */
export async function follow(parts: Parts, handle: string, email: string): Promise<void> {
  await withProfileLock(parts, handle, async (scope) => {
    const { db, instructorId, now } = scope;
    const [known] = await findFollowerRows(db, { instructorId, email });
    if (known && (known.confirmed || now < addMinutes(known.askedAt, ASK_AGAIN_MINUTES))) return;
    const fresh = {
      instructorId,
      id: randomUUID(),
      email,
      confirmed: 0,
      token: newSecret(),
      createdAt: now,
    };
    const follower = { ...(known ?? fresh), askedAt: now };
    await saveFollower(scope, follower);
    if (!known) await checkQuota(scope, 'followers');
    await dropLettersTo(scope, follower.id);
    const name = publicNameOf(await getAccount(scope));
    const letter = letterTo(parts, follower, {
      senderName: name,
      subject: `Confirm that you want to follow ${name}`,
      text: `To get an e-mail when ${name} publishes an event, confirm here: ${linkOf(parts, follower)}\n\nIf you did not ask for this, do nothing and you will hear no more.`,
    });
    await queueLetters(parts, scope, [letter]);
  });
}

/** Reads, confirms or ends the follow that a mailed link belongs to. */
export async function actOnFollow(
  parts: Parts,
  token: string,
  action: 'read' | 'confirm' | 'end',
): Promise<Following> {
  async function find(scope: Pick<Scope, 'db'>): Promise<FollowerRow> {
    const [follower] = await findFollowerRows(scope.db, { token });
    if (!follower) throw missing('subscription');
    return follower;
  }
  const { instructorId, confirmed } = await find(parts);
  const scope = scopeOf(parts, instructorId);
  const displayName = publicNameOf(await getAccount(scope));
  if (action === 'read') return { displayName, confirmed: confirmed === 1 };
  await withLock(scope, async (locked) => {
    const follower = await find(locked);
    if (action === 'confirm') return saveFollower(locked, { ...follower, confirmed: 1 });
    await dropLettersTo(locked, follower.id);
    await deleteFollower(locked, follower.id);
  });
  return { displayName, confirmed: action === 'confirm' };
}

export async function announceEvent(
  parts: Parts,
  scope: Scope,
  account: Account,
  event: TicketedEvent,
): Promise<void> {
  const name = publicNameOf(account);
  const when = formatWhenInZone(event, account.timeZone);
  const facts = [event.title, when, event.venue, formatPrice(event, account.currency, name)];
  const text = [
    facts.filter(Boolean).join('\n'),
    event.description,
    `Book a seat: ${shareLinkOf(parts.publicUrl(), account.handle ?? '')}`,
  ];
  const mail = {
    senderName: name,
    subject: `New from ${name}: ${event.title}`,
    text: text.filter(Boolean).join('\n\n'),
  };
  const followers = await findFollowerRows(scope.db, {
    instructorId: scope.instructorId,
    confirmed: 1,
  });
  await queueLetters(
    parts,
    scope,
    followers.map((follower) => letterTo(parts, follower, mail)),
  );
}
