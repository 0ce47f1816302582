import { idSchema } from '@classbook/core/fields';
import type { Scope } from '../database/scope';

// A device makes studios and classes without naming their owner, so replies add her.

export const OWNER = { instructorId: idSchema };

export function ownedBy({
  instructorId,
}: Scope): <Item>(record: Item) => Item & { instructorId: string } {
  return (record) => ({ ...record, instructorId });
}

/** The same for a record that is JSON already. */
export function jsonOwnedBy({ instructorId }: Scope): (json: string) => string {
  const ending = `,"instructorId":${JSON.stringify(instructorId)}}`;
  return (json) => json.slice(0, -1) + ending;
}
