import { settleEdit, type Side } from '@classbook/core/edits/clashes';
import { editSchema, idsIn, type Edit } from '@classbook/core/edits/edit';
import type { Month } from '@classbook/core/edits/months';
import { applyChange } from '@classbook/core/edits/change';
import { checkSessionChange } from '@classbook/core/sessions/checks';
import type { Instant } from '@classbook/core/time/days';
import type { Disk } from '../client/disk';
import type { Command } from '../outbox/command';
import { sendable } from '../outbox/queue';
import { exchange, type Post } from './exchange';
import type { Interests } from './head';
import { holdingsOn } from './holdings';
import { createViewer, type View } from './view';

/** All that a replica needs of its device, so that a simulation can supply others. */
export interface Ports {
  accountId: string;
  disk: Disk;
  post: Post;
  newId: () => string;
  now: () => Instant;
  booksReadAt?: () => number | undefined;
  /** Keeps other tabs from syncing meanwhile. It saves requests; nothing is lost without it. */
  exclusively: (work: () => Promise<void>) => Promise<void>;
}

/** An account's studios, time off and classes on this device, and its queued edits to them. */
export interface Replica {
  view: () => View;
  subscribe: (onChange: () => void) => () => void;
  /** Takes in whatever an earlier run or another tab has written. */
  reload: () => Promise<void>;
  /** Brings months from the disk into memory. */
  read: (months: readonly Month[]) => Promise<void>;
  /** Has syncs fetch and keep these months, until the returned function is called. */
  watch: (months: readonly Month[]) => () => void;
  /** Resolves once the edit is safe on the device. */
  save: (label: string, edit: Edit) => Promise<void>;
  /** Sends a refused edit again, with any clash in it decided for one side. */
  resend: (command: Command, side?: Side) => Promise<void>;
  discard: (command: Command) => Promise<void>;
  /** Whether there is an edit to send or a month to fetch. */
  isBehind: () => boolean;
  /** Sends every edit and catches up. Rejects when the server cannot be reached. */
  sync: () => Promise<void>;
}

function checked(unchecked: Edit, now: Instant): Edit {
  const edit = editSchema.parse(unchecked);
  for (const change of edit.sessions ?? []) {
    const before = change.op === 'add' ? null : change.record;
    checkSessionChange(before, applyChange(undefined, change), now);
  }
  return edit;
}

export function createReplica(ports: Ports): Replica {
  const { accountId, disk, post, newId, now, exclusively } = ports;
  const holdings = holdingsOn(disk, accountId, now);
  const { store, inTurn, keep, settle } = holdings;
  const viewOf = createViewer();
  const view = (): View => viewOf(store.getState());
  const watchers = new Set<{ months: readonly Month[] }>();
  const watched = (): Set<Month> => new Set([...watchers].flatMap(({ months }) => months));
  const interests = (): Interests => ({ watched: watched(), booksReadAt: ports.booksReadAt?.() });
  let syncing: Promise<void> | null = null;
  let isSyncDue = false;

  function isBehind(): boolean {
    const { head, commands, lacks } = view();
    return !head || sendable(commands).length > 0 || [...watched()].some(lacks);
  }

  async function syncWhileDue(): Promise<void> {
    try {
      do {
        isSyncDue = false;
        await exclusively(() => exchange(holdings, post, interests, now()));
        await inTurn(() => holdings.readMonths([...watched()]));
      } while (isSyncDue || isBehind());
    } finally {
      syncing = null;
    }
  }

  return {
    view,
    subscribe: store.subscribe,
    reload: () => inTurn(holdings.reload),
    read: (months) => inTurn(() => holdings.readMonths(months)),
    isBehind,

    watch(months) {
      const watcher = { months };
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },

    async save(label, unchecked) {
      const edit = checked(unchecked, now());
      if (idsIn(edit).length === 0) return;
      await inTurn(() => {
        const position = (store.getState().commands.at(-1)?.position ?? 0) + 1;
        return keep({ version: 1, id: newId(), position, label, edit, refusal: null });
      });
    },

    resend: (command, side) =>
      inTurn(async () => {
        await holdings.reload();
        if (!store.getState().commands.includes(command)) return;
        const stored = command.refusal?.stored;
        const edit = side && stored ? settleEdit(command.edit, stored, side) : command.edit;
        await (idsIn(edit).length > 0
          ? keep({ ...command, edit, refusal: null })
          : settle([command]));
      }),

    discard: (command) => inTurn(() => settle([command])),

    sync() {
      // A reply already on its way may be from before whatever prompted this call.
      isSyncDue = true;
      return (syncing ??= syncWhileDue());
    },
  };
}
