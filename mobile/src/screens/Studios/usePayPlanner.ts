import { planStudioChange, type RateChange } from '@classbook/core/studios/rateChange';
import type { Studio, StudioFields } from '@classbook/core/studios/studio';
import { addDays, type Day } from '@classbook/core/time/days';
import { usePriceList, useSessionsFrom } from '../../data/sessions';
import { allOf, type Loadable } from '../../loadable';

type Planner = (patch: Partial<StudioFields>) => RateChange;

/** Plans a change to a studio whose pay differs from some day on. */
export function usePayPlanner(studio: Studio, from: Day): Loadable<Planner> {
  // A day early, since a class's date is that of its own zone and not the device's.
  const sessions = useSessionsFrom(addDays(from, -1));
  const { data, ...state } = allOf({ sessions, prices: usePriceList() });
  return {
    ...state,
    data: data && ((patch) => planStudioChange(studio, patch, data.sessions, data.prices, from)),
  };
}
