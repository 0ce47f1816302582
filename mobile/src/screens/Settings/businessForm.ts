import { accountFieldsSchema, type Account } from '@classbook/core/account/account';
import { optionalTypedAmount } from '@classbook/core/money/typedAmount';
import { z } from 'zod';
import { decimalMark } from '../../device/locale';

const storedSchema = accountFieldsSchema.pick({
  displayName: true,
  timeZone: true,
  currency: true,
  defaultRate: true,
  invoicePrefix: true,
  nextInvoiceNo: true,
  tradingName: true,
  businessDetails: true,
  bankDetails: true,
});

export type Business = z.infer<typeof storedSchema>;
export type TypedBusiness = Record<keyof Business, string>;

export function businessSchema(currency: string): z.ZodType<Business, TypedBusiness> {
  return storedSchema.extend({
    defaultRate: optionalTypedAmount({ currency, decimalMark }),
    nextInvoiceNo: z
      .string()
      .trim()
      .regex(/^\d{1,8}$/, 'Enter the number alone, in up to 8 digits.')
      .transform(Number)
      .pipe(z.number().min(1, 'Numbers start at 1.')),
  });
}

export function businessOf(account: Account): Business {
  return storedSchema.parse(account);
}
