import type { Month } from '@classbook/core/edits/months';
import type { Instant } from '@classbook/core/time/days';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Disk } from '../client/disk';
import type { Command } from '../outbox/command';
import { inOrder, outboxOn } from '../outbox/outbox';
import type { Head, Packs } from './head';
import { shelfOn } from './shelf';
import type { Contents } from './view';

/** What one tab holds of an account in memory, kept in step with the disk. */
export interface Holdings {
  store: StoreApi<Contents>;
  /** Runs work once all earlier work has ended. Each function below needs a turn. */
  inTurn: <Result>(work: () => Promise<Result>) => Promise<Result>;
  /** Takes in whatever an earlier run or another tab has written. */
  reload: () => Promise<void>;
  readMonths: (months: readonly Month[]) => Promise<void>;
  /** On the disk first: nothing shows as saved that a restart would lose. */
  keep: (command: Command) => Promise<void>;
  /** Saves the server's news, and only then lets go of the commands. */
  settle: (done: readonly Command[], head?: Head | null, arrived?: Packs) => Promise<void>;
}

function packsOf(head: Head | null, known: Packs): Packs {
  const tags = Object.values(head?.held ?? {}).map(({ tag }) => tag);
  return Object.fromEntries(Object.entries(known).filter(([tag]) => tags.includes(tag)));
}

export function holdingsOn(disk: Disk, accountId: string, now: () => Instant): Holdings {
  const shelf = shelfOn(disk, accountId, now);
  const outbox = outboxOn(disk, accountId, shelf.makeRoom);
  const store = createStore<Contents>(() => ({ head: null, packs: {}, commands: [] }));
  let latestTurn: Promise<unknown> = Promise.resolve();

  async function withMonths(head: Head | null, months: readonly Month[]): Promise<Packs> {
    const { packs } = store.getState();
    const unread = months
      .flatMap((month) => head?.held[month]?.tag ?? [])
      .filter((tag) => !(tag in packs));
    return unread.length > 0 ? { ...packs, ...(await shelf.readPacks(unread)) } : packs;
  }

  return {
    store,

    inTurn(work) {
      const turn = latestTurn.then(work);
      latestTurn = turn.catch(() => undefined);
      return turn;
    },

    async reload() {
      const before = store.getState();
      // In this order, a command that another tab has just removed is already in the head.
      const commands = await outbox.read();
      const head = await shelf.readNewHead();
      const inMemory = Object.entries(before.head?.held ?? {})
        .filter(([, { tag }]) => tag in before.packs)
        .map(([month]) => month);
      const isSameQueue =
        commands.length === before.commands.length &&
        commands.every((command, index) => command === before.commands[index]);
      if (isSameQueue && !head) return;
      const gained = before.head
        ? Object.keys(head?.held ?? {}).filter((month) => !before.head?.held[month])
        : [];
      store.setState({
        ...(!isSameQueue && { commands }),
        ...(head && {
          head,
          packs: packsOf(head, await withMonths(head, [...inMemory, ...gained])),
        }),
      });
    },

    async readMonths(months) {
      const packs = await withMonths(store.getState().head, months);
      if (packs !== store.getState().packs) store.setState({ packs });
    },

    async keep(command) {
      await outbox.keep(command);
      const others = store.getState().commands.filter(({ id }) => id !== command.id);
      store.setState({ commands: inOrder([...others, command]) });
    },

    async settle(done, head = store.getState().head, arrived = {}) {
      const before = store.getState();
      const isNews = head !== before.head || Object.keys(arrived).length > 0;
      if (!isNews && done.length === 0) return;
      const packs = isNews ? packsOf(head, { ...before.packs, ...arrived }) : before.packs;
      if (head && isNews) await shelf.write(head, packs);
      await outbox.remove(done);
      const left = before.commands.filter(({ id }) => !done.some((command) => command.id === id));
      store.setState({ head, packs, commands: done.length > 0 ? left : before.commands });
    },
  };
}
