import { randomUUID } from 'node:crypto';
import type { Grant } from '@classbook/core/account/credentials';
import {
  LINK_MINUTES,
  type LinkDelivery,
  type LinkRequest,
  type LinkUse,
} from '@classbook/core/account/links';
import { conflict, Refusal } from '@classbook/core/refusal';
import { MailFailure } from '../../adapters/mail';
import { withLock, type Scope } from '../../database/scope';
import { refund, spend, type Limit } from '../../http/limits';
import type { Parts } from '../../parts';
import { findCredentials, getAccount, insertAccount, saveCredentials } from '../account/store';
import { issueLink, spendLink } from './linkStore';
import { issueToken, revokeTokens } from './tokens';

const LINKS_PER_ADDRESS: Limit = { of: 'links for this address', max: 5, minutes: 15 };
const LINKS_PER_NETWORK: Limit = { of: 'links asked for from here', max: 50, minutes: 15 };
const CONFIRMATION_MINUTES = 24 * 60;

interface Letter {
  to: string;
  subject: string;
  /** Comes before the link. */
  opening: string;
  link: () => Promise<string>;
}

async function deliver(
  parts: Parts,
  { to, subject, opening, link }: Letter,
): Promise<LinkDelivery> {
  await spend(parts, LINKS_PER_ADDRESS, to);
  if (parts.mailer) {
    const text = `${opening}\n\n${await link()}\n\nIf you did not ask for this, ignore it.\n`;
    await parts.mailer.send({ to, subject, text }).catch(async (error: unknown) => {
      // Or trying while the mail server is down would lock her out once it is back.
      if (error instanceof MailFailure && error.outcome === 'failed')
        await refund(parts, LINKS_PER_ADDRESS, to);
      throw new Refusal(
        'unavailable',
        'mail_failed',
        'The link could not be sent. Try again soon.',
      );
    });
    return { via: 'mail' };
  }
  if (!parts.tellOperator) return { via: 'off' };
  parts.tellOperator(`${subject}, for ${to}: ${await link()}`);
  return { via: 'terminal' };
}

/** The same for any address: one with no account gets its account when the link is used. */
export async function sendSignInLink(
  parts: Parts,
  { email, errand }: LinkRequest,
  network: string,
): Promise<LinkDelivery> {
  await spend(parts, LINKS_PER_NETWORK, network);
  return deliver(parts, {
    to: email,
    subject: 'Sign in to Classbook',
    opening: `Open this link and press Continue. It works once, for ${LINK_MINUTES} minutes.`,
    async link() {
      const token = await issueLink(
        parts.db,
        parts.now(),
        { email, purpose: 'signIn' },
        LINK_MINUTES,
      );
      const query = new URLSearchParams({ token, ...(errand && { errand }) });
      return `${parts.publicUrl()}/app/sign-in-link?${query}`;
    },
  });
}

function spentLink(): Refusal {
  return conflict('link_spent', 'This link has been used or has expired. Ask for a new one.');
}

export async function signInByLink(
  { db, now }: Parts,
  { token, timeZone }: LinkUse,
): Promise<Grant> {
  const email = await spendLink(db, now(), token, { purpose: 'signIn' });
  if (!email) throw spentLink();
  const newcomer = { db, instructorId: randomUUID(), now: now() };
  await insertAccount(newcomer, { email, passwordHash: null, timeZone });
  const owner = await findCredentials(db, email);
  return withLock({ ...newcomer, instructorId: owner?.id ?? '' }, async (scope) => {
    if (!(await getAccount(scope)).emailConfirmed) {
      // Until now, whoever chose the password had not shown that the address was theirs.
      await saveCredentials(scope, { passwordHash: null, emailConfirmed: 1 });
      await revokeTokens(scope);
    }
    return issueToken(scope, { byLink: true });
  });
}

export async function sendConfirmationLink(parts: Parts, scope: Scope): Promise<LinkDelivery> {
  const { email } = await getAccount(scope);
  return deliver(parts, {
    to: email,
    subject: 'Confirm your address for Classbook',
    opening: 'Open this link within a day, sign in if you are asked to, and press Confirm.',
    async link() {
      const token = await issueLink(
        scope.db,
        scope.now,
        { email, purpose: 'confirm' },
        CONFIRMATION_MINUTES,
      );
      return `${parts.publicUrl()}/app/confirm-address?token=${token}`;
    },
  });
}

/** Takes both the mailed link and her own sign-in, so that a stranger's account is never confirmed. */
export async function confirmAddress(scope: Scope, token: string): Promise<void> {
  const { email, emailConfirmed } = await getAccount(scope);
  const isHers = await spendLink(scope.db, scope.now, token, { purpose: 'confirm', email });
  if (!isHers && !emailConfirmed) throw spentLink();
  await saveCredentials(scope, { emailConfirmed: 1 });
}
