import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '@/core/storage/PreferencesProvider';

import { ChoiceChips } from '../ui/ChoiceChips';
import { SectionHeader } from '../ui/SectionHeader';

const LANGUAGES = ['system', 'en', 'vi'] as const;
const APPEARANCES = [
  { value: 'system', icon: SunMoon },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

export function DisplayPreferences(): ReactNode {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  return (
    <>
      <SectionHeader variant="groupLabel" title={t('settings.language')} />
      <ChoiceChips
        label={t('settings.language')}
        choices={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        value={preferences.language}
        onChange={(language) => updatePreferences({ language })}
      />
      <SectionHeader variant="groupLabel" title={t('settings.appearance')} />
      <ChoiceChips
        label={t('settings.appearance')}
        choices={APPEARANCES.map((choice) => ({
          ...choice,
          label: t(`settings.appearances.${choice.value}`),
        }))}
        value={preferences.appearance}
        onChange={(appearance) => updatePreferences({ appearance })}
      />
    </>
  );
}
