import { compareText, groupBy, indexById } from '@classbook/core/collections';
import { applyChange, applyChanges, isSame, type Identified } from '@classbook/core/edits/change';
import { idsIn } from '@classbook/core/edits/edit';
import { monthOf, unpackSessions, type Month } from '@classbook/core/edits/months';
import type { Session } from '@classbook/core/sessions/session';
import { byStart } from '@classbook/core/sessions/standing';
import type { TimeOff } from '@classbook/core/sessions/timeOff';
import { byName } from '@classbook/core/studios/byName';
import type { Studio } from '@classbook/core/studios/studio';
import type { Instant } from '@classbook/core/time/days';
import type { Command } from '../outbox/command';
import { pendingEditOf } from '../outbox/queue';
import { isMissing, type Head, type Packs } from './head';

export interface Contents {
  head: Head | null;
  packs: Packs;
  commands: Command[];
}

/**
 * The server's schedule with the queued edits on top. A record or a list keeps its identity from
 * one view to the next for as long as its values do. Undefined means not in memory.
 */
export interface View extends Contents {
  studios: Studio[] | undefined;
  timeOff: TimeOff[] | undefined;
  /** Every month that holds a class, in order. */
  months: Month[];
  /** What the queued edits make of each class that they change: null when they delete it. */
  edited: ReadonlyMap<string, Session | null>;
  pendingIds: Set<string>;
  sessionsIn: (month: Month) => Session[] | undefined;
  session: (id: string) => Session | null | undefined;
  /** The months in which the server has a class to confirm or invoice. */
  outstandingMonths: (now: Instant) => Month[];
  /** Whether only the server can supply this month. */
  lacks: (month: Month) => boolean;
}

const NONE: never[] = [];

function keepingIdentity<Item extends Identified>(next: Item[], previous: Item[] = NONE): Item[] {
  if (previous.length === 0) return next.length === 0 ? previous : next;
  const byId = indexById(previous);
  const shared = next.map((item) => {
    const old = byId.get(item.id);
    return old && isSame(old, item) ? old : item;
  });
  const isUnchanged =
    shared.length === previous.length && shared.every((item, index) => item === previous[index]);
  return isUnchanged ? previous : shared;
}

/** Gives a function from contents to their view. A month is unpacked when first asked for. */
export function createViewer(): (contents: Contents) => View {
  const unpacked = new Map<Month, { tag: string; sessions: Session[] }>();
  const shown = new Map<Month, Session[]>();
  let last: View | undefined;

  function storedIn({ head, packs }: Contents, month: Month): Session[] | undefined {
    const tag = head?.held[month]?.tag;
    if (tag === undefined) return !head || head.months.includes(month) ? undefined : NONE;
    const [known, packed] = [unpacked.get(month), packs[tag]];
    if (known?.tag === tag) return known.sessions;
    if (!packed) return undefined;
    const sessions = keepingIdentity(unpackSessions(packed), shown.get(month));
    unpacked.set(month, { tag, sessions });
    return sessions;
  }

  function findStored(contents: Contents, id: string): Session | undefined {
    const month = Object.entries(contents.head?.held ?? {}).find(([, { tag }]) =>
      contents.packs[tag]?.includes(`"id":"${id}"`),
    )?.[0];
    return month ? storedIn(contents, month)?.find((session) => session.id === id) : undefined;
  }

  function build(contents: Contents): View {
    const { head, packs, commands } = contents;
    const pending = pendingEditOf(commands);
    const edited = new Map<string, Session | null>();
    for (const change of pending.sessions) {
      const { id, start } = change.record;
      // Another device may have moved it since this one last saw it.
      const current = edited.has(id)
        ? edited.get(id)
        : (storedIn(contents, monthOf(start))?.find((session) => session.id === id) ??
          (change.op === 'update' ? findStored(contents, id) : undefined));
      edited.set(id, applyChange(current ?? undefined, change));
    }
    const arrivals = groupBy(
      [...edited.values()].filter((session) => session !== null),
      ({ start }) => monthOf(start),
    );
    const current = new Map<Month, Session[]>();
    const found = new Map<string, Session | undefined>();

    function sessionsIn(month: Month): Session[] | undefined {
      const stored = current.has(month) ? undefined : storedIn(contents, month);
      if (stored) {
        const all = stored.filter(({ id }) => !edited.has(id)).concat(arrivals.get(month) ?? []);
        const sessions = keepingIdentity(all.sort(byStart), shown.get(month));
        shown.set(month, sessions);
        current.set(month, sessions);
      }
      return current.get(month);
    }

    function session(id: string): Session | null | undefined {
      if (!found.has(id)) found.set(id, edited.get(id) ?? findStored(contents, id));
      const record = edited.get(id) === null ? null : found.get(id);
      return record && (sessionsIn(monthOf(record.start))?.find((s) => s.id === id) ?? record);
    }

    const studios = head && applyChanges(head.studios, pending.studios).sort(byName);
    const timeOff =
      head &&
      applyChanges(head.timeOff, pending.timeOff).sort((a, b) => compareText(a.from, b.from));
    return {
      head,
      packs,
      commands,
      studios: studios ? keepingIdentity(studios, last?.studios) : undefined,
      timeOff: timeOff ? keepingIdentity(timeOff, last?.timeOff) : undefined,
      months: [...new Set([...(head?.months ?? []), ...arrivals.keys()])].sort(),
      edited,
      pendingIds:
        last?.commands === commands
          ? last.pendingIds
          : new Set(commands.flatMap(({ edit }) => idsIn(edit))),
      sessionsIn,
      session,
      outstandingMonths: (now) =>
        Object.entries(head?.held ?? {})
          .filter(([, { outstandingFrom }]) => outstandingFrom !== null && outstandingFrom <= now)
          .map(([month]) => month)
          .sort(),
      lacks: (month) => !head || isMissing(head, packs, month),
    };
  }

  return (contents) => {
    const { head, packs, commands } = contents;
    if (last?.head !== head || last.packs !== packs || last.commands !== commands) {
      last = build(contents);
    }
    return last;
  };
}
