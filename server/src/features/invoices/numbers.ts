import { accountFieldsSchema, type Account } from '@classbook/core/account/account';
import { formatInvoiceNumber } from '@classbook/core/invoices/terms';
import { conflict } from '@classbook/core/refusal';
import type { Scope } from '../../database/scope';
import { saveAccount } from '../account/store';
import { hasInvoice, type InvoiceRow } from './store';

/** Takes the next number from the instructor's counter. */
export async function takeNumber(
  scope: Scope,
  account: Account,
): Promise<Pick<InvoiceRow, 'serial' | 'number'>> {
  for (let serial = account.nextInvoiceNo; ; serial++) {
    const number = formatInvoiceNumber(account.invoicePrefix, serial);
    // A prefix that ends in a digit can spell an earlier number: A1 with 0001, then A with 10001.
    if (await hasInvoice(scope, 'number', number)) continue;
    const raised = accountFieldsSchema.safeParse({ ...account, nextInvoiceNo: serial + 1 });
    if (!raised.success) throw conflict('no_numbers', 'Invoice numbers have reached their limit.');
    await saveAccount(scope, raised.data);
    return { serial, number };
  }
}
