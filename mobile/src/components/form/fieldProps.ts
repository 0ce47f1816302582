import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** `Values` is what is typed; `Parsed` is what the form's schema turns it into. */
export interface FieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  /** Shown beneath the field until an error takes its place. */
  hint?: string;
}
