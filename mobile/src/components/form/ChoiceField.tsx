import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceSheet, type Choice } from './ChoiceSheet';
import { ColourDot } from './ColourDot';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { memoField } from './memoField';
import { PickerButton } from './PickerButton';

interface Props<Values extends FieldValues, Parsed> extends FieldProps<Values, Parsed> {
  options: readonly Choice[];
  placeholder?: string;
  /** Puts a plus on the sheet, for making a new entry. */
  onAdd?: () => void;
  /** Hears of each choice made on the sheet, once the form holds it. */
  onChoose?: (value: string) => void;
}

export const ChoiceField = memoField(function ChoiceField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  options,
  placeholder = 'Choose',
  onAdd,
  onChoose,
}: Props<Values, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  function add(): void {
    setOpen(false);
    onAdd?.();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <PickerButton
        ref={ref}
        label={label}
        text={chosen?.label}
        placeholder={placeholder}
        isInvalid={error !== undefined}
        leading={chosen?.colour && <ColourDot colour={chosen.colour} />}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={label}
          options={options}
          chosen={chosen?.value}
          onChoose={(next) => {
            onChange(next);
            onChoose?.(next);
            setOpen(false);
          }}
          onAdd={onAdd && add}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
});
