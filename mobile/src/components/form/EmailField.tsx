import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export function EmailField<Values extends FieldValues, Parsed>(
  props: TextFieldProps<Values, Parsed>,
): ReactElement {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}
