import {
  accountFieldsSchema,
  type Account,
  type AccountPatch,
} from '@classbook/core/account/account';
import { conflict, invalid } from '@classbook/core/refusal';
import type { Scope } from '../../database/scope';
import type { Parts } from '../../parts';
import { announceNewEvents } from '../events/service';
import { getAccount, saveAccount } from './store';

export async function updateAccount(
  parts: Parts,
  scope: Scope,
  patch: AccountPatch,
): Promise<Account> {
  const before = await getAccount(scope);
  const after = { ...before, ...patch };
  if (before.currencyLocked && after.currency !== before.currency) {
    const message = 'The currency is fixed once there is an invoice or a priced booking.';
    throw conflict('currency_fixed', message, 'currency');
  }
  if (after.nextInvoiceNo < before.nextInvoiceNo) {
    const message = `Invoice numbers only rise. The next is ${before.nextInvoiceNo} or more.`;
    throw conflict('number_used', message, 'nextInvoiceNo');
  }
  if (after.published && after.handle === null) {
    throw invalid('handle', 'Choose a handle before publishing.');
  }
  await saveAccount(scope, accountFieldsSchema.parse(after));
  if (after.published && !before.published) await announceNewEvents(parts, scope);
  return after;
}
