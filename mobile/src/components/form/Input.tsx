import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput as NativeInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { settleNativeDriver } from '../../device/nativeDriver';
import { CONTROL_HEIGHT, radius, space } from '../../theme/metrics';
import { usePaperTheme } from '../../theme/usePaperTheme';
import { useTheme } from '../../theme/useTheme';

settleNativeDriver();

export type InputProps = Omit<TextInputProps, 'label' | 'error' | 'ref' | 'left' | 'right'>;

/** A bare outlined text box, for a value that no form holds. It needs an aria-label. */
export function Input({
  isInvalid = false,
  style,
  contentStyle,
  ...props
}: InputProps & { ref?: Ref<NativeInput>; isInvalid?: boolean }): ReactElement {
  const { colours } = useTheme();
  return (
    <TextInput
      theme={usePaperTheme()}
      mode="outlined"
      dense
      aria-invalid={isInvalid}
      error={isInvalid}
      textColor={colours.text}
      placeholderTextColor={colours.faint}
      outlineColor={colours.outline}
      activeOutlineColor={colours.accentText}
      outlineStyle={styles.outline}
      contentStyle={[styles.content, props.multiline && styles.paragraph, contentStyle]}
      style={[!props.multiline && styles.line, { backgroundColor: colours.page }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.field },
  content: { minWidth: 0 },
  line: { height: CONTROL_HEIGHT },
  paragraph: { minHeight: 88, paddingTop: space.md, paddingBottom: space.md },
});
