import { applyChange } from '@classbook/core/edits/change';
import { editSchema, idsIn, type Edit } from '@classbook/core/edits/edit';
import { checkSessionChange } from '@classbook/core/sessions/checks';
import { useMemo } from 'react';
import { newId } from '../device/newId';
import { currentAccountId } from './client/grant';
import { keepCommand, removeCommand, useOutbox, type Command } from './outbox/outbox';
import { sendInBackground, sendOutbox } from './outbox/send';

export type QueuedEdit = Command;

/** Resolves once the edit is safe on the device. It reaches the server when it can. */
export async function saveEdit(label: string, unchecked: Edit): Promise<void> {
  const accountId = currentAccountId();
  if (!accountId) throw new Error('Sign in to save this.');
  const edit = editSchema.parse(unchecked);
  if (idsIn(edit).length === 0) return;
  const now = new Date().toISOString();
  for (const change of edit.sessions ?? []) {
    checkSessionChange(
      change.op === 'add' ? null : change.record,
      applyChange(undefined, change),
      now,
    );
  }
  const position = (useOutbox.getState().commands.at(-1)?.position ?? 0) + 1;
  await keepCommand({ version: 1, id: newId(), accountId, position, label, edit, refusal: null });
  sendInBackground();
}

export function sendQueuedEdits(): Promise<void> {
  return sendOutbox();
}

export function useQueuedEdits(): QueuedEdit[] {
  return useOutbox(({ commands }) => commands);
}

/** Everything queued that has not been refused, as one edit to show on top of the cache. */
export function pendingEditOf(commands: readonly Command[]): Required<Edit> {
  const edits = commands.filter(({ refusal }) => !refusal).map(({ edit }) => edit);
  return {
    studios: edits.flatMap(({ studios = [] }) => studios),
    timeOff: edits.flatMap(({ timeOff = [] }) => timeOff),
    sessions: edits.flatMap(({ sessions = [] }) => sessions),
  };
}

export function usePendingIds(): Set<string> {
  const commands = useQueuedEdits();
  return useMemo(() => new Set(commands.flatMap(({ edit }) => idsIn(edit))), [commands]);
}

export async function retryEdit(command: QueuedEdit): Promise<void> {
  await keepCommand({ ...command, refusal: null });
  sendInBackground();
}

export async function discardEdit(command: QueuedEdit): Promise<void> {
  await removeCommand(command);
  sendInBackground();
}

export function countQueuedEdits(): number {
  return useOutbox.getState().commands.length;
}
