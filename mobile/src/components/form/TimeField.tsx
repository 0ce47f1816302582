import type { ClockMinutes } from '@classbook/core/time/days';
import { formatClock } from '@classbook/core/time/format';
import { readTypedClock } from '@classbook/core/time/typedClock';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { uses24Hours as deviceUses24Hours } from '../../device/locale';
import { IconButton } from '../common/IconButton';
import { TextField, type TextFieldProps } from './TextField';
import { TimeDialog } from './TimeDialog';

const NINE_O_CLOCK = 9 * 60;

/**
 * Holds the text as typed, and shows how it was read once the field is left: "1830" is 18:30.
 * Its clock button opens steppers.
 */
export function TimeField<Values extends FieldValues, Parsed>({
  uses24Hours = deviceUses24Hours,
  ...props
}: TextFieldProps<Values, Parsed> & { uses24Hours?: boolean }): ReactElement {
  const { field } = useController({ control: props.control, name: props.name });
  const [isOpen, setOpen] = useState(false);

  function tidy(text: string): string {
    const minutes = readTypedClock(text);
    return minutes === null ? text : formatClock(minutes, uses24Hours);
  }

  function pick(minutes: ClockMinutes): void {
    const text = formatClock(minutes, uses24Hours);
    field.onChange(text);
    props.onEdit?.(text);
  }

  function open(): void {
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <>
      <TextField
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        placeholder={formatClock(18 * 60 + 30, uses24Hours)}
        tidy={tidy}
        trailing={
          <IconButton
            icon="clock"
            label={`Pick ${props.label.toLowerCase()} time`}
            onPress={open}
          />
        }
        {...props}
      />
      {isOpen && (
        <TimeDialog
          title={props.label}
          opensAt={readTypedClock(field.value ?? '') ?? NINE_O_CLOCK}
          uses24Hours={uses24Hours}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
