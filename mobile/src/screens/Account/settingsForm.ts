import { accountFieldsSchema, type Account } from '@classbook/core/account/account';
import { optionalTypedAmount } from '@classbook/core/money/typedAmount';
import { z } from 'zod';
import { decimalMark } from '../../device/locale';

const storedSchema = accountFieldsSchema.pick({
  displayName: true,
  currency: true,
  defaultRate: true,
  invoicePrefix: true,
  tradingName: true,
  businessDetails: true,
  bankDetails: true,
});

export type Settings = z.infer<typeof storedSchema>;
export type TypedSettings = Record<keyof Settings, string>;

export function settingsSchema(currency: string): z.ZodType<Settings, TypedSettings> {
  return storedSchema.extend({ defaultRate: optionalTypedAmount({ currency, decimalMark }) });
}

export function settingsOf(account: Account): Settings {
  return storedSchema.parse(account);
}
