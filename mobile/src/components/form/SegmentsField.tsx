import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Segments } from '../common/Segments';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { memoField } from './memoField';

interface Props<Values extends FieldValues, Parsed> extends FieldProps<Values, Parsed> {
  options: readonly { value: string; label: string }[];
}

export const SegmentsField = memoField(function SegmentsField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  options,
}: Props<Values, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Segments<string>
        label={label}
        value={field.value}
        options={options}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
});
