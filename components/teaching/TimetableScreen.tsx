import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listPageItems } from '@/core/api/paging';
import { useToday } from '@/core/hooks/useNow';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useRelativeDate } from '@/core/i18n/useRelativeDate';
import { useTimetableQuery } from '@/domains/teaching/queries';
import { useSemestersQuery } from '@/domains/teaching/semesterQueries';

import { EmptyState } from '../ui/EmptyState';
import { FilterSheet } from '../ui/FilterSheet';
import { ChoiceField } from '../ui/form/ChoiceField';
import { DateField } from '../ui/form/DateField';
import { IconButton } from '../ui/IconButton';
import { ListScreen } from '../ui/ListScreen';
import { NoMatches } from '../ui/NoMatches';
import { SearchField, useSearch } from '../ui/SearchField';
import { NoSemesters } from './NoSemesters';
import { SessionRow } from './SessionRow';

interface TimetableScreenProps {
  /** Limits the list to one lecturer. */
  staffId?: string;
  staffName?: string;
}

export function TimetableScreen({ staffId, staffName }: TimetableScreenProps): ReactNode {
  const { t } = useTranslation();
  const { getLocalDate } = useFormatters();
  const formatRelativeDate = useRelativeDate();
  const today = useToday();
  const search = useSearch();
  const semesters = useSemestersQuery().data?.items;
  const { control, reset: resetFilters } = useForm({ defaultValues: { semesterId: '', date: '' } });
  const [semesterId, date] = useWatch({ control, name: ['semesterId', 'date'] });
  const activeFilterCount = [semesterId, date].filter(Boolean).length;
  const hasNoSemester = semesters?.length === 0;
  const query = useTimetableQuery({
    staffId,
    search: search.term,
    ...(activeFilterCount === 0 && { from: today }),
    ...(semesterId && { semesterId }),
    ...(date && { from: date, to: date }),
  });
  const sessions = listPageItems(query.data);
  const isFiltered = search.term !== undefined || activeFilterCount > 0;
  const isTimetableEmpty = query.isSuccess && sessions.length === 0 && !isFiltered;

  function clearFilters(): void {
    resetFilters();
    search.setText('');
  }

  function renderEmptyState(): ReactNode {
    if (hasNoSemester) return <NoSemesters />;
    if (isFiltered) return <NoMatches onClear={clearFilters} />;
    return (
      <EmptyState
        icon={CalendarDays}
        tone="lecturers"
        title={t('teaching.timetable.emptyTitle')}
        message={t('teaching.timetable.emptyMessage')}
        action={{
          icon: FileUp,
          label: t('teaching.timetable.import'),
          onPress: () => router.push('/admin/import/timetable'),
        }}
      />
    );
  }

  return (
    <ListScreen
      eyebrow={staffName}
      title={t('teaching.timetable.title')}
      actions={
        !hasNoSemester && (
          <>
            <FilterSheet activeFilterCount={activeFilterCount} onClear={clearFilters}>
              <ChoiceField
                control={control}
                name="semesterId"
                label={t('teaching.fields.semester')}
                choices={[
                  { value: '', label: t('teaching.timetable.upcoming') },
                  ...(semesters ?? []).map(({ id, name }) => ({ value: id, label: name })),
                ]}
              />
              <DateField
                control={control}
                name="date"
                label={t('teaching.fields.date')}
                isOptional
              />
            </FilterSheet>
            <IconButton
              icon={Plus}
              label={t('teaching.timetable.add')}
              onPress={() => router.push('/admin/timetable/new')}
            />
          </>
        )
      }
      controls={
        !isTimetableEmpty && <SearchField label={t('teaching.timetable.search')} search={search} />
      }
      query={query}
      items={sessions}
      getGroup={({ startsAt }) => ({ title: formatRelativeDate(getLocalDate(startsAt)) })}
      renderItem={(session) => (
        <SessionRow session={session} subtitle={session.lecturer.fullName} />
      )}
      empty={renderEmptyState()}
    />
  );
}
