import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ExplanationForm } from '@/components/request/ExplanationForm';
import { SourceRequestLoader } from '@/components/request/SourceRequestLoader';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import type { ExplainableDay } from '@/core/api/generated';
import { useExplainableDaysQuery } from '@/domains/attendance/queries';

const parametersSchema = z
  .object({ date: z.iso.date().optional(), reason: z.string().optional() })
  .catch({});

export default function ExplanationRoute(): ReactNode {
  const { t } = useTranslation();
  const title = t('request.explanation.title');
  const parameters = parametersSchema.parse(useLocalSearchParams());
  const query = useExplainableDaysQuery();
  // A cached list may lack the requested day, so the form waits for one fetch. It then keeps that
  // list, so that a later fetch cannot replace the form and its input with the empty state.
  const data = query.isFetchedAfterMount ? query.data : undefined;
  const [days, setDays] = useState<ExplainableDay[]>();
  if (!days && data && data.items.length > 0) setDays(data.items);

  if (days) {
    return (
      <SourceRequestLoader title={title}>
        {(source) => (
          <ExplanationForm
            days={days}
            initialPayload={source?.kind === 'explanation' ? source.payload : parameters}
            initialAttachment={source?.attachment}
          />
        )}
      </SourceRequestLoader>
    );
  }
  return (
    <Screen variant="form" title={title} onRefresh={query.refetch}>
      <QueryState query={{ ...query, data }} skeleton={['form']}>
        {() => (
          <EmptyState
            icon={CalendarCheck}
            tone="success"
            title={t('request.explanation.emptyTitle')}
            message={t('request.explanation.emptyMessage')}
            action={{
              label: t('request.explanation.openHistory'),
              onPress: () => router.replace('/attendance?tab=history'),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
