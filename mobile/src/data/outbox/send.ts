import { idsIn } from '@classbook/core/edits/edit';
import { api } from '../client/api';
import { currentAccountId } from '../client/grant';
import { refresh } from '../client/useRead';
import { describeProblem, isRefused } from '../problems';
import { absorb } from './absorb';
import { keepCommand, removeCommand, useOutbox, type Command } from './outbox';

/** The oldest edit that is not refused, nor waiting behind a refused one for the same record. */
function nextToSend(): Command | undefined {
  const held = new Set<string>();
  for (const command of useOutbox.getState().commands) {
    if (command.accountId !== currentAccountId()) continue;
    const ids = idsIn(command.edit);
    if (!command.refusal && !ids.some((id) => held.has(id))) return command;
    for (const id of ids) held.add(id);
  }
  return undefined;
}

async function deliver(command: Command): Promise<void> {
  try {
    await api.post('/edits', command.edit, command.id);
  } catch (error) {
    if (!isRefused(error)) throw error;
    return keepCommand({ ...command, refusal: describeProblem(error).message });
  }
  if (command.accountId === currentAccountId()) await absorb(command.edit);
  await removeCommand(command);
}

async function drain(): Promise<void> {
  let hasSent = false;
  try {
    for (let command = nextToSend(); command; command = nextToSend()) {
      await deliver(command);
      hasSent = true;
    }
  } finally {
    if (hasSent) void refresh('sessions', 'studios', 'invoices');
  }
}

let sending: Promise<void> | null = null;

/** Sends in order, one at a time. Rejects when the server cannot be reached. */
export async function sendOutbox(): Promise<void> {
  while (nextToSend()) {
    sending ??= drain().finally(() => (sending = null));
    await sending;
  }
}

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

export function stopRetrying(): void {
  clearTimeout(retryTimer);
}

/** Sends now, and keeps trying with longer and longer pauses. */
export function sendInBackground(retryMs: number = FIRST_RETRY_MS): void {
  sendOutbox().catch(() => {
    stopRetrying();
    retryTimer = setTimeout(
      () => sendInBackground(Math.min(retryMs * 2, LONGEST_RETRY_MS)),
      retryMs,
    );
  });
}
