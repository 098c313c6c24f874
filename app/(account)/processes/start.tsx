import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StartForm } from '@/components/process/StartForm';
import { type QueryResult, QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useProcessQuery } from '@/domains/process/queries';
import { useTemplateQuery } from '@/domains/process/templateQueries';

/** `previousId` is a rejected or cancelled process whose answers prefill the form. */
export default function StartProcessRoute(): ReactNode {
  const { t } = useTranslation();
  const { templateId, previousId } = useLocalSearchParams<{
    templateId: string;
    previousId?: string;
  }>();
  const templateQuery = useTemplateQuery(templateId);
  const previousQuery = useProcessQuery(previousId);
  if (templateQuery.data && (!previousId || previousQuery.data)) {
    return (
      <StartForm template={templateQuery.data} previousAnswers={previousQuery.data?.answers} />
    );
  }
  const pendingQuery: QueryResult<unknown> = templateQuery.data ? previousQuery : templateQuery;
  return (
    <Screen variant="form" title={t('process.list.start')}>
      <QueryState query={pendingQuery}>{() => null}</QueryState>
    </Screen>
  );
}
