import { applyChanges } from '@classbook/core/edits/change';
import type { TimeOff } from '@classbook/core/sessions/timeOff';
import { useMemo } from 'react';
import type { Loadable } from '../loadable';
import { api } from './client/api';
import { useRead } from './client/useRead';
import { pendingEditOf, useQueuedEdits } from './edits';

export function useTimeOff(): Loadable<TimeOff[]> {
  const { data: stored, ...state } = useRead(['sessions', 'timeOff'], () =>
    api.getAll<TimeOff>('/time-off'),
  );
  const queued = useQueuedEdits();
  const data = useMemo(
    () => stored && applyChanges(stored, pendingEditOf(queued).timeOff),
    [stored, queued],
  );
  return { ...state, data };
}
