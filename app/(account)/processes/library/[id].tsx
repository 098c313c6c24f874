import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateOverview } from '@/components/process/TemplateOverview';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useTemplateQuery } from '@/domains/process/templateQueries';

export default function TemplateRoute(): ReactNode {
  const { t } = useTranslation();
  const { id: templateId } = useLocalSearchParams<{ id: string }>();
  const query = useTemplateQuery(templateId);
  return (
    <Screen
      title={t('process.template.title')}
      onRefresh={query.refetch}
      footer={
        query.data?.archived === false && (
          <Button
            label={t('process.template.start')}
            onPress={() => router.replace({ pathname: '/processes/start', params: { templateId } })}
          />
        )
      }
    >
      <QueryState query={query} skeleton={['card', 'rows']}>
        {(template) => <TemplateOverview template={template} />}
      </QueryState>
    </Screen>
  );
}
