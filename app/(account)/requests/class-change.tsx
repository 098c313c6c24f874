import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RescheduleForm } from '@/components/request/RescheduleForm';
import { SubstituteForm } from '@/components/request/SubstituteForm';
import { QueryForm } from '@/components/ui/form/QueryForm';
import { useSessionQuery } from '@/domains/teaching/queries';

export default function ClassChangeRoute(): ReactNode {
  const { t } = useTranslation();
  const { sessionId, type } = useLocalSearchParams<{ sessionId: string; type?: string }>();
  const Form = type === 'substitute' ? SubstituteForm : RescheduleForm;
  return (
    <QueryForm title={t('request.kinds.class_change')} query={useSessionQuery(sessionId)}>
      {(session) => <Form session={session} />}
    </QueryForm>
  );
}
