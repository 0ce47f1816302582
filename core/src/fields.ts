import { z } from 'zod';

export const idSchema = z.guid('That is not a valid id.').toLowerCase();

// PostgreSQL cannot store NUL, and no other control character is meant by whoever pastes one.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f]/g;

/** Text that may hold line breaks. */
export function paragraph(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(CONTROL_CHARACTERS, '').trim().normalize())
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

/** Text on one line; pasted breaks and runs of spaces become one space. */
export function line(maxLength: number): z.ZodString {
  return paragraph(maxLength).overwrite((text) => text.replace(/\s+/g, ' '));
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long.')
  .regex(z.regexes.html5Email, 'Enter an e-mail address such as name@example.com.')
  .regex(/@.+\./, 'Enter an e-mail address such as name@example.com.');

/** An address, or '' for none. */
export const optionalEmailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine(
    (text) => text === '' || emailSchema.safeParse(text).success,
    'Enter an e-mail address such as name@example.com.',
  );

export const MAX_PAGE_SIZE = 1000;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});
export type ErrorReply = z.infer<typeof errorSchema>;
