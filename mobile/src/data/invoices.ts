import { inChunks } from '@classbook/core/collections';
import type { Difference } from '@classbook/core/invoices/classChanges';
import {
  invoiceSummarySchema,
  type Invoice,
  type InvoiceFilter,
  type InvoiceSummary,
} from '@classbook/core/invoices/invoice';
import { MAX_PAGE_SIZE } from '@classbook/core/fields';
import { canAmend, isOpen, isOverdue } from '@classbook/core/invoices/status';
import type { Day } from '@classbook/core/time/days';
import { dayOf } from '@classbook/core/time/zones';
import { useMemo } from 'react';
import { useNow } from '../device/clock';
import type { Loadable } from '../loadable';
import { useAccount } from './account';
import { api } from './client/api';
import {
  keptReads,
  ownKey,
  queryClient,
  readIfFresh,
  rewriteCached,
  storeInCache,
} from './client/cache';
import { useConnection } from './client/useConnection';
import { prefetch, useRead } from './client/useRead';
import { sendQueuedEdits } from './edits';
import { replica } from './replica/current';

const LIST_KEY = ['invoices', 'list'];
const DIFFERENCES_KEY = ['invoices', 'differences'];
const detailKey = (id: string): string[] => ['invoices', 'detail', id];

/** How many paid and void invoices are kept whole on the device, and how long each may be. */
const CLOSED_KEPT = 30;
const CLOSED_CLASSES_KEPT = 100;
const FETCHED_AT_ONCE = 4;

const fetchList = (): Promise<InvoiceSummary[]> =>
  api.getAll('/invoices', { limit: MAX_PAGE_SIZE });
const fetchDifferences = (): Promise<Difference[]> => api.getAll('/invoices/differences');
const fetchInvoice = (id: string): Promise<Invoice> => api.get(`/invoices/${id}`);

/** Invoices are dated in her home zone, wherever the phone is. */
export function useHomeToday(): Day {
  return dayOf(useNow(), useAccount().timeZone);
}

/** A saved copy may be from before midnight. */
function asOf<Item extends InvoiceSummary>(today: Day, invoice: Item): Item {
  const overdue = isOverdue(invoice.status, invoice.dueDate, today);
  return overdue === invoice.overdue ? invoice : { ...invoice, overdue };
}

export function matchesFilter(invoice: InvoiceSummary, filter: InvoiceFilter): boolean {
  if (filter === 'all') return true;
  if (filter === 'overdue') return invoice.overdue;
  return filter === 'sent' ? isOpen(invoice.status) : invoice.status === filter;
}

/** Newest first. One saved list serves every filter, so that each of them works offline. */
export function useInvoices({ status = 'all' }: { status?: InvoiceFilter } = {}): Loadable<
  InvoiceSummary[]
> {
  const { data: all, ...state } = useRead(LIST_KEY, fetchList);
  const today = useHomeToday();
  const data = useMemo(
    () => all?.map((each) => asOf(today, each)).filter((each) => matchesFilter(each, status)),
    [all, today, status],
  );
  return { ...state, data };
}

export function useInvoice(id: string): Loadable<Invoice> {
  const { data: saved, ...state } = useRead(detailKey(id), () => fetchInvoice(id));
  const today = useHomeToday();
  return { ...state, data: useMemo(() => saved && asOf(today, saved), [saved, today]) };
}

export function useDifferences(): Loadable<Difference[]> {
  return useRead(DIFFERENCES_KEY, fetchDifferences);
}

/** Puts the server's latest word on an invoice into the list and its own page. */
export async function absorbInvoice(invoice: Invoice): Promise<Invoice> {
  const keys = { detail: ownKey(detailKey(invoice.id)), list: ownKey(LIST_KEY) };
  const summary = invoiceSummarySchema.parse(invoice);
  // A reply already on its way may be from before the change, so it is asked for again.
  for (const queryKey of Object.values(keys)) {
    void queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
  }
  await Promise.all([
    storeInCache(keys.detail, invoice),
    rewriteCached<InvoiceSummary[]>(keys.list, (list) =>
      list.some(({ id }) => id === summary.id)
        ? list.map((each) => (each.id === summary.id ? summary : each))
        : [summary, ...list],
    ),
  ]);
  return invoice;
}

/** The invoice as it stands now, with any queued change to its classes or its studio. */
export async function reloadInvoice(id: string): Promise<Invoice> {
  await sendQueuedEdits();
  return absorbInvoice(await fetchInvoice(id));
}

/** An invoice that can be amended, if it came from the server moments ago and no edit has followed. */
export function justFetchedInvoice(id: string): Invoice | undefined {
  const { head, commands } = replica().view();
  const isInStep = commands.length === 0 && head?.booksChangedAt === keptReads()?.readAt;
  const invoice = isInStep ? readIfFresh<Invoice>(ownKey(detailKey(id))) : undefined;
  return invoice && canAmend(invoice.status) && !useConnection.getState().isOffline
    ? invoice
    : undefined;
}

/** Keeps the list, every draft and unpaid invoice, and the latest others readable offline. */
export async function keepInvoices(): Promise<void> {
  const [list] = await Promise.all([
    prefetch(LIST_KEY, fetchList),
    prefetch(DIFFERENCES_KEY, fetchDifferences),
  ]);
  const closed = list.filter(
    ({ status, classCount }) => !canAmend(status) && classCount <= CLOSED_CLASSES_KEPT,
  );
  const wanted = [
    ...list.filter(({ status }) => canAmend(status)),
    ...closed.slice(0, CLOSED_KEPT),
  ];
  for (const batch of inChunks(wanted, FETCHED_AT_ONCE)) {
    await Promise.all(
      batch.map((summary) =>
        prefetch(
          detailKey(summary.id),
          () => fetchInvoice(summary.id),
          (kept) => kept.version === summary.version && kept.dueDate === summary.dueDate,
        ),
      ),
    );
  }
}
