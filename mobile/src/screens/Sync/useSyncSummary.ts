import { countOf } from '@classbook/core/words';
import { create } from 'zustand';
import type { IconName } from '../../components/common/Icon';
import { useIsOffline, useSyncProblem } from '../../data/connection';
import { useQueuedEdits } from '../../data/edits';

export interface SyncSummary {
  kind: 'attention' | 'offline' | 'failing' | 'syncing' | 'synced';
  icon: IconName;
  headline: string;
}

/** The one thing most worth saying about syncing. */
export function useSyncSummary(): SyncSummary {
  const queued = useQueuedEdits();
  const [isOffline, problem] = [useIsOffline(), useSyncProblem()];
  const refused = queued.filter(({ refusal }) => refusal).length;
  const changes = countOf(queued.length, 'change');
  const waiting = queued.length > 0 ? ` · ${changes} waiting` : '';

  if (refused > 0) {
    const headline = `${countOf(refused, 'change needs', 'changes need')} attention`;
    return { kind: 'attention', icon: 'warning', headline };
  }
  if (isOffline) return { kind: 'offline', icon: 'offline', headline: `Offline${waiting}` };
  if (problem) return { kind: 'failing', icon: 'sync', headline: `Cannot sync${waiting}` };
  return queued.length > 0
    ? { kind: 'syncing', icon: 'sync', headline: `Syncing ${changes}…` }
    : { kind: 'synced', icon: 'done', headline: 'Everything is synced' };
}

/** Whether the Sync screen is in front, saying all that the strip would. */
export const useIsReviewing = create<boolean>(() => false);
