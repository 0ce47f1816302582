import { optionalTypedAmount, type AmountStyle } from '@classbook/core/money/typedAmount';
import {
  flatRule,
  headcountSchema,
  payRuleSchema,
  type PayRule,
} from '@classbook/core/studios/payRule';
import {
  payOn,
  studioFieldsSchema,
  type Studio,
  type StudioFields,
} from '@classbook/core/studios/studio';
import type { Day } from '@classbook/core/time/days';
import { daySchema } from '@classbook/core/time/schemas';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { optionalTypedCount } from '../../../components/form/typedCount';

type Details = Omit<StudioFields, 'defaultRate' | 'payRules' | 'archived'>;

export type PayValues = Record<Exclude<keyof PayRule, 'kind'>, string> & Pick<PayRule, 'kind'>;
/** The editor's fields as typed. */
export type StudioValues = Record<keyof Details, string> & { pay: PayValues };
/** The same fields once read. A null `pay` is "not set". */
export type StudioEntry = Details & { pay: PayRule | null };
export type StudioControl = Control<StudioValues, unknown, StudioEntry>;

/** Fields that the chosen kind of pay hides are not read, whatever was left in them. */
function withoutHidden(values: PayValues): PayValues {
  const limits = values.kind === 'flat' && { minimum: '', maximum: '' };
  const heads = values.kind !== 'perHead' && { perHead: '0', threshold: '' };
  return { ...values, ...limits, ...heads };
}

/** `mayBeBlank` is false once a studio has dated pay, which can be changed but not unset. */
export function paySchema(
  style: AmountStyle,
  mayBeBlank: boolean,
): z.ZodType<PayRule | null, PayValues> {
  const amount = optionalTypedAmount(style);
  const typed = z.object({
    kind: payRuleSchema.shape.kind,
    from: daySchema,
    amount,
    perHead: amount.pipe(z.string('Enter what each head pays.')),
    threshold: optionalTypedCount(headcountSchema),
    minimum: amount,
    maximum: amount,
    coverRate: amount,
  });
  return z
    .custom<PayValues>()
    .transform(withoutHidden)
    .pipe(typed)
    .transform(({ threshold, ...rule }): unknown => {
      const isBlank = rule.kind === 'flat' && rule.amount === null && rule.coverRate === null;
      if (isBlank && mayBeBlank) return null;
      const base = rule.kind === 'perHead' ? '0' : '';
      return { ...rule, threshold: threshold ?? 0, amount: rule.amount ?? base };
    })
    .pipe(payRuleSchema.nullable() as z.ZodType<PayRule | null>);
}

export function studioFormSchema(
  pay: z.ZodType<PayRule | null, PayValues>,
): z.ZodType<StudioEntry, StudioValues> {
  const { address, paymentTermsDays } = studioFieldsSchema.shape;
  return studioFieldsSchema.omit({ defaultRate: true, payRules: true, archived: true }).extend({
    address: address.unwrap().transform((text) => text || null),
    paymentTermsDays: optionalTypedCount(paymentTermsDays.unwrap()),
    pay,
  });
}

export function valuesOf(studio: Studio, today: Day): StudioValues {
  const { name, colour, billingName, billingEmail, copyEmail, reference } = studio;
  const rule = payOn(studio, today) ?? flatRule('');
  const isPerHead = rule.kind === 'perHead';
  return {
    name,
    colour,
    billingName,
    billingEmail,
    copyEmail,
    reference,
    address: studio.address ?? '',
    paymentTermsDays: String(studio.paymentTermsDays ?? ''),
    pay: {
      from: today,
      kind: rule.kind,
      amount: rule.amount,
      perHead: isPerHead ? rule.perHead : '',
      threshold: isPerHead ? String(rule.threshold) : '',
      minimum: rule.minimum ?? '',
      maximum: rule.maximum ?? '',
      coverRate: rule.coverRate ?? '',
    },
  };
}
