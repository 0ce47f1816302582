import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

export type TextFieldProps<Values extends FieldValues, Parsed> = FieldProps<Values, Parsed> &
  Omit<TextInputProps, 'label' | 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'> & {
    /** Rewrites the text when the field is left. */
    tidy?: (text: string) => string;
  };

export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  tidy,
  ...inputProps
}: TextFieldProps<Values, Parsed>): ReactElement {
  const { colours } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text: string = value ?? '';

  function leave(): void {
    const tidied = tidy?.(text) ?? text;
    if (tidied !== text) onChange(tidied);
    onBlur();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <TextInput
        ref={ref}
        mode="outlined"
        dense
        aria-label={label}
        aria-invalid={error !== undefined}
        value={text}
        onChangeText={onChange}
        onBlur={leave}
        error={error !== undefined}
        textColor={colours.text}
        placeholderTextColor={colours.faint}
        outlineColor={colours.outline}
        activeOutlineColor={colours.accentText}
        outlineStyle={styles.outline}
        contentStyle={inputProps.multiline && styles.paragraph}
        style={[!inputProps.multiline && styles.line, { backgroundColor: colours.page }]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.field },
  line: { height: 48 },
  paragraph: { minHeight: 88, paddingTop: space.md, paddingBottom: space.md },
});
