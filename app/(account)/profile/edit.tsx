import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileChangeCard } from '@/components/staff/ProfileChangeCard';
import { ProfileForm } from '@/components/staff/ProfileForm';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useProfileQuery } from '@/domains/staff/profileQueries';

export default function EditProfileRoute(): ReactNode {
  const { t } = useTranslation();
  const { resubmit } = useLocalSearchParams<{ resubmit?: string }>();
  const query = useProfileQuery();
  if (query.data && !query.data.pendingChange) {
    const draftValues = resubmit === '1' ? query.data.rejectedChange?.fields : undefined;
    return <ProfileForm currentValues={query.data} draftValues={draftValues} />;
  }
  return (
    <Screen variant="form" title={t('profile.form.title')}>
      <QueryState query={query} skeleton={['form']}>
        {(profile) => (
          <>
            <Notice message={t('profile.change.editBlocked')} />
            <ProfileChangeCard profile={profile} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
