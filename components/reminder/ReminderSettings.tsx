import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REMINDER_LEAD_MINUTES } from '@/core/storage/preferences';
import { usePreferences } from '@/core/storage/PreferencesProvider';
import { spacing } from '@/tokens';

import { RowCard } from '../ui/Card';
import { ChoiceChips } from '../ui/ChoiceChips';
import { SectionHeader } from '../ui/SectionHeader';
import { SwitchRow } from '../ui/SwitchRow';

export function ReminderSettings(): ReactNode {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  return (
    <>
      <SectionHeader variant="groupLabel" title={t('reminder.title')} />
      <RowCard>
        <View>
          <SwitchRow
            icon={AlarmClock}
            tone="lecturers"
            title={t('reminder.class.switch')}
            subtitle={t('reminder.class.hint', { minutes: preferences.reminderLeadMinutes })}
            value={preferences.isClassReminderEnabled}
            onChange={(isClassReminderEnabled) => updatePreferences({ isClassReminderEnabled })}
          />
          {preferences.isClassReminderEnabled && (
            <View style={styles.choices}>
              <ChoiceChips
                fill
                label={t('reminder.class.leadTime')}
                choices={REMINDER_LEAD_MINUTES.map((minutes) => ({
                  value: minutes,
                  label: t('reminder.class.minutes', { minutes }),
                }))}
                value={preferences.reminderLeadMinutes}
                onChange={(reminderLeadMinutes) => updatePreferences({ reminderLeadMinutes })}
              />
            </View>
          )}
        </View>
        <SwitchRow
          icon={LogOut}
          tone="hr"
          title={t('reminder.checkOut.switch')}
          subtitle={t('reminder.checkOut.hint')}
          value={preferences.isCheckOutReminderEnabled}
          onChange={(isCheckOutReminderEnabled) => updatePreferences({ isCheckOutReminderEnabled })}
        />
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
