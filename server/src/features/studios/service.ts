import { randomUUID } from 'node:crypto';
import { add, changedFields } from '@classbook/core/edits/change';
import { toAmount } from '@classbook/core/money/amount';
import { planStudioChange, type RateChange } from '@classbook/core/studios/rateChange';
import {
  newStudio,
  type Studio,
  type StudioFields,
  type StudioInput,
} from '@classbook/core/studios/studio';
import type { PayChangePreview } from '@classbook/core/studios/totals';
import { dayOf } from '@classbook/core/time/zones';
import type { Scope } from '../../database/scope';
import { getAccount } from '../account/store';
import { applyEdit } from '../edits/service';
import { loadPriceList } from '../sessions/service';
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
  const changed = changedFields<StudioFields>(studio, patch);
  const changesPay = 'payRules' in changed || 'defaultRate' in changed;
  const sessions = changesPay ? await findSessions(scope, { studioId: studio.id }) : [];
  const today = dayOf(scope.now, (await getAccount(scope)).timeZone);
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
