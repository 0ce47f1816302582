import { STUDIO_COLOURS } from '@classbook/core/studios/studio';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Swatch } from '../common/Swatch';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { memoField } from './memoField';

export const ColourField = memoField(function ColourField<Values extends FieldValues, Parsed>({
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
          <Swatch
            key={hex}
            label={colourName}
            colour={hex}
            chosen={hex === chosen}
            onPress={() => field.onChange(hex)}
          />
        ))}
      </View>
    </FieldFrame>
  );
});

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
});
