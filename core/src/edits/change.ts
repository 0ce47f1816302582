import { conflict } from '../refusal';

export interface Identified {
  id: string;
}

/**
 * One record added, updated or removed. `record` is the whole record as its author last saw it,
 * which is what lets a change be shown before it syncs, merged by field, and undone.
 */
export type Change<Item extends Identified> =
  | { op: 'add'; record: Item }
  | { op: 'update'; record: Item; set: Partial<Item> }
  | { op: 'remove'; record: Item };

/** Whether two values would be written as the same JSON, the order of keys aside. */
export function isSame(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  const keys = keysOf(a);
  return keys.length === keysOf(b).length && keys.every((key) => isSame(a[key], b[key]));
}

function keysOf<Item extends object>(item: Item): (keyof Item)[] {
  return Object.keys(item) as (keyof Item)[];
}

export function pick<Item>(item: Item, keys: readonly (keyof Item)[]): Partial<Item> {
  return Object.fromEntries(keys.map((key) => [key, item[key]])) as Partial<Item>;
}

/** The fields of `after` whose values differ from those of `before`. */
export function changedFields<Item extends object>(
  before: Item,
  after: Partial<Item>,
): Partial<Item> {
  const keys = keysOf(after).filter(
    (key) => after[key] !== undefined && !isSame(before[key], after[key]),
  );
  return pick(after as Item, keys);
}

export function add<Item extends Identified>(record: Item): Change<Item> {
  return { op: 'add', record };
}

/** No change at all when nothing differs. */
export function update<Item extends Identified>(
  record: Item,
  after: Partial<NoInfer<Item>>,
): Change<Item>[] {
  const set = changedFields(record, after);
  return keysOf(set).length > 0 ? [{ op: 'update', record, set }] : [];
}

export function remove<Item extends Identified>(record: Item): Change<Item> {
  return { op: 'remove', record };
}

/** The record once a change is applied to its current form; null when it is gone. */
export function applyChange<Item extends Identified>(
  current: Item | undefined,
  change: Change<Item>,
): Item | null {
  if (change.op === 'remove') return null;
  return { ...(current ?? change.record), ...(change.op === 'update' && change.set) };
}

export function applyChanges<Item extends Identified>(
  records: readonly Item[],
  changes: readonly Change<Item>[],
): Item[] {
  const byId = new Map(records.map((record) => [record.id, record]));
  for (const change of changes) {
    const next = applyChange(byId.get(change.record.id), change);
    if (next) byId.set(next.id, next);
    else byId.delete(change.record.id);
  }
  return [...byId.values()];
}

export function invertChange<Item extends Identified>(change: Change<Item>): Change<Item> {
  if (change.op === 'add') return remove(change.record);
  if (change.op === 'remove') return add(change.record);
  const { record, set } = change;
  return { op: 'update', record: { ...record, ...set }, set: pick(record, keysOf(set)) };
}

/** The editable fields that someone else has changed and that this change would overrule. */
export function contestedFields<Item extends Identified>(
  stored: Item,
  change: Change<Item>,
  editable: readonly (keyof Item)[],
): (keyof Item)[] {
  return editable.filter((key) => {
    if (isSame(stored[key], change.record[key])) return false;
    return change.op !== 'update' || (key in change.set && !isSame(stored[key], change.set[key]));
  });
}

export interface Merging<Item extends Identified> {
  noun: string;
  editable: readonly (keyof Item)[];
  /** The stored record without whatever has moved on by itself, which is nobody's edit. */
  asSeenBy?: (change: Change<Item>, stored: Item) => Item;
}

/** Applies a change to what is stored, or refuses it where that would lose someone else's edit. */
export function mergeChange<Item extends Identified>(
  current: Item | undefined,
  change: Change<Item>,
  kind: Merging<Item>,
): Item | null {
  const stored = current && (kind.asSeenBy?.(change, current) ?? current);
  if (!stored && change.op === 'update') {
    throw conflict('deleted_elsewhere', `This ${kind.noun} was deleted on another device.`);
  }
  const [field] = stored ? contestedFields(stored, change, kind.editable) : [];
  if (field === undefined) return applyChange(stored, change);
  throw change.op === 'add'
    ? conflict('id_taken', `A different ${kind.noun} already has this id.`, 'id')
    : conflict(
        'changed_elsewhere',
        `This ${kind.noun} was changed on another device.`,
        String(field),
      );
}
