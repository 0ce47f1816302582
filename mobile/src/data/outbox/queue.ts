import { idsIn, type Edit } from '@classbook/core/edits/edit';
import { MAX_EDITS_PER_SYNC } from '@classbook/core/edits/sync';
import type { Command } from './command';

/** Keeps a request small enough for a weak signal. */
const MAX_CHANGES_PER_SYNC = 500;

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
