import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { fonts } from '../../theme/fonts';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';

/** Android's largest. iOS goes on to 3.6, at which an amount no longer fits across a phone. */
const MAX_SCALE = 2;

interface Props extends TextProps {
  variant?: keyof typeof styles;
  tone?: Tone;
}

export const Text = memo(function Text({
  variant = 'body',
  tone = 'text',
  style,
  ...rest
}: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE}
      style={[styles[variant], { color: colours[tone] }, style]}
      {...rest}
    />
  );
});

const styles = StyleSheet.create({
  figure: { fontFamily: fonts.display, fontSize: 32, lineHeight: 42 },
  title: { fontFamily: fonts.display, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.heading, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.heading, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fonts.prose, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.prose, fontSize: 13, lineHeight: 18 },
});
