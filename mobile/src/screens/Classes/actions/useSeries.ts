import type { Session } from '@classbook/core/sessions/session';
import { useEffect, useEffectEvent, useState } from 'react';
import { describeProblem } from '../../../data/problems';
import { loadSeries } from '../../../data/sessions';

interface Series {
  series?: Session[];
  problem?: string;
}

/** Every class of a class's series as it stood on opening, for showing what a change reaches. */
export function useSeries(session: Session | null): Series {
  const [state, setState] = useState<Series>({});
  const load = useEffectEvent(() => (session ? loadSeries(session) : Promise.resolve([])));
  const seriesId = session?.seriesId;
  useEffect(() => {
    if (!seriesId) return;
    load().then(
      (series) => setState({ series }),
      (error: unknown) => setState({ problem: describeProblem(error).message }),
    );
  }, [seriesId]);
  return state;
}
