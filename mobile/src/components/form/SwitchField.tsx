import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '../common/SwitchRow';
import type { FieldProps } from './fieldProps';
import { memoField } from './memoField';

export const SwitchField = memoField(function SwitchField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SwitchRow
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      isOn={Boolean(field.value)}
      onChange={field.onChange}
    />
  );
});
