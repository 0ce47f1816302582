import { editSchema } from '@classbook/core/edits/edit';
import type { Session } from '@classbook/core/sessions/session';
import { newId } from '../device/newId';
import { readKept } from './books';
import { currentAccountId } from './client/grant';
import { replica } from './replica/current';

/** Leaves the start to the first screen. */
const FIRST_STEP_MS = 800;
const STEP_MS = 30;
let timer: ReturnType<typeof setTimeout> | undefined;

/** Checks an edit that is never saved, since the first check takes many times as long as the rest. */
function rehearseEdit(model: Session | undefined): void {
  const record = { ...model, id: newId() };
  editSchema.safeParse({ sessions: [{ op: 'update', record, set: { status: 'taught' } }] });
}

/** Unpacks the months held, one at a time between frames, so that no screen waits for one. */
async function warmUp(): Promise<void> {
  const { view, read } = replica();
  await Promise.all([read(view().months), readKept()]);
  const months = Object.keys(view().head?.held ?? {}).sort();
  (function unpackNext(last?: Session): void {
    if (!currentAccountId()) return;
    const month = months.pop();
    if (!month) return rehearseEdit(last);
    const [session = last] = view().sessionsIn(month) ?? [];
    timer = setTimeout(() => unpackNext(session), STEP_MS);
  })();
}

export function warmUpSoon(): void {
  timer = setTimeout(() => void warmUp(), FIRST_STEP_MS);
}

export function stopWarmingUp(): void {
  clearTimeout(timer);
}
