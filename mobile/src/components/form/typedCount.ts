import { z } from 'zod';

/** Reads a typed whole number and holds it to some rules. Blank is null, never zero. */
export function optionalTypedCount(
  rules: z.ZodType<number, number>,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => text.normalize('NFKC').trim())
    .pipe(z.string().regex(/^\d*$/, 'Enter a whole number.'))
    .transform((digits) => (digits === '' ? null : Number(digits)))
    .pipe(rules.nullable());
}
