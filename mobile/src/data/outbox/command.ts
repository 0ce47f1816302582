import { editSchema, idsIn, type Edit } from '@classbook/core/edits/edit';
import { editRefusalSchema, MAX_EDITS_PER_SYNC } from '@classbook/core/edits/sync';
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

/** Keeps a request small enough for a weak signal. */
const MAX_CHANGES_PER_SYNC = 500;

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

function studiosUsedBy({ sessions = [], timeOff = [] }: Edit): (string | null | undefined)[] {
  return [
    ...sessions.flatMap((change) => [
      change.record.studioId,
      change.op === 'update' ? change.set.studioId : null,
    ]),
    ...timeOff.flatMap(({ record }) => record.studioIds ?? []),
  ];
}

/** The edits that are not refused, nor waiting behind a refused one that they build on. */
export function sendable(commands: readonly Command[]): Command[] {
  const blocked = new Set<string>();
  const unsentStudios = new Set<string | null | undefined>();
  return commands.filter(({ edit, refusal }) => {
    if (!refusal && blocked.size === 0) return true;
    const ids = idsIn(edit);
    const isHeld =
      ids.some((id) => blocked.has(id)) || studiosUsedBy(edit).some((id) => unsentStudios.has(id));
    if (!refusal && !isHeld) return true;
    for (const id of ids) blocked.add(id);
    for (const { op, record } of edit.studios ?? []) if (op === 'add') unsentStudios.add(record.id);
    return false;
  });
}

export function nextBatch(commands: readonly Command[]): Command[] {
  let changes = 0;
  return sendable(commands)
    .slice(0, MAX_EDITS_PER_SYNC)
    .filter(
      ({ edit }, index) => (changes += idsIn(edit).length) <= MAX_CHANGES_PER_SYNC || index === 0,
    );
}

/** Everything queued that has not been refused, as one edit to show on top of the server's data. */
export function pendingEditOf(commands: readonly Command[]): Required<Edit> {
  const edits = commands.filter(({ refusal }) => !refusal).map(({ edit }) => edit);
  return {
    studios: edits.flatMap(({ studios = [] }) => studios),
    timeOff: edits.flatMap(({ timeOff = [] }) => timeOff),
    sessions: edits.flatMap(({ sessions = [] }) => sessions),
  };
}
