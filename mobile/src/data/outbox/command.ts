import { editSchema } from '@classbook/core/edits/edit';
import { editRefusalSchema } from '@classbook/core/edits/sync';
import { idSchema } from '@classbook/core/fields';
import { z } from 'zod';

/** The stored form. A release that changes it must raise `version` and go on reading this one. */
const commandSchema = z.object({
  version: z.literal(1),
  /** The server applies an id only once. */
  id: idSchema,
  position: z.number(),
  label: z.string(),
  edit: editSchema,
  refusal: editRefusalSchema.nullable(),
});
export type Command = z.infer<typeof commandSchema>;

/** A row that cannot be read is shown as such, and stays for a release that can read it. */
export function readCommand(id: string, row: string): Command {
  try {
    return commandSchema.parse(JSON.parse(row));
  } catch {
    const message = 'This version of Classbook cannot read it. It is kept until you discard it.';
    const refusal = { code: 'unreadable', message };
    return { version: 1, id, position: 0, label: 'An unreadable change', edit: {}, refusal };
  }
}
