import {
  datedIn,
  extrasAfter,
  receiptsAfter,
  type Extra,
  type Queued,
  type Receipt,
} from '@classbook/core/earnings/ledger';
import { nameTaxYear } from '@classbook/core/earnings/taxYear';
import { addMonths } from '@classbook/core/time/days';
import { periodOf, type DayRange } from '@classbook/core/time/periods';
import { useMemo } from 'react';
import { currentDay, deviceZone } from '../device/clock';
import { shareFile } from '../device/shareFile';
import type { Loadable } from '../loadable';
import { useAccount } from './account';
import { api } from './client/api';
import { prefetch, useRead, type Read } from './client/useRead';
import { sendQueuedEdits, useChangesSinceBooks } from './edits';
import { useStudios } from './studios';

function useQueued(): Queued {
  const changes = useChangesSinceBooks();
  const studios = useStudios().data;
  return useMemo(() => ({ changes, studios: studios ?? [] }), [changes, studios]);
}

function readOf<Entry>(name: 'extras' | 'receipts', { from, to }: DayRange): Read<Entry[]> {
  const timeZone = deviceZone();
  return [
    ['earnings', name, from, to, timeZone],
    () => api.getAll<Entry>(`/earnings/${name}`, { from, to, timeZone }),
  ];
}

/** Last year to next in one read, so that paging needs no signal. Others are read as asked for. */
function yearsAround(range: DayRange): DayRange {
  const today = currentDay();
  const near = { from: addMonths(today, -12), to: addMonths(today, 12) };
  const yearsOf = ({ from, to }: DayRange): DayRange => ({
    from: periodOf('year', from).from,
    to: periodOf('year', to).to,
  });
  const kept = yearsOf(near);
  return range.from >= kept.from && range.to <= kept.to ? kept : yearsOf(range);
}

export async function keepEarnings(): Promise<void> {
  const years = yearsAround(periodOf('day', currentDay()));
  await Promise.all([prefetch(...readOf('extras', years)), prefetch(...readOf('receipts', years))]);
}

/** Extra invoice lines and tickets. */
export function useExtras({ from, to }: DayRange): Loadable<Extra[]> {
  const { data: stored, ...state } = useRead(...readOf<Extra>('extras', yearsAround({ from, to })));
  const queued = useQueued();
  const { timeZone } = useAccount();
  const data = useMemo(
    () => stored && datedIn(extrasAfter(stored, queued, timeZone), { from, to }),
    [stored, queued, timeZone, from, to],
  );
  return { ...state, data };
}

/** Money by the day that it came in. */
export function useReceipts({ from, to }: DayRange): Loadable<Receipt[]> {
  const { data: stored, ...state } = useRead(
    ...readOf<Receipt>('receipts', yearsAround({ from, to })),
  );
  const queued = useQueued();
  const data = useMemo(
    () => stored && datedIn(receiptsAfter(stored, queued), { from, to }),
    [stored, queued, from, to],
  );
  return { ...state, data };
}

export async function shareTaxYear(year: DayRange): Promise<void> {
  await sendQueuedEdits();
  const csv = await api.getBytes('/earnings/receipts.csv', { ...year, timeZone: deviceZone() });
  await shareFile(`money-received-${nameTaxYear(year).replace('–', '-')}.csv`, csv);
}
