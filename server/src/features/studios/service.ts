import { randomUUID } from 'node:crypto';
import { add } from '@classbook/core/edits/change';
import { toAmount } from '@classbook/core/money/amount';
import {
  firstDayRepriced,
  planStudioChange,
  type RateChange,
} from '@classbook/core/studios/rateChange';
import {
  newStudio,
  type Studio,
  type StudioFields,
  type StudioInput,
} from '@classbook/core/studios/studio';
import type { PayChangePreview } from '@classbook/core/studios/totals';
import { addDays } from '@classbook/core/time/days';
import { dayOf, instantAt } from '@classbook/core/time/zones';
import type { Scope } from '../../database/scope';
import { getHomeZone } from '../account/store';
import { applyEdit } from '../edits/service';
import { loadPriceList } from '../sessions/pricing';
import { findSessions } from '../sessions/store';
import { getStudio, listStudios } from './store';

export async function addStudio(scope: Scope, input: StudioInput): Promise<Studio> {
  const id = input.id ?? randomUUID();
  const others = (await listStudios(scope)).filter((studio) => studio.id !== id);
  const studio = newStudio({ ...input, id }, others);
  await applyEdit(scope, { studios: [add(studio)] });
  return studio;
}

async function planChange(
  scope: Scope,
  studio: Studio,
  patch: Partial<StudioFields>,
): Promise<RateChange> {
  const today = dayOf(scope.now, await getHomeZone(scope));
  const first = firstDayRepriced(studio, patch, today);
  // A day early, since each class is dated in its own zone.
  const start = first && instantAt(addDays(first, -1), 0, 'UTC');
  const sessions =
    first === undefined ? [] : await findSessions(scope, { studioId: studio.id, start });
  return planStudioChange(studio, patch, sessions, await loadPriceList(scope), today);
}

export async function previewStudioChange(
  scope: Scope,
  id: string,
  patch: Partial<StudioFields>,
): Promise<PayChangePreview> {
  const { repriced, difference, kept } = await planChange(scope, await getStudio(scope, id), patch);
  return { repriced: repriced.length, difference: toAmount(difference), kept };
}

export async function updateStudio(
  scope: Scope,
  id: string,
  patch: Partial<StudioFields>,
): Promise<Studio> {
  const studio = await getStudio(scope, id);
  await applyEdit(scope, (await planChange(scope, studio, patch)).edit);
  return { ...studio, ...patch };
}
