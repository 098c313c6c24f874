import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Presence, UnitToday } from '@/core/api/generated';
import { useNow } from '@/core/hooks/useNow';
import { useFormatters } from '@/core/i18n/useFormatters';
import { matchesSearch } from '@/core/search';

import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { NoMatches } from '../../ui/NoMatches';
import type { QueryResult } from '../../ui/QueryState';
import type { ScreenHeaderProps } from '../../ui/ScreenHeader';
import { SearchField, useSearch } from '../../ui/SearchField';
import { MemberRow } from './MemberRow';
import { PRESENCE_TONES, PresenceSummary } from './PresenceSummary';

const GROUP_ORDER: Presence[] = ['not_in', 'late', 'away', 'in', 'not_required'];
const MIN_SEARCHABLE_MEMBER_COUNT = 10;

export interface UnitTabProps extends ScreenHeaderProps {
  query: QueryResult<UnitToday>;
  controls: ReactNode;
}

export function PresenceScreen(props: UnitTabProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatNumber } = useFormatters();
  const currentTime = formatTime(useNow());
  const search = useSearch();
  const [filter, setFilter] = useState<Presence>();
  const unitToday = props.query.data;
  const members = unitToday?.items ?? [];
  const matches = members
    .filter(({ person }) => matchesSearch(person.fullName, search.term))
    .map((member) => ({ ...member, id: member.person.id }));
  const items = (filter ? [filter] : GROUP_ORDER).flatMap((presence) => {
    const group = matches.filter((member) => member.presence === presence);
    return group.map((member) => ({ ...member, groupSize: group.length }));
  });

  function clearFilters(): void {
    setFilter(undefined);
    search.setText('');
  }

  return (
    <ListScreen
      {...props}
      items={items}
      getGroup={({ presence, groupSize }) => ({
        title: t(`attendance.unitToday.presences.${presence}`),
        color: PRESENCE_TONES[presence],
        caption: formatNumber(groupSize),
      })}
      renderItem={(member) => <MemberRow member={member} currentTime={currentTime} />}
      skeleton={['card', 'fourTiles', 'rows']}
      summary={
        unitToday &&
        members.length > 0 && (
          <>
            <PresenceSummary unitToday={unitToday} filter={filter} onFilterChange={setFilter} />
            {members.length >= MIN_SEARCHABLE_MEMBER_COUNT && (
              <SearchField label={t('attendance.unitToday.search')} search={search} />
            )}
          </>
        )
      }
      empty={
        members.length > 0 ? (
          <NoMatches onClear={clearFilters} />
        ) : (
          <EmptyState
            icon={Users}
            tone="hr"
            title={t('attendance.unitToday.emptyTitle')}
            message={t('attendance.unitToday.emptyMessage')}
          />
        )
      }
    />
  );
}
