import { indexById } from '@classbook/core/collections';
import { mergeChange, type Change } from '@classbook/core/edits/change';
import { SESSION_KIND, STUDIO_KIND, TIME_OFF_KIND, type Edit } from '@classbook/core/edits/edit';
import { monthOf, type Month } from '@classbook/core/edits/months';
import { conflict, invalid, missing } from '@classbook/core/refusal';
import { checkSessionChange } from '@classbook/core/sessions/checks';
import { UNBILLED, type Session } from '@classbook/core/sessions/session';
import type { TimeOff } from '@classbook/core/sessions/timeOff';
import { MAX_STUDIOS, type Studio } from '@classbook/core/studios/studio';
import { checkQuota } from '../../database/quotas';
import type { Scope } from '../../database/scope';
import { noteMovedSessions } from '../bookings/store';
import { noteClassEdits } from '../invoices/editedClasses';
import { refreshEstimates } from '../sessions/pricing';
import { findSessions, saveSessions } from '../sessions/store';
import { listStudios, saveStudio } from '../studios/store';
import { deleteTimeOff, insertTimeOff, listTimeOff } from '../timeOff/store';

type Studios = Map<string, Studio>;

async function changeStudios(scope: Scope, changes: Change<Studio>[]): Promise<Studios> {
  const studios = indexById(await listStudios(scope));
  for (const change of changes) {
    const stored = studios.get(change.record.id);
    if (!stored && change.op !== 'add') throw missing('studio');
    const studio = mergeChange(stored, change, STUDIO_KIND);
    if (!studio) throw invalid('studios', 'A studio can be archived, but not deleted.');
    if (studios.set(studio.id, studio).size > MAX_STUDIOS) {
      throw conflict('too_many', `An account has at most ${MAX_STUDIOS} studios.`);
    }
    await saveStudio(scope, studio);
  }
  return studios;
}

async function changeTimeOff(
  scope: Scope,
  changes: Change<TimeOff>[],
  studios: Studios,
): Promise<void> {
  for (const change of changes) {
    const stored = (await listTimeOff(scope)).find(({ id }) => id === change.record.id);
    const timeOff = mergeChange(stored, change, TIME_OFF_KIND);
    await deleteTimeOff(scope, change.record.id);
    if (!timeOff) continue;
    if (timeOff.to < timeOff.from) throw invalid('to', 'Time off cannot end before it starts.');
    if (timeOff.studioIds?.some((id) => !studios.has(id))) throw missing('studio');
    await insertTimeOff(scope, timeOff);
    if (!stored) await checkQuota(scope, 'timeOff');
  }
}

async function changeSessions(
  scope: Scope,
  changes: Change<Session>[],
  studios: Studios,
): Promise<Month[]> {
  const ids = [...new Set(changes.map(({ record }) => record.id))];
  const before = await findSessions(scope, { ids });
  const sessions = indexById(before);
  for (const change of changes) {
    const stored = sessions.get(change.record.id);
    const merged = mergeChange(stored, change, SESSION_KIND);
    // Whatever a device says, only invoices and bookings tie a class to money.
    const next = merged && !stored ? { ...merged, ...UNBILLED } : merged;
    if (next?.studioId && !studios.has(next.studioId)) throw missing('studio');
    checkSessionChange(stored ?? null, next, scope.now);
    if (next) sessions.set(next.id, next);
    else sessions.delete(change.record.id);
  }
  const deleting = ids.filter((id) => !sessions.has(id));
  await saveSessions(scope, [...sessions.values()], { deleting });
  if (sessions.size > before.length) await checkQuota(scope, 'sessions');
  await noteClassEdits(scope, before, sessions);
  await noteMovedSessions(scope, before, sessions);
  const repriced = await refreshEstimates(scope, before, [...sessions.values()]);
  return [...before, ...sessions.values(), ...repriced].map(({ start }) => monthOf(start));
}

/**
 * The one way in which studios, time off and classes are changed. Needs a locked scope, and gives
 * the months whose classes it touched.
 */
export async function applyEdit(scope: Scope, edit: Edit): Promise<Month[]> {
  const studios = await changeStudios(scope, edit.studios ?? []);
  await changeTimeOff(scope, edit.timeOff ?? [], studios);
  return changeSessions(scope, edit.sessions ?? [], studios);
}
