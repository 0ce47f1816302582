import { paymentInputSchema } from '@classbook/core/invoices/inputs';
import type { Amount } from '@classbook/core/money/amount';
import { typedAmount } from '@classbook/core/money/typedAmount';
import { daySchema } from '@classbook/core/time/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useAccount } from '../../../data/account';
import { useHomeToday } from '../../../data/invoices';
import type { Remittance } from '../../../data/payments';
import { decimalMark } from '../../../device/locale';
import { newId } from '../../../device/newId';
import { useFormSave } from '../../../hooks/useFormSave';

type Values = Record<'amount' | 'paidOn' | 'note', string>;

export interface RemittanceForm {
  form: UseFormReturn<Values, unknown, Values>;
  submit: () => Promise<void>;
  /** Undefined for text that is not an amount. */
  readAmount: (text: string) => Amount | undefined;
}

/** The form for a payment or a refund, with the amount expected and today filled in. */
export function useRemittance(
  expected: Amount,
  save: (remittance: Remittance) => Promise<void>,
  onSaved: () => void,
): RemittanceForm {
  const { currency } = useAccount();
  const [id] = useState(newId);
  const { shape } = paymentInputSchema;
  const amount = typedAmount({ currency, decimalMark }, shape.amount);
  const form = useForm<Values, unknown, Values>({
    resolver: zodResolver(
      z.object({ amount, paidOn: daySchema, note: shape.note.unwrap().unwrap() }),
    ),
    defaultValues: { amount: expected, paidOn: useHomeToday(), note: '' },
  });
  const { submit } = useFormSave(
    form,
    (values) => save({ ...values, id, note: values.note || null }),
    onSaved,
  );
  return { form, submit, readAmount: (text) => amount.safeParse(text).data };
}
