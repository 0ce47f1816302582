import { useState, type ReactElement } from 'react';
import { updateAccount } from '../../data/account';
import { useAction } from '../../hooks/useAction';
import { CurrencyStep } from './onboarding/CurrencyStep';
import { NameStep } from './onboarding/NameStep';
import { RateStep } from './onboarding/RateStep';
import { StudioStep } from './onboarding/StudioStep';

const STEPS = [NameStep, CurrencyStep, RateStep, StudioStep] as const;

export function OnboardingScreen(): ReactElement {
  const [index, setIndex] = useState(0);
  const { run, busy, problem } = useAction();
  const Step = STEPS[index] ?? STEPS[0];

  const advance = (save?: () => Promise<void>): Promise<boolean> =>
    run(async () => {
      await save?.();
      if (index < STEPS.length - 1) setIndex(index + 1);
      else await updateAccount({ onboarded: true });
    });

  const back = (): void => setIndex(index - 1);
  return <Step progress={{ index, count: STEPS.length, busy, problem, advance, back }} />;
}
