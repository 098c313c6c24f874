import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const STORAGE_KEY = 'preferences';

export const REMINDER_LEAD_MINUTES = [5, 15, 30, 60] as const;

const preferencesSchema = z.object({
  language: z.enum(['system', 'en', 'vi']).catch('system'),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  isClassReminderEnabled: z.boolean().catch(true),
  reminderLeadMinutes: z.literal(REMINDER_LEAD_MINUTES).catch(15),
  isCheckOutReminderEnabled: z.boolean().catch(true),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export async function loadPreferences(): Promise<Preferences> {
  return preferencesSchema.parse(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'));
}

export function savePreferences(preferences: Preferences): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
}
