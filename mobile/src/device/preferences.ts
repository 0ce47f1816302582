import { reminderChoicesSchema, type ReminderChoices } from '@classbook/core/reminders/reminders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { ACCENTS, type AccentName } from '../theme/palettes';

const KEY = 'preferences';

const SCHEMES = ['system', 'light', 'dark'] as const;

/** Choices that belong to this device rather than to the account. */
export interface Preferences {
  scheme: (typeof SCHEMES)[number];
  accent: AccentName;
  reminders: ReminderChoices;
}

const DEFAULTS: Preferences = {
  scheme: 'system',
  accent: 'violet',
  reminders: { beforeClass: false, leadMinutes: 30, toConfirm: false, overdue: false },
};

export const usePreferences = create<Preferences>(() => DEFAULTS);

export async function restorePreferences(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY);
  if (!stored) return;
  const schema = z.object({
    scheme: z.enum(SCHEMES).catch(DEFAULTS.scheme),
    accent: z.enum(Object.keys(ACCENTS) as AccentName[]).catch(DEFAULTS.accent),
    reminders: reminderChoicesSchema.catch(DEFAULTS.reminders),
  });
  usePreferences.setState(schema.parse(JSON.parse(stored)));
}

export async function prefer(change: Partial<Preferences>): Promise<void> {
  await AsyncStorage.setItem(KEY, JSON.stringify({ ...usePreferences.getState(), ...change }));
  usePreferences.setState(change);
}
