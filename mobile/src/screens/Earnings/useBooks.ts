import { MONTHS_BEHIND, type Books } from '@classbook/core/forecast/prospects';
import { addMonths } from '@classbook/core/time/days';
import { periodOf } from '@classbook/core/time/periods';
import { useMemo } from 'react';
import { useAccount } from '../../data/account';
import { useSessionsFrom } from '../../data/sessions';
import { useStudios } from '../../data/studios';
import { useTimeOff } from '../../data/timeOff';
import { deviceZone, useNow, useToday } from '../../device/clock';
import { allOf, type Loadable } from '../../loadable';

export function useBooks(): Loadable<Books> {
  const { defaultRate } = useAccount();
  const [now, zone] = [useNow(), deviceZone()];
  const { from } = periodOf('month', addMonths(useToday(), -MONTHS_BEHIND));
  const state = allOf({
    sessions: useSessionsFrom(from),
    studios: useStudios(),
    timeOff: useTimeOff(),
  });
  const { sessions, studios, timeOff } = state.data ?? {};
  const data = useMemo(
    () => sessions && studios && timeOff && { sessions, studios, timeOff, defaultRate, now, zone },
    [sessions, studios, timeOff, defaultRate, now, zone],
  );
  return { ...state, data };
}
