import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useReport } from './useReport';

interface FormSave {
  submit: () => Promise<void>;
  isSaved: boolean;
}

/** A form also holds the values of fields that are hidden, where an error would go unseen. */
function isOnShow<Values extends FieldValues, Parsed>(
  { control }: UseFormReturn<Values, unknown, Parsed>,
  field: string,
): field is FieldPath<Values> {
  return get(control._fields, `${field}._f.mount`) === true;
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

  const report = useReport(({ message, field }) => {
    if (field && isOnShow(form, field)) form.setError(field, { message }, { shouldFocus: true });
    else form.setError('root', { message });
  });

  async function attempt(parsed: Parsed): Promise<void> {
    try {
      await save(parsed);
      setSaved(parsed);
    } catch (error) {
      report(error);
    }
  }

  async function submit(): Promise<void> {
    if (isSaving.current || saved) return;
    isSaving.current = true;
    await form
      .handleSubmit(attempt)()
      .finally(() => (isSaving.current = false));
  }

  return { submit, isSaved: saved !== null };
}
