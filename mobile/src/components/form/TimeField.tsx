import { formatClock } from '@classbook/core/time/format';
import { readTypedClock } from '@classbook/core/time/typedClock';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** Holds the text as typed, and shows how it was read once the field is left: "1830" is 18:30. */
export function TimeField<Values extends FieldValues, Parsed>({
  uses24Hours = true,
  ...props
}: TextFieldProps<Values, Parsed> & { uses24Hours?: boolean }): ReactElement {
  function tidy(text: string): string {
    const minutes = readTypedClock(text);
    return minutes === null ? text : formatClock(minutes, uses24Hours);
  }

  return (
    <TextField
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      placeholder={formatClock(18 * 60 + 30, uses24Hours)}
      tidy={tidy}
      {...props}
    />
  );
}
