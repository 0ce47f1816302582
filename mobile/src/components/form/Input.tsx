import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { fonts } from '../../theme/fonts';
import { CONTROL_HEIGHT, radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
}

/** An outlined text box. Not Paper's, which sets up a dozen views and animations for each one. */
export function Input({
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps): ReactElement {
  const { colours, isDark } = useTheme();
  const [hasFocus, setHasFocus] = useState(false);
  const edge = colours[isInvalid ? 'destructive' : hasFocus ? 'accentText' : 'outline'];
  return (
    <TextInput
      aria-invalid={isInvalid}
      placeholderTextColor={colours.faint}
      selectionColor={colours.accentText}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      onFocus={(event) => {
        setHasFocus(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setHasFocus(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        props.multiline && styles.paragraph,
        { color: colours.text, backgroundColor: colours.page, borderColor: edge },
        hasFocus && { boxShadow: `inset 0 0 0 1px ${edge}` },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.field,
    fontFamily: fonts.prose,
    fontSize: 16,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  paragraph: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
});
