import type { TimeOff } from '@classbook/core/sessions/timeOff';
import type { Loadable } from '../loadable';
import { useSynced, useView } from './replica/useView';

/** Earliest first. */
export function useTimeOff(): Loadable<TimeOff[]> {
  const timeOff = useView((view) => view.timeOff);
  return useSynced(timeOff, timeOff === undefined);
}
