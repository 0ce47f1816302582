import { reminderChoicesSchema } from '@classbook/core/reminders/reminders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';

const KEY = 'preferences';

const preferencesSchema = z.object({
  scheme: z.enum(['system', 'light', 'dark']).catch('system'),
  accent: z.enum(['violet', 'teal', 'rose', 'blue']).catch('violet'),
  reminders: reminderChoicesSchema.catch({
    beforeClass: false,
    leadMinutes: 30,
    toConfirm: false,
    overdue: false,
  }),
});

/** Choices that belong to this device rather than to the account. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const usePreferences = create<Preferences>(() => preferencesSchema.parse({}));

export async function restorePreferences(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY);
  if (stored) usePreferences.setState(preferencesSchema.parse(JSON.parse(stored)));
}

export async function prefer(change: Partial<Preferences>): Promise<void> {
  await AsyncStorage.setItem(KEY, JSON.stringify({ ...usePreferences.getState(), ...change }));
  usePreferences.setState(change);
}
