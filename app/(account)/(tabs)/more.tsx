import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { joinMetadata } from '@/core/i18n/format';
import { useAccount } from '@/domains/auth/account';
import { sizes } from '@/tokens';

export default function MoreRoute(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <Screen variant="tab" eyebrow={account.universityName} title={t('home.tabs.more')}>
      <RowCard>
        <ListRow
          leading={<Avatar person={account} size={sizes.button} />}
          title={account.fullName}
          subtitle={joinMetadata(account.title, account.unitName)}
        />
      </RowCard>
      <SectionHeader title={t('home.groups.hr')} />
      <RowCard>
        <ListRow
          icon={CalendarCheck}
          tone="hr"
          title={t('attendance.title')}
          onPress={() => router.push('/attendance')}
        />
      </RowCard>
      <SectionHeader title={t('home.appSection')} />
      <RowCard>
        <ListRow
          icon={Settings}
          title={t('settings.title')}
          subtitle={t('settings.summary')}
          onPress={() => router.push('/settings')}
        />
      </RowCard>
    </Screen>
  );
}
