// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/vi.js';

import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { z } from 'zod';

import { formatDate, formatDistance } from './format';
import { en } from './locales/en';
import { vi } from './locales/vi';
import { describeIssue } from './validation';

export type Language = 'en' | 'vi';

const LOCALES: Record<Language, string> = { en: 'en-GB', vi: 'vi-VN' };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, vi: { translation: vi } },
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
// Used in translations as `{{from, date}}` and `{{distanceM, distance}}`.
i18next.services.formatter?.add('date', (date: string) => formatDate(getLocale(), date));
i18next.services.formatter?.add('distance', (distanceM: number) =>
  formatDistance(getLocale(), distanceM),
);
z.config({ customError: describeIssue });

export function getLanguage(): Language {
  return i18next.language === 'vi' ? 'vi' : 'en';
}

export function getLocale(): string {
  return LOCALES[getLanguage()];
}

function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map(({ languageCode }) => languageCode);
  return languageCodes.find((code) => code === 'en' || code === 'vi') ?? 'en';
}

export async function applyLanguage(preference: Language | 'system'): Promise<void> {
  const language = preference === 'system' ? getDeviceLanguage() : preference;
  if (language !== i18next.language) await i18next.changeLanguage(language);
}
