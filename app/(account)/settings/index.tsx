import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutRow } from '@/components/auth/SignOutRow';
import { CalendarFeedRow } from '@/components/calendarFeed/CalendarFeedRow';
import { NotificationSettings } from '@/components/notification/NotificationSettings';
import { ReminderSettings } from '@/components/reminder/ReminderSettings';
import { DisplayPreferences } from '@/components/settings/DisplayPreferences';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { appVersion } from '@/core/device/identifiers';

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <DisplayPreferences />
      <NotificationSettings />
      <ReminderSettings />
      <SectionHeader variant="groupLabel" title={t('settings.account')} />
      <RowCard>
        <CalendarFeedRow />
        <ListRow
          icon={KeyRound}
          title={t('auth.change.title')}
          onPress={() => router.push('/settings/password')}
        />
        <SignOutRow />
      </RowCard>
      <Text variant="caption" color="secondaryText" align="center">
        {t('settings.version', { version: appVersion })}
      </Text>
    </Screen>
  );
}
