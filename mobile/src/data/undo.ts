import { idsIn, invertEdit, type Edit } from '@classbook/core/edits/edit';
import { announce } from '../hooks/announcements';
import { saveEdit } from './edits';

/** Saves an edit, says so in the snackbar, and offers to undo it there. */
export async function saveUndoable(message: string, edit: Edit): Promise<void> {
  await saveEdit(message, edit);
  if (idsIn(edit).length === 0) return;
  const inverse = invertEdit(edit);
  const undo = { label: 'Undo', run: () => saveEdit(`Undo: ${message}`, inverse) };
  announce({ message, action: idsIn(inverse).length > 0 ? undo : undefined });
}

/** For when classes go on an invoice, after which undoing an edit could only be refused or mislead. */
export function withdrawUndo(): void {
  announce(null);
}
