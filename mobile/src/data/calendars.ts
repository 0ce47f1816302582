import {
  MAX_CALENDAR_BYTES,
  type ImportChoice,
  type ImportPreview,
  type ImportResult,
  type UndoneImport,
} from '@classbook/core/imports/calendarImport';
import type { FeedStatus, NewFeed } from '@classbook/core/imports/feed';
import type { DayRange } from '@classbook/core/time/periods';
import type { PickedFile } from '../device/pickFile';
import type { Loadable } from '../loadable';
import { api } from './client/api';
import { prefetchOnce, refresh, useRead, type Read } from './client/useRead';
import { sendQueuedEdits } from './edits';

/** Queued edits go first, since the server compares with her classes and studios as they stand. */
export async function previewCalendar(file: PickedFile, range: DayRange): Promise<ImportPreview> {
  if ((file.size ?? 0) > MAX_CALENDAR_BYTES) {
    throw new Error('That file is over 20 MB. Export only your teaching calendar.');
  }
  await sendQueuedEdits();
  return api.upload('/calendar/preview', await file.read(), 'text/calendar', range);
}

async function changeClasses<Reply>(url: string, body: object): Promise<Reply> {
  await sendQueuedEdits();
  // After a failure too, since the reply may have been lost.
  return api.post<Reply>(url, body).finally(() => void refresh('sessions', 'earnings'));
}

export function importClasses(choice: ImportChoice): Promise<ImportResult> {
  return changeClasses('/calendar/import/groups', choice);
}

export function undoImport({ ids }: ImportResult): Promise<UndoneImport> {
  return changeClasses('/calendar/import/undo', { ids });
}

const FEED: Read<FeedStatus> = [['calendarFeed'], () => api.get('/calendar/feed')];

export function useFeed(): Loadable<FeedStatus> {
  return useRead(...FEED);
}

export async function keepFeed(): Promise<void> {
  await prefetchOnce(...FEED);
}

/** Gives the new link, which the server cannot show again. Any earlier one stops working. */
export async function makeFeed(): Promise<string> {
  const { url } = await api.post<NewFeed>('/calendar/feed');
  await refresh('calendarFeed');
  return url;
}

export async function revokeFeed(): Promise<void> {
  await api.delete('/calendar/feed');
  await refresh('calendarFeed');
}
