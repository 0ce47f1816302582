import { idSchema } from '@classbook/core/fields';
import type { Scope } from '../database/scope';

// A device makes studios and classes without naming their owner, so replies add her.

export const OWNER = { instructorId: idSchema };

export function ownedBy({
  instructorId,
}: Scope): <Item>(record: Item) => Item & { instructorId: string } {
  return (record) => ({ ...record, instructorId });
}
