import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Unit } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { matchesSearch } from '@/core/search';
import { useUnitsQuery } from '@/domains/unit/queries';
import { getCategoryTone } from '@/tokens';

import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { ListScreen } from '../ui/ListScreen';
import { NoMatches } from '../ui/NoMatches';
import { SearchField, useSearch } from '../ui/SearchField';
import { StatTile, StatTileRow } from '../ui/StatTile';
import { Text } from '../ui/Text';

export const UNIT_FILTERS = ['noHead', 'noCampus'] as const;
type UnitFilter = (typeof UNIT_FILTERS)[number];

function matchesFilter(unit: Unit, filter: UnitFilter): boolean {
  return !unit.archived && (filter === 'noHead' ? unit.head : unit.campusLat) === null;
}

function UnitRow({ unit }: { unit: Unit }): ReactNode {
  const { t } = useTranslation();
  const warnings = UNIT_FILTERS.filter((filter) => matchesFilter(unit, filter)).map((filter) =>
    t(`unit.filters.${filter}`),
  );
  return (
    <ListRow
      icon={Building}
      tone={unit.archived ? 'neutral' : getCategoryTone(unit.name)}
      title={unit.name}
      subtitle={joinMetadata(
        unit.head?.fullName,
        t('staff.activeCount', { count: unit.activeStaffCount }),
      )}
      onPress={() => router.push(`/admin/units/${unit.id}`)}
    >
      {warnings.length > 0 && (
        <Text variant="caption" color="warning">
          {joinMetadata(...warnings)}
        </Text>
      )}
    </ListRow>
  );
}

export function UnitListScreen({ initialFilter }: { initialFilter?: UnitFilter }): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const [activeFilter, setActiveFilter] = useState(initialFilter);
  const query = useUnitsQuery();
  const units = query.data?.items ?? [];
  const currentUnitCount = units.filter(({ archived }) => !archived).length;

  function clearFilters(): void {
    setActiveFilter(undefined);
    search.setText('');
  }

  return (
    <ListScreen
      eyebrow={query.data && t('unit.unitCount', { count: currentUnitCount })}
      title={t('unit.title')}
      actions={
        <IconButton
          icon={Plus}
          label={t('unit.add')}
          onPress={() => router.push('/admin/units/new')}
        />
      }
      query={query}
      items={units.filter(
        (unit) =>
          (!activeFilter || matchesFilter(unit, activeFilter)) &&
          matchesSearch(joinMetadata(unit.name, unit.head?.fullName), search.term),
      )}
      getGroup={
        currentUnitCount < units.length
          ? ({ archived }) => ({ title: t(archived ? 'unit.archived' : 'unit.current') })
          : undefined
      }
      renderItem={(unit) => <UnitRow unit={unit} />}
      controls={query.data && <SearchField label={t('pickers.searchUnits')} search={search} />}
      skeleton={['input', 'twoTiles', 'rows']}
      summary={
        <StatTileRow>
          {UNIT_FILTERS.map((filter) => {
            const unitCount = units.filter((unit) => matchesFilter(unit, filter)).length;
            return (
              <StatTile
                key={filter}
                label={t(`unit.filters.${filter}`)}
                value={unitCount}
                tone={unitCount > 0 ? 'warning' : 'neutral'}
                isSelected={filter === activeFilter}
                onPress={() => setActiveFilter(filter === activeFilter ? undefined : filter)}
              />
            );
          })}
        </StatTileRow>
      }
      empty={
        activeFilter && !search.term ? (
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('unit.allSet')}
            message={t(`unit.allSetMessages.${activeFilter}`)}
            action={{ variant: 'contrast', label: t('actions.seeAll'), onPress: clearFilters }}
          />
        ) : (
          <NoMatches onClear={clearFilters} />
        )
      }
    />
  );
}
