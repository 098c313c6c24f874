import Briefcase from 'lucide-react-native/icons/briefcase';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Holiday } from '@/core/api/generated';
import { useToday } from '@/core/hooks/useNow';
import { joinMetadata } from '@/core/i18n/format';
import { useRelativeDate } from '@/core/i18n/useRelativeDate';
import { matchesSearch } from '@/core/search';
import { useHolidaysQuery } from '@/domains/calendar/queries';

import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { ListScreen } from '../ui/ListScreen';
import { NoMatches } from '../ui/NoMatches';
import { SearchField, useSearch } from '../ui/SearchField';
import { HolidaySheet } from './HolidaySheet';

const KIND_APPEARANCES = {
  dayOff: { icon: PartyPopper, tone: 'work' },
  workingDay: { icon: Briefcase, tone: 'lecturers' },
} as const;

function HolidayRow({ holiday, onPress }: { holiday: Holiday; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatRelativeDate = useRelativeDate();
  const isPast = holiday.date < useToday();
  const kind = holiday.isWorkingDay ? 'workingDay' : 'dayOff';
  const { icon, tone } = KIND_APPEARANCES[kind];
  return (
    <ListRow
      icon={icon}
      tone={isPast ? 'neutral' : tone}
      title={holiday.name}
      subtitle={joinMetadata(formatRelativeDate(holiday.date), t(`calendar.holidays.${kind}`))}
      onPress={onPress}
    />
  );
}

export function HolidayListScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const search = useSearch();
  const [sheet, setSheet] = useState<{ holiday?: Holiday } | null>(null);
  const query = useHolidaysQuery();
  const holidays = query.data?.items ?? [];
  const matches = holidays.filter(({ name }) => matchesSearch(name, search.term));
  const upcomingCount = holidays.filter(({ date }) => date >= today).length;
  const addAction = { icon: Plus, label: t('calendar.holidays.add'), onPress: () => setSheet({}) };

  return (
    <ListScreen
      eyebrow={
        upcomingCount > 0
          ? t('calendar.holidays.upcomingCount', { count: upcomingCount })
          : undefined
      }
      title={t('calendar.holidays.title')}
      actions={holidays.length > 0 && <IconButton {...addAction} />}
      query={query}
      skeleton={['input', 'rows']}
      items={[
        ...matches.filter(({ date }) => date >= today),
        ...matches.filter(({ date }) => date < today).reverse(),
      ]}
      getGroup={({ date }) => ({
        title: t(date >= today ? 'calendar.holidays.upcoming' : 'calendar.holidays.past'),
      })}
      renderItem={(holiday) => (
        <HolidayRow holiday={holiday} onPress={() => setSheet({ holiday })} />
      )}
      controls={
        holidays.length > 0 && <SearchField label={t('calendar.holidays.search')} search={search} />
      }
      empty={
        holidays.length > 0 ? (
          <NoMatches onClear={() => search.setText('')} />
        ) : (
          <EmptyState
            icon={PartyPopper}
            tone="work"
            title={t('calendar.holidays.emptyTitle')}
            message={t('calendar.holidays.emptyMessage')}
            action={addAction}
          />
        )
      }
    >
      {sheet && <HolidaySheet holiday={sheet.holiday} onClose={() => setSheet(null)} />}
    </ListScreen>
  );
}
