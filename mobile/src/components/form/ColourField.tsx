import { STUDIO_COLOURS } from '@classbook/core/studios/studio';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Pressable, StyleSheet, View } from 'react-native';
import { inkOn } from '../../theme/contrast';
import { Icon } from '../common/Icon';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

export function ColourField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const chosen = String(field.value).toUpperCase();

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {STUDIO_COLOURS.map(({ name: colourName, hex }) => (
          <Pressable
            key={hex}
            role="radio"
            aria-label={colourName}
            aria-checked={hex === chosen}
            onPress={() => field.onChange(hex)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.swatch, { backgroundColor: hex }]}>
              {hex === chosen && <Icon name="check" size={18} weight="bold" colour={inkOn(hex)} />}
            </View>
          </Pressable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  // Two rows of four: eight thumb-sized targets do not fit across a phone.
  target: { width: '25%', height: 48, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  swatch: {
    width: 34,
    height: 34,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
