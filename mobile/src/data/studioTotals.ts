import type { StudioTotals } from '@classbook/core/studios/totals';
import { useEffect, useEffectEvent } from 'react';
import type { Loadable } from '../loadable';
import { api } from './client/api';
import { useRead } from './client/useRead';
import { useQueuedEdits } from './edits';

/** Counted by the server, since a device holds only some of the years. */
export function useStudioTotals(studioId: string): Loadable<StudioTotals> {
  const totals = useRead(['earnings', 'studio', studioId], () =>
    api.get<StudioTotals>(`/studios/${studioId}/totals`),
  );
  const isInStep = useQueuedEdits().length === 0;
  const readAgain = useEffectEvent(() => void totals.retry());
  useEffect(() => {
    if (isInStep) readAgain();
  }, [isInStep]);
  return totals;
}
