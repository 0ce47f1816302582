import { randomUUID } from 'node:crypto';
import { add, changedFields } from '@classbook/core/edits/change';
import { conflict } from '@classbook/core/refusal';
import { createSessions } from '@classbook/core/sessions/create';
import { planRemoval, planUpdate, type Reach } from '@classbook/core/sessions/revise';
import type {
  Session,
  SessionFields,
  SessionInput,
  SessionPatch,
} from '@classbook/core/sessions/session';
import type { Scope } from '../../database/scope';
import { getHomeZone } from '../account/store';
import { applyEdit } from '../edits/service';
import { getStudio } from '../studios/store';
import { loadPriceList } from './pricing';
import { findSessions, getSession } from './store';

export async function addSessions(scope: Scope, input: SessionInput): Promise<Session[]> {
  if (input.studioId) await getStudio(scope, input.studioId);
  const timeZone = input.timeZone ?? (await getHomeZone(scope));
  const id = input.id ?? randomUUID();
  const sessions = createSessions({ ...input, id, timeZone }, await loadPriceList(scope));
  await applyEdit(scope, { sessions: sessions.map(add) });
  return sessions;
}

type Extent = Omit<Reach, 'series'>;

async function reachOf(
  scope: Scope,
  { seriesId, isFinal }: Session,
  extent: Extent,
): Promise<Reach> {
  const needsSeries = seriesId !== null && (extent.scope !== 'this' || isFinal);
  return { ...extent, series: needsSeries ? await findSessions(scope, { seriesId }) : [] };
}

export async function updateSessions(
  scope: Scope,
  id: string,
  { base, ...patch }: SessionPatch & { base?: Partial<SessionFields> },
  extent: Extent,
): Promise<Session[]> {
  const target = await getSession(scope, id);
  const stale = Object.keys(changedFields<SessionFields>(target, base ?? {})).find(
    (key) => key in patch,
  );
  if (stale)
    throw conflict('changed_elsewhere', 'This class was changed on another device.', stale);

  const reach = await reachOf(scope, target, extent);
  const changes = planUpdate(target, patch, reach, await loadPriceList(scope));
  await applyEdit(scope, { sessions: changes });
  const ids = changes.map(({ record }) => record.id);
  return findSessions(scope, { ids: ids.length > 0 ? ids : [id] });
}

export async function removeSessions(scope: Scope, id: string, extent: Extent): Promise<void> {
  const target = await getSession(scope, id);
  await applyEdit(scope, { sessions: planRemoval(target, await reachOf(scope, target, extent)) });
}
