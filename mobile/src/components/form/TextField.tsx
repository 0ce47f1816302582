import type { ReactElement, ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../theme/metrics';
import { Text } from '../common/Text';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { memoField } from './memoField';
import { Input, type InputProps } from './Input';

const PREFIX_LETTER_WIDTH = 11;
// Not in the stylesheet: in a browser, Paper's own inline padding would overrule it.
const BEFORE_TRAILING = { paddingLeft: space.md, paddingRight: TOUCH_TARGET - space.sm };

export type TextFieldProps<Values extends FieldValues, Parsed> = FieldProps<Values, Parsed> &
  Omit<InputProps, 'value' | 'onChangeText' | 'onBlur'> & {
    /** Shown before the text. Paper's own affix vanishes while the field is empty. */
    prefix?: string;
    /** An IconButton, shown after the text. */
    trailing?: ReactNode;
    /** Rewrites the text when the field is left. */
    tidy?: (text: string) => string;
    /** Hears of each change that the user makes, once the form holds it. */
    onEdit?: (text: string) => void;
  };

export const TextField = memoField(function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  prefix,
  trailing,
  tidy,
  onEdit,
  ...inputProps
}: TextFieldProps<Values, Parsed>): ReactElement {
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
        <Input
          ref={ref}
          aria-label={label}
          isInvalid={error !== undefined}
          value={text}
          onChangeText={(typed) => {
            onChange(typed);
            onEdit?.(typed);
          }}
          onBlur={leave}
          contentStyle={[
            prefix ? { paddingLeft: space.xl + prefix.length * PREFIX_LETTER_WIDTH } : null,
            trailing ? BEFORE_TRAILING : null,
          ]}
          {...inputProps}
        />
        {prefix ? (
          <View aria-hidden style={[styles.affix, styles.prefix]}>
            <Text tone="secondary" maxFontSizeMultiplier={1.2}>
              {prefix}
            </Text>
          </View>
        ) : null}
        {trailing ? <View style={[styles.affix, styles.trailing]}>{trailing}</View> : null}
      </View>
    </FieldFrame>
  );
});

const styles = StyleSheet.create({
  affix: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  prefix: { left: space.lg, pointerEvents: 'none' },
  trailing: { right: 2 },
});
