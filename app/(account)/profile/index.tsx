import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileDetails } from '@/components/staff/ProfileDetails';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useProfileQuery } from '@/domains/staff/profileQueries';

export default function ProfileRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useProfileQuery();
  return (
    <Screen
      title={t('profile.title')}
      onRefresh={query.refetch}
      actions={
        query.data && (
          <IconButton
            icon={Pencil}
            label={t('profile.form.title')}
            onPress={() => router.push('/profile/edit')}
          />
        )
      }
    >
      <QueryState query={query} skeleton={['avatar', 'rows']}>
        {(profile) => <ProfileDetails profile={profile} />}
      </QueryState>
    </Screen>
  );
}
