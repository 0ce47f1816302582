import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProblemText } from '../../components/common/ProblemText';
import { Segments } from '../../components/common/Segments';
import { Swatch } from '../../components/common/Swatch';
import { FormSection } from '../../components/form/FormSection';
import { prefer, usePreferences, type Preferences } from '../../device/preferences';
import { useAction } from '../../hooks/useAction';
import { ACCENTS, type AccentName } from '../../theme/palettes';

const SCHEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSettings(): ReactElement {
  const { scheme, accent } = usePreferences();
  const { run, problem } = useAction();
  const choose = (change: Partial<Preferences>): void => void run(() => prefer(change));
  return (
    <FormSection title="Appearance">
      <Segments
        label="Theme"
        value={scheme}
        options={SCHEMES}
        onChange={(next) => choose({ scheme: next })}
      />
      <View role="radiogroup" aria-label="Accent" style={styles.swatches}>
        {(Object.keys(ACCENTS) as AccentName[]).map((name) => (
          <Swatch
            key={name}
            label={ACCENTS[name].label}
            colour={ACCENTS[name].gradient[0]}
            chosen={name === accent}
            onPress={() => choose({ accent: name })}
          />
        ))}
      </View>
      <ProblemText problem={problem} />
    </FormSection>
  );
}

const styles = StyleSheet.create({ swatches: { flexDirection: 'row' } });
