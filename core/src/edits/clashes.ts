import { indexById } from '../collections';
import type { Session } from '../sessions/session';
import type { TimeOff } from '../sessions/timeOff';
import type { Studio } from '../studios/studio';
import {
  add,
  applyChange,
  contestedFields,
  pick,
  remove,
  update,
  type Change,
  type Identified,
} from './change';
import { SESSION_KIND, STUDIO_KIND, TIME_OFF_KIND, type Edit, type Kind } from './edit';
import type { Records } from './sync';

export type Side = 'mine' | 'theirs';

/** One record on which two devices disagree. A side is null where it deleted the record. */
export interface Clash<Item> {
  /** As this device saw it before its change. */
  seen: Item;
  mine: Item | null;
  theirs: Item | null;
  fields: (keyof Item)[];
}

export interface Clashes {
  studios: Clash<Studio>[];
  timeOff: Clash<TimeOff>[];
  sessions: Clash<Session>[];
}

function clashOf<Item extends Identified>(
  change: Change<Item>,
  stored: Item | undefined,
  { editable, bound, asSeenBy }: Kind<Item>,
): Clash<Item> | null {
  const theirs = stored && (asSeenBy?.(change, stored) ?? stored);
  const sides = { seen: change.record, mine: applyChange(undefined, change) };
  if (!theirs) return change.op === 'update' ? { ...sides, theirs: null, fields: [] } : null;
  const contested = contestedFields(theirs, change, editable);
  const fields = contested.flatMap((key) => bound.find((keys) => keys.includes(key)) ?? [key]);
  return fields.length > 0 ? { ...sides, theirs, fields: [...new Set(fields)] } : null;
}

function settleClash<Item extends Identified>(
  change: Change<Item>,
  { mine, theirs, fields }: Clash<Item>,
  side: Side,
): Change<Item>[] {
  if (!theirs) return side === 'mine' && mine ? [add(mine)] : [];
  if (!mine) return side === 'mine' ? [remove(theirs)] : [];
  const uncontested = change.op === 'update' ? change.set : {};
  return update(theirs, { ...uncontested, ...pick(side === 'mine' ? mine : theirs, fields) });
}

function review<Item extends Identified>(
  changes: readonly Change<Item>[] = [],
  stored: readonly Item[],
  kind: Kind<Item>,
  side: Side,
): { clashes: Clash<Item>[]; settled: Change<Item>[] } {
  const current = indexById(stored);
  const clashes: Clash<Item>[] = [];
  const settled = changes.flatMap((change) => {
    const { id } = change.record;
    const clash = clashOf(change, current.get(id), kind);
    if (clash) clashes.push(clash);
    const kept = clash ? settleClash(change, clash, side) : [change];
    // A later change of the same edit meets the record as this one leaves it.
    for (const step of kept) {
      const next = applyChange(current.get(id), step);
      if (next) current.set(id, next);
      else current.delete(id);
    }
    return kept;
  });
  return { clashes, settled };
}

export function clashesIn(edit: Edit, stored: Records): Clashes {
  return {
    studios: review(edit.studios, stored.studios, STUDIO_KIND, 'mine').clashes,
    timeOff: review(edit.timeOff, stored.timeOff, TIME_OFF_KIND, 'mine').clashes,
    sessions: review(edit.sessions, stored.sessions, SESSION_KIND, 'mine').clashes,
  };
}

/** The edit with each clash decided for one side. Whatever did not clash stays in it. */
export function settleEdit(edit: Edit, stored: Records, side: Side): Edit {
  return {
    studios: review(edit.studios, stored.studios, STUDIO_KIND, side).settled,
    timeOff: review(edit.timeOff, stored.timeOff, TIME_OFF_KIND, side).settled,
    sessions: review(edit.sessions, stored.sessions, SESSION_KIND, side).settled,
  };
}
