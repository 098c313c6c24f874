import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  language: z.enum(['system', 'en', 'vi']).catch('system'),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export async function loadPreferences(): Promise<Preferences> {
  return preferencesSchema.parse(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'));
}

export function savePreferences(preferences: Preferences): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
}
