import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import type { Grant, SignIn, SignUp } from '@classbook/core/account/credentials';
import type { PasswordChange, Proof } from '@classbook/core/account/links';
import { conflict, invalid, Refusal } from '@classbook/core/refusal';
import { withLock, type Scope } from '../../database/scope';
import { refund, spend, type Limit } from '../../http/limits';
import type { Parts } from '../../parts';
import { findCredentials, getAccount, insertAccount, saveCredentials } from '../account/store';
import { revokeLinks } from './linkStore';
import { cameByFreshLink, issueToken, ownerOfToken, revokeTokens, signedOut } from './tokens';

const SIGN_UPS: Limit = { of: 'new accounts from this network', max: 100, minutes: 15 };
const FAILURES_PER_ACCOUNT: Limit = { of: 'sign-in attempts', max: 10, minutes: 15 };
const FAILURES_PER_NETWORK: Limit = { of: 'sign-in attempts from here', max: 100, minutes: 15 };

export async function signUp(parts: Parts, input: SignUp, network: string): Promise<Grant> {
  await spend(parts, SIGN_UPS, network);
  const { email, timeZone } = input;
  const passwordHash = await hash(input.password);
  return parts.db.transaction().execute(async (db) => {
    const scope = { db, instructorId: randomUUID(), now: parts.now() };
    if (!(await insertAccount(scope, { email, passwordHash, timeZone }))) {
      throw conflict('email_taken', 'That address already has an account. Sign in.', 'email');
    }
    return issueToken(scope);
  });
}

/** The account's credentials, if the password is its own. Wrong guesses are limited. */
async function checkPassword(
  parts: Parts,
  { email, password }: SignIn,
): ReturnType<typeof findCredentials> {
  // Counted before the check, or many guesses sent at once would all get through.
  await spend(parts, FAILURES_PER_ACCOUNT, email);
  const known = await findCredentials(parts.db, email);
  if (!known?.passwordHash) {
    // The same work for an unknown address, so that the delay gives nothing away.
    await hash(password);
    return undefined;
  }
  if (!(await verify(known.passwordHash, password))) return undefined;
  await refund(parts, FAILURES_PER_ACCOUNT, email);
  return known;
}

export async function signIn(parts: Parts, input: SignIn, network: string): Promise<Grant> {
  const wrong = new Refusal(
    'unauthorised',
    'wrong_password',
    'The e-mail address or password is wrong.',
  );
  await spend(parts, FAILURES_PER_NETWORK, network);
  const known = await checkPassword(parts, input);
  if (!known) throw wrong;
  await refund(parts, FAILURES_PER_NETWORK, network);
  return withLock({ db: parts.db, instructorId: known.id, now: parts.now() }, async (scope) => {
    // The password may have been replaced while it was being checked.
    const current = await findCredentials(scope.db, input.email);
    if (current?.passwordHash !== known.passwordHash) throw wrong;
    return issueToken(scope);
  });
}

/** A signed-in request, with the token that it came by. */
export interface Caller {
  scope: Scope;
  token: string;
}

/** Refuses unless she gives her password, or has only just signed in with a link. */
export async function requireProof(
  parts: Parts,
  { scope, token }: Caller,
  { password }: Proof,
): Promise<void> {
  if (password === undefined) {
    if (await cameByFreshLink(scope, token)) return;
    throw invalid('password', 'Enter your password, or sign in again with a new link.');
  }
  const { email } = await getAccount(scope);
  // Not a 401, which would sign her out for a slip of the thumb.
  if (!(await checkPassword(parts, { email, password }))) {
    throw invalid('password', 'That is not your password.');
  }
}

/** Checking a password takes time, in which the account's true owner may have signed this caller out. */
export function whileSignedIn(
  { scope, token }: Caller,
  work: (locked: Scope) => Promise<void>,
): Promise<void> {
  return withLock(scope, async (locked) => {
    if (!(await ownerOfToken(locked.db, token, locked.now))) throw signedOut();
    await work(locked);
  });
}

/** Signs out every other device. */
export async function changePassword(
  parts: Parts,
  caller: Caller,
  change: PasswordChange,
): Promise<void> {
  await requireProof(parts, caller, change);
  const passwordHash = await hash(change.newPassword);
  await whileSignedIn(caller, async (scope) => {
    await saveCredentials(scope, { passwordHash });
    await revokeTokens(scope, { except: caller.token });
    await revokeLinks(scope.db, (await getAccount(scope)).email);
  });
}
