import type { Proof } from '@classbook/core/account/links';
import { emptySqliteLog } from '../../database/connection';
import type { Parts } from '../../parts';
import { revokeLinks } from '../auth/linkStore';
import { requireProof, whileSignedIn, type Caller } from '../auth/passwords';
import { refundFutureBookings } from '../bookings/closing';
import { eraseAccount, getAccount } from './store';

export async function deleteAccount(parts: Parts, caller: Caller, proof: Proof): Promise<void> {
  await requireProof(parts, caller, proof);
  await refundFutureBookings(parts, caller.scope.instructorId);
  await whileSignedIn(caller, async (scope) => {
    await revokeLinks(scope.db, (await getAccount(scope)).email);
    await eraseAccount(scope);
  });
  // The account is gone even if a full disk stops this.
  await emptySqliteLog(parts.db).catch(() => undefined);
}
