import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../common/Text';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

const PREFIX_LETTER_WIDTH = 11;

export type TextFieldProps<Values extends FieldValues, Parsed> = FieldProps<Values, Parsed> &
  Omit<TextInputProps, 'label' | 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'> & {
    /** Shown before the text. Paper's own affix vanishes while the field is empty. */
    prefix?: string;
    /** Rewrites the text when the field is left. */
    tidy?: (text: string) => string;
  };

export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  prefix,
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
      <View>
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
          contentStyle={[
            inputProps.multiline && styles.paragraph,
            prefix ? { paddingLeft: space.xl + prefix.length * PREFIX_LETTER_WIDTH } : null,
          ]}
          style={[!inputProps.multiline && styles.line, { backgroundColor: colours.page }]}
          {...inputProps}
        />
        {prefix ? (
          <View aria-hidden style={styles.prefix}>
            <Text tone="secondary" maxFontSizeMultiplier={1.2}>
              {prefix}
            </Text>
          </View>
        ) : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.field },
  prefix: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: space.lg,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  line: { height: 48 },
  paragraph: { minHeight: 88, paddingTop: space.md, paddingBottom: space.md },
});
