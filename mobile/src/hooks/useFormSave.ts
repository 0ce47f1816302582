import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { describeProblem } from '../data/problems';

interface FormSave {
  submit: () => Promise<void>;
  isSaved: boolean;
}

/**
 * Saves a form, then leaves its screen. A refusal is shown beside the field that it names, and any
 * other failure becomes the form's root error. What was typed stays either way.
 */
export function useFormSave<Values extends FieldValues, Parsed extends object>(
  form: UseFormReturn<Values, unknown, Parsed>,
  save: (parsed: Parsed) => Promise<void>,
  leave: (parsed: Parsed) => void,
): FormSave {
  const isSaving = useRef(false);
  const [saved, setSaved] = useState<Parsed | null>(null);

  // In an effect, so that a DiscardGuard has heard of the save before the screen is left.
  const onSaved = useEffectEvent(leave);
  useEffect(() => {
    if (saved) onSaved(saved);
  }, [saved]);

  async function attempt(parsed: Parsed): Promise<void> {
    try {
      await save(parsed);
      setSaved(parsed);
    } catch (error) {
      const { message, field } = describeProblem(error);
      const isOurs = field !== undefined && field in form.getValues();
      if (isOurs) form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
      else form.setError('root', { message });
    }
  }

  async function submit(): Promise<void> {
    if (isSaving.current || saved) return;
    isSaving.current = true;
    await form.handleSubmit(attempt)();
    isSaving.current = false;
  }

  return { submit, isSaved: saved !== null };
}
