import { editSchema } from '@classbook/core/edits/edit';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { freeCacheStorage } from '../client/cache';

const commandSchema = z.object({
  version: z.literal(1),
  /** Also its Idempotency-Key. */
  id: z.string(),
  accountId: z.string(),
  position: z.number(),
  label: z.string(),
  edit: editSchema,
  /** Why the server refused it. */
  refusal: z.string().nullable(),
});
export type Command = z.infer<typeof commandSchema>;

/** The signed-in account's edits that the server has not accepted, oldest first. */
export const useOutbox = create<{ commands: Command[] }>(() => ({ commands: [] }));

const prefixOf = (accountId: string): string => `outbox/${accountId}/`;
const keyOf = ({ accountId, id }: Command): string => prefixOf(accountId) + id;
const byPosition = (a: Command, b: Command): number => a.position - b.position;
const allBut = ({ id }: Command): Command[] =>
  useOutbox.getState().commands.filter((other) => other.id !== id);

export async function openOutbox(accountId: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(prefixOf(accountId)),
  );
  const rows = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  // A row that this release cannot read stays on the device for one that can.
  const commands = rows.flatMap(
    ([, row]) => commandSchema.safeParse(JSON.parse(row ?? 'null')).data ?? [],
  );
  useOutbox.setState({ commands: commands.sort(byPosition) });
}

/** On the disk first: nothing shows as saved that a restart would lose. */
export async function keepCommand(command: Command): Promise<void> {
  const write = (): Promise<void> => AsyncStorage.setItem(keyOf(command), JSON.stringify(command));
  // What is cached can be fetched again, so it gives way to an edit.
  await write()
    .catch(() => freeCacheStorage().then(write))
    .catch(() => {
      throw new Error('This could not be saved. The device’s storage may be full.');
    });
  useOutbox.setState({ commands: [...allBut(command), command].sort(byPosition) });
}

export async function removeCommand(command: Command): Promise<void> {
  await AsyncStorage.removeItem(keyOf(command));
  useOutbox.setState({ commands: allBut(command) });
}
