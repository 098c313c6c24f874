import { router } from 'expo-router';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateListScreen } from '@/components/process/TemplateListScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAccount } from '@/domains/auth/account';
import { useLibraryQuery } from '@/domains/process/templateQueries';

export default function ProcessLibraryRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useLibraryQuery();
  const isHrAdmin = useAccount().role === 'hr_admin';
  const setupAction = {
    label: t('process.starters.open'),
    onPress: () => router.push('/admin/templates/starters'),
  };
  return (
    <TemplateListScreen
      title={t('process.library.title')}
      searchLabel={t('process.library.search')}
      query={query}
      getSubtitle={({ description, steps }) =>
        description || t('process.stepCount', { count: steps.length })
      }
      onSelect={({ id }) => router.push(`/processes/library/${id}`)}
      empty={
        <EmptyState
          icon={LibraryBig}
          tone="processes"
          title={t('process.library.emptyTitle')}
          message={t('process.library.emptyMessage')}
          action={isHrAdmin ? setupAction : undefined}
        />
      }
    />
  );
}
