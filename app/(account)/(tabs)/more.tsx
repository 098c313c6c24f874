import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRows } from '@/components/home/GroupRows';
import { GROUP_NAMES } from '@/components/home/groups';
import { Highlights } from '@/components/home/Highlights';
import { UnitSection } from '@/components/home/UnitSection';
import { Avatar } from '@/components/ui/Avatar';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { joinMetadata } from '@/core/i18n/format';
import { useAccount } from '@/domains/auth/account';
import { useHomeQuery } from '@/domains/home/queries';
import { useLeaveBalancesQuery } from '@/domains/request/queries';
import { sizes } from '@/tokens';

export default function MoreRoute(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { data: home, refetch } = useHomeQuery();
  const { refetch: refetchBalances } = useLeaveBalancesQuery();
  const unreadCount = home?.unreadNotificationCount ?? 0;

  return (
    <Screen
      variant="tab"
      eyebrow={account.universityName}
      title={t('home.tabs.more')}
      onRefresh={() => Promise.all([refetch(), refetchBalances()])}
    >
      <RowCard>
        <ListRow
          leading={<Avatar person={account} size={sizes.button} />}
          title={account.fullName}
          subtitle={joinMetadata(account.title, account.unitName)}
          onPress={() => router.push('/profile')}
        />
      </RowCard>
      <Highlights />
      {account.role === 'hr_admin' && (
        <RowCard>
          <ListRow
            icon={ShieldCheck}
            tone="primary"
            title={t('admin.title')}
            subtitle={t('home.hints.admin')}
            badgeCount={home?.pendingProfileChangeCount}
            onPress={() => router.push('/admin')}
          />
        </RowCard>
      )}
      <UnitSection />
      {GROUP_NAMES.map((name) => (
        <Fragment key={name}>
          <SectionHeader title={t(`home.groups.${name}`)} />
          <GroupRows name={name} />
        </Fragment>
      ))}
      <SectionHeader title={t('home.appSection')} />
      <RowCard>
        <ListRow
          icon={Bell}
          title={t('notification.title')}
          subtitle={
            unreadCount > 0
              ? t('notification.unreadCount', { count: unreadCount })
              : t('notification.allRead')
          }
          onPress={() => router.push('/notifications')}
        />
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
