import type { Amount } from '@classbook/core/money/amount';
import { optionalTypedAmount, type AmountStyle } from '@classbook/core/money/typedAmount';
import { studioFieldsSchema, type Studio } from '@classbook/core/studios/studio';
import { z } from 'zod';

type TextFields = 'name' | 'colour' | 'billingName' | 'billingEmail' | 'reference' | 'address';

/** The editor's fields as typed. */
type StudioValues = Record<TextFields | 'defaultRate' | 'paymentTermsDays', string>;

/** The same fields once read. */
export interface StudioEntry extends Record<Exclude<TextFields, 'address'>, string> {
  address: string | null;
  defaultRate: Amount | null;
  paymentTermsDays: number | null;
}

export function studioFormSchema(style: AmountStyle): z.ZodType<StudioEntry, StudioValues> {
  const { name, colour, billingName, billingEmail, reference, address, paymentTermsDays } =
    studioFieldsSchema.shape;
  return z.object({
    name,
    colour,
    billingName,
    billingEmail,
    reference,
    address: address.unwrap().transform((text) => text || null),
    defaultRate: optionalTypedAmount(style),
    paymentTermsDays: z
      .string()
      .trim()
      .regex(/^\d*$/, 'Enter a whole number of days, such as 30.')
      .transform((text) => (text === '' ? null : Number(text)))
      .pipe(paymentTermsDays),
  });
}

export function valuesOf(studio: Studio): StudioValues {
  const { name, colour, billingName, billingEmail, reference } = studio;
  return {
    name,
    colour,
    billingName,
    billingEmail,
    reference,
    address: studio.address ?? '',
    defaultRate: studio.defaultRate ?? '',
    paymentTermsDays: String(studio.paymentTermsDays ?? ''),
  };
}
