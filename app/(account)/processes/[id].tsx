import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerList } from '@/components/process/AnswerList';
import { ProcessActions } from '@/components/process/ProcessActions';
import { ProcessCard } from '@/components/process/ProcessCard';
import { StepTracker } from '@/components/process/StepTracker';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getRefusal } from '@/core/api/errors';
import { useProcessQuery } from '@/domains/process/queries';

export default function ProcessRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProcessQuery(id);
  const readableProcess = getRefusal(query.error) ? undefined : query.data;
  return (
    <Screen
      title={t('process.detail.title')}
      onRefresh={query.refetch}
      footer={
        readableProcess?.allowedActions.length ? <ProcessActions process={readableProcess} /> : null
      }
    >
      <QueryState query={query} skeleton={['card', 'rows']}>
        {(process) => (
          <>
            <ProcessCard process={process} />
            <SectionHeader title={t('process.detail.steps')} />
            <StepTracker process={process} />
            {process.answers.length > 0 && (
              <>
                <SectionHeader title={t('process.detail.answers')} />
                <AnswerList processId={id} answers={process.answers} />
              </>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
