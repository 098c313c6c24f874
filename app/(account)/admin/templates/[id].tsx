import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateEditor } from '@/components/process/editor/TemplateEditor';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTemplateQuery } from '@/domains/process/templateQueries';

export default function EditTemplateRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTemplateQuery(id);
  // Saving a cached copy would undo another administrator's edit.
  if (query.data && query.isFetchedAfterMount) return <TemplateEditor template={query.data} />;
  return (
    <Screen variant="form" title={t('process.editor.title')}>
      <QueryState query={query} skeleton={['form']}>
        {() => <Skeleton shapes={['form']} />}
      </QueryState>
    </Screen>
  );
}
