import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { NEW_ACCOUNT } from '@classbook/core/account/account';
import type { Grant, SignIn, SignUp } from '@classbook/core/account/credentials';
import { conflict, Refusal } from '@classbook/core/refusal';
import { refund, spend, type Limit } from '../../http/limits';
import type { Parts } from '../../parts';
import { findCredentials, insertAccount } from '../account/store';
import { issueToken } from './tokens';

const SIGN_UPS: Limit = { of: 'new accounts from this network', max: 100, minutes: 15 };
const FAILURES_PER_ACCOUNT: Limit = { of: 'sign-in attempts', max: 10, minutes: 15 };
const FAILURES_PER_NETWORK: Limit = { of: 'sign-in attempts from here', max: 100, minutes: 15 };

export async function signUp(parts: Parts, input: SignUp, network: string): Promise<Grant> {
  await spend(parts, SIGN_UPS, network);
  const passwordHash = await hash(input.password);
  return parts.db.transaction().execute(async (db) => {
    const scope = { db, instructorId: randomUUID(), now: parts.now() };
    const fields = { ...NEW_ACCOUNT, timeZone: input.timeZone ?? NEW_ACCOUNT.timeZone };
    if (!(await insertAccount(scope, { email: input.email, passwordHash }, fields))) {
      throw conflict('email_taken', 'That address already has an account. Sign in.', 'email');
    }
    return issueToken(scope);
  });
}

async function matches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  // The same work for an unknown address, so that the delay gives nothing away.
  await hash(password);
  return false;
}

export async function signIn(parts: Parts, input: SignIn, network: string): Promise<Grant> {
  // Counted before the check, or many guesses sent at once would all get through.
  await spend(parts, FAILURES_PER_NETWORK, network);
  await spend(parts, FAILURES_PER_ACCOUNT, input.email);
  const known = await findCredentials(parts.db, input.email);
  if (!(await matches(known?.passwordHash, input.password)) || !known) {
    throw new Refusal('unauthorised', 'wrong_password', 'The e-mail address or password is wrong.');
  }
  await refund(parts, FAILURES_PER_NETWORK, network);
  await refund(parts, FAILURES_PER_ACCOUNT, input.email);
  return issueToken({ db: parts.db, instructorId: known.id, now: parts.now() });
}
