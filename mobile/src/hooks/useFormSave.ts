import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { describeProblem } from '../data/problems';

/**
 * Returns what the save button calls. A refusal is shown beside the field that it names, and any
 * other failure becomes the form's root error. What was typed stays either way.
 */
export function useFormSave<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  save: (parsed: Parsed) => Promise<void>,
): () => Promise<void> {
  const isSaving = useRef(false);

  function show(error: unknown): void {
    const { message, field } = describeProblem(error);
    if (field !== undefined && field in form.getValues()) {
      form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
    } else {
      form.setError('root', { message });
    }
  }

  return async () => {
    if (isSaving.current) return;
    isSaving.current = true;
    await form.handleSubmit((parsed) => save(parsed).catch(show))();
    isSaving.current = false;
  };
}
