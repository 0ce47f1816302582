import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../components/common/Chip';
import { ProblemText } from '../../components/common/ProblemText';
import { Segments } from '../../components/common/Segments';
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
      <ChipRow role="radiogroup" label="Accent">
        {(Object.keys(ACCENTS) as AccentName[]).map((name) => (
          <Chip
            key={name}
            role="radio"
            label={ACCENTS[name].label}
            colour={ACCENTS[name].gradient[0]}
            chosen={name === accent}
            onPress={() => choose({ accent: name })}
          />
        ))}
      </ChipRow>
      <ProblemText problem={problem} />
    </FormSection>
  );
}
