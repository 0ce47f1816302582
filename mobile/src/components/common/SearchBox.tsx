import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { CONTROL_HEIGHT, radius, space } from '../../theme/metrics';
import { fonts } from '../../theme/fonts';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, autoFocus }: Props): ReactElement {
  const { colours } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const ring = { borderColor: colours.accentText, boxShadow: `0 0 0 1px ${colours.accentText}` };
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colours.card, borderColor: colours.outline },
        isFocused && ring,
      ]}
    >
      <Icon name="search" size={20} colour={colours.faint} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.faint}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={120}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colours.text }]}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: space.xs,
    fontFamily: fonts.prose,
    fontSize: 16,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
