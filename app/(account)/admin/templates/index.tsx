import { router } from 'expo-router';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateListScreen } from '@/components/process/TemplateListScreen';
import { RowCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { getLanguage } from '@/core/i18n';
import { joinMetadata } from '@/core/i18n/format';
import { useAllTemplatesQuery, useMissingStartersQuery } from '@/domains/process/templateQueries';

function openStarterTemplates(): void {
  router.push('/admin/templates/starters');
}

export default function TemplatesRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useAllTemplatesQuery();
  const activeCount = query.data?.items.filter(({ archived }) => !archived).length;
  const missingStarterCount = useMissingStartersQuery(getLanguage()).data?.length ?? 0;
  return (
    <TemplateListScreen
      eyebrow={activeCount ? t('admin.templateCount', { count: activeCount }) : undefined}
      title={t('process.admin.title')}
      searchLabel={t('process.admin.search')}
      actions={
        <IconButton
          icon={Plus}
          label={t('process.admin.create')}
          onPress={() => router.push('/admin/templates/new')}
        />
      }
      query={query}
      getSubtitle={({ formSchema, steps }) =>
        joinMetadata(
          t('process.fieldCount', { count: formSchema.length }),
          t('process.stepCount', { count: steps.length }),
        )
      }
      onSelect={({ id }) => router.push(`/admin/templates/${id}`)}
      summary={
        missingStarterCount > 0 && (
          <RowCard>
            <ListRow
              icon={LibraryBig}
              tone="primary"
              title={t('process.starters.open')}
              subtitle={t('process.starters.availableCount', { count: missingStarterCount })}
              onPress={openStarterTemplates}
            />
          </RowCard>
        )
      }
      empty={
        <EmptyState
          icon={LibraryBig}
          tone="processes"
          title={t('process.admin.emptyTitle')}
          message={t('process.admin.emptyMessage')}
          action={{ label: t('process.starters.open'), onPress: openStarterTemplates }}
        />
      }
    />
  );
}
