import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CourseDocuments } from '@/components/document/CourseDocuments';
import { HeldSwitch } from '@/components/teaching/HeldSwitch';
import { SessionAdminActions } from '@/components/teaching/SessionAdminActions';
import { SessionChanges } from '@/components/teaching/SessionChanges';
import { SessionSummary } from '@/components/teaching/SessionSummary';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { getRefusal } from '@/core/api/errors';
import { useAccount } from '@/domains/auth/account';
import { useSessionQuery } from '@/domains/teaching/queries';

export default function SessionRoute(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSessionQuery(id);

  return (
    <Screen
      title={t('teaching.session.title')}
      onRefresh={query.refetch}
      footer={
        query.data?.allowedActions.includes('edit') &&
        !getRefusal(query.error) && <SessionAdminActions session={query.data} />
      }
    >
      <QueryState
        query={query}
        skeleton={['card', 'rows']}
        notFoundMessage={t('teaching.session.notFound')}
      >
        {(session) => (
          <>
            <SessionSummary session={session} />
            {session.allowedActions.includes('override_held') && <HeldSwitch session={session} />}
            <SessionChanges session={session} />
            {session.staffId === account.id && <CourseDocuments course={session.course} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
