import { randomUUID } from 'node:crypto';
import { add, update } from '@classbook/core/edits/change';
import {
  newStudio,
  type Studio,
  type StudioFields,
  type StudioInput,
} from '@classbook/core/studios/studio';
import type { Scope } from '../../database/scope';
import { applyEdit } from '../edits/service';
import { getStudio, listStudios } from './store';

export async function addStudio(scope: Scope, input: StudioInput): Promise<Studio> {
  const id = input.id ?? randomUUID();
  const others = (await listStudios(scope)).filter((studio) => studio.id !== id);
  const studio = newStudio({ ...input, id }, others);
  await applyEdit(scope, { studios: [add(studio)] });
  return studio;
}

export async function updateStudio(
  scope: Scope,
  id: string,
  patch: Partial<StudioFields>,
): Promise<Studio> {
  const studio = await getStudio(scope, id);
  await applyEdit(scope, { studios: update(studio, patch) });
  return { ...studio, ...patch };
}
