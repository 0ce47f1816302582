import { applyChanges } from '@classbook/core/edits/change';
import { byName, type Studio } from '@classbook/core/studios/studio';
import { useMemo } from 'react';
import type { Loadable } from '../loadable';
import { api } from './client/api';
import { useRead } from './client/useRead';
import { pendingEditOf, useQueuedEdits } from './edits';

export function useStudios(): Loadable<Studio[]> {
  const { data: stored, ...state } = useRead(['studios'], () => api.getAll<Studio>('/studios'));
  const queued = useQueuedEdits();
  const data = useMemo(
    () => stored && applyChanges(stored, pendingEditOf(queued).studios).sort(byName),
    [stored, queued],
  );
  return { ...state, data };
}
