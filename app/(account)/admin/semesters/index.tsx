import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoSemesters } from '@/components/teaching/NoSemesters';
import { SemesterRow } from '@/components/teaching/SemesterRow';
import { IconButton } from '@/components/ui/IconButton';
import { ListScreen } from '@/components/ui/ListScreen';
import { NoMatches } from '@/components/ui/NoMatches';
import { SearchField, useSearch } from '@/components/ui/SearchField';
import { matchesSearch } from '@/core/search';
import { useSemestersQuery } from '@/domains/teaching/semesterQueries';

export default function SemestersRoute(): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useSemestersQuery();
  const semesters = query.data?.items ?? [];
  const hasSemesters = semesters.length > 0;

  return (
    <ListScreen
      eyebrow={hasSemesters ? t('admin.semesterCount', { count: semesters.length }) : undefined}
      title={t('teaching.semesters.title')}
      actions={
        hasSemesters && (
          <IconButton
            icon={Plus}
            label={t('teaching.semesters.add')}
            onPress={() => router.push('/admin/semesters/new')}
          />
        )
      }
      controls={
        hasSemesters && <SearchField label={t('teaching.semesters.search')} search={search} />
      }
      query={query}
      skeleton={['input', 'rows']}
      items={semesters.filter(({ name }) => matchesSearch(name, search.term))}
      renderItem={(semester) => (
        <SemesterRow
          semester={semester}
          onPress={() => router.push(`/admin/semesters/${semester.id}`)}
        />
      )}
      empty={hasSemesters ? <NoMatches onClear={() => search.setText('')} /> : <NoSemesters />}
    />
  );
}
