import { symbolOf } from '@classbook/core/money/currency';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** Holds the text as typed; the form's schema reads it with `typedAmount`. */
export function AmountField<Values extends FieldValues, Parsed>({
  currency,
  ...props
}: TextFieldProps<Values, Parsed> & { currency: string }): ReactElement {
  return (
    <TextField inputMode="decimal" autoCorrect={false} prefix={symbolOf(currency)} {...props} />
  );
}
