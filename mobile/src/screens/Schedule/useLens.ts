import { filterTimeOff, type CalendarFilter } from '@classbook/core/calendar/filter';
import { indexById } from '@classbook/core/collections';
import type { Studio } from '@classbook/core/studios/studio';
import { dayOf } from '@classbook/core/time/zones';
import { useMemo } from 'react';
import type { Lens } from '../../components/calendar/lens';
import { useAccount } from '../../data/account';
import { usePendingIds } from '../../data/edits';
import { useTimeOff } from '../../data/timeOff';
import { deviceZone, useNow } from '../../device/clock';

export function useLens(studios: readonly Studio[], filter: CalendarFilter): Lens {
  const { currency } = useAccount();
  const timeOff = useTimeOff().data;
  const pendingIds = usePendingIds();
  const now = useNow();
  const zone = deviceZone();
  return useMemo(
    () => ({
      studios: indexById(studios),
      timeOff: filterTimeOff(timeOff ?? [], filter),
      pendingIds,
      currency,
      zone,
      today: dayOf(now, zone),
      now,
    }),
    [studios, timeOff, filter, pendingIds, currency, zone, now],
  );
}
