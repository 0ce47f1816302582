import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Saves a dialog's form. False when it is invalid, which its fields then show. */
export async function submitted<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  save: (parsed: Parsed) => Promise<void>,
): Promise<boolean> {
  let isSaved = false;
  await form.handleSubmit(async (parsed) => {
    await save(parsed);
    isSaved = true;
  })();
  return isSaved;
}
