import { compareText } from '@classbook/core/collections';
import {
  bytesIn,
  keysUnder,
  MAX_ROW_BYTES,
  readRows,
  removeRows,
  tryWrite,
  type Disk,
} from '../client/disk';
import { readCommand, type Command } from './command';

export const OUTBOX_PREFIX = 'outbox/';

/** One account's edits that the server has not accepted, a row each. They never expire. */
export interface Outbox {
  /** Oldest first. A command keeps its identity until its row changes. */
  read: () => Promise<Command[]>;
  keep: (command: Command) => Promise<void>;
  remove: (commands: readonly Command[]) => Promise<void>;
}

export function inOrder(commands: Command[]): Command[] {
  return commands.sort((a, b) => a.position - b.position || compareText(a.id, b.id));
}

/** `makeRoom` gives up something that can be fetched again, and says whether there was anything. */
export function outboxOn(disk: Disk, accountId: string, makeRoom: () => Promise<boolean>): Outbox {
  const prefix = `${OUTBOX_PREFIX}${accountId}/`;
  let byRow = new Map<string, Command>();

  return {
    async read() {
      const known = byRow;
      const rows = await readRows(disk, await keysUnder(disk, prefix));
      byRow = new Map();
      for (const [key, row] of rows) {
        if (row !== null)
          byRow.set(row, known.get(row) ?? readCommand(key.slice(prefix.length), row));
      }
      return inOrder([...byRow.values()]);
    },

    async keep(command) {
      const row = JSON.stringify(command);
      if (bytesIn(row) > MAX_ROW_BYTES) {
        throw new Error('That is too much to save at once. Change fewer classes at a time.');
      }
      while (!(await tryWrite(disk, prefix + command.id, row))) {
        if (await makeRoom()) continue;
        throw new Error('This could not be saved, because the device’s storage is full.');
      }
      byRow.set(row, command);
    },

    remove: (commands) =>
      removeRows(
        disk,
        commands.map(({ id }) => prefix + id),
      ),
  };
}
