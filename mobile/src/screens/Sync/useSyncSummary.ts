import { countOf } from '@classbook/core/words';
import type { IconName } from '../../components/common/Icon';
import { useIsOffline, useIsSyncing, useSyncProblem } from '../../data/connection';
import { useQueuedEdits } from '../../data/edits';

export interface SyncSummary {
  kind: 'attention' | 'offline' | 'failing' | 'syncing' | 'synced';
  icon: IconName;
  headline: string;
  isTrying: boolean;
}

/** The one thing most worth saying about syncing. */
export function useSyncSummary(): SyncSummary {
  const queued = useQueuedEdits();
  const [isOffline, isTrying, problem] = [useIsOffline(), useIsSyncing(), useSyncProblem()];
  const refused = queued.filter(({ refusal }) => refusal).length;
  const changes = countOf(queued.length, 'change');
  const waiting = queued.length > 0 ? ` · ${changes} waiting` : '';

  if (refused > 0) {
    const headline = `${countOf(refused, 'change needs', 'changes need')} attention`;
    return { kind: 'attention', icon: 'warning', headline, isTrying };
  }
  if (isOffline)
    return { kind: 'offline', icon: 'offline', headline: `Offline${waiting}`, isTrying };
  if (problem)
    return { kind: 'failing', icon: 'sync', headline: `Cannot sync${waiting}`, isTrying };
  return queued.length > 0
    ? { kind: 'syncing', icon: 'sync', headline: `Syncing ${changes}…`, isTrying }
    : { kind: 'synced', icon: 'done', headline: 'Everything is synced', isTrying };
}
