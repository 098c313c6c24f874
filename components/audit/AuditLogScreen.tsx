import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditEntityType, AuditEntry } from '@/core/api/generated';
import { listPageItems } from '@/core/api/paging';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useRelativeDate } from '@/core/i18n/useRelativeDate';
import { useAuditEntriesQuery } from '@/domains/audit/queries';

import { ChoiceChips } from '../ui/ChoiceChips';
import { EmptyState } from '../ui/EmptyState';
import { FilterSheet } from '../ui/FilterSheet';
import { ListScreen } from '../ui/ListScreen';
import { NoMatches } from '../ui/NoMatches';
import { SearchField, useSearch } from '../ui/SearchField';
import { AuditEntrySheet } from './AuditEntrySheet';
import { AuditRow } from './AuditRow';
import { ENTITY_TYPES } from './entityAppearance';

/** With `entityId`, shows the history of that one record and has no search or filter. */
export function AuditLogScreen({ entityId }: { entityId?: string }): ReactNode {
  const { t } = useTranslation();
  const { getLocalDate } = useFormatters();
  const formatRelativeDate = useRelativeDate();
  const search = useSearch();
  const [entityType, setEntityType] = useState<AuditEntityType>();
  const [selectedEntry, setSelectedEntry] = useState<AuditEntry>();
  const query = useAuditEntriesQuery({ search: search.term, entityType, entityId });
  const entries = listPageItems(query.data);
  const isFiltered = Boolean(search.term ?? entityType);
  const isLogEmpty = query.isSuccess && entries.length === 0 && !isFiltered;
  const hasControls = !entityId && !isLogEmpty;

  function clearFilters(): void {
    setEntityType(undefined);
    search.setText('');
  }

  return (
    <ListScreen
      eyebrow={entityType && t(`audit.entityTypes.${entityType}`)}
      title={t(entityId ? 'audit.history' : 'audit.title')}
      actions={
        hasControls && (
          <FilterSheet activeFilterCount={entityType ? 1 : 0} onClear={clearFilters}>
            <ChoiceChips
              label={t('audit.entityType')}
              choices={[
                { value: undefined, label: t('filters.all') },
                ...ENTITY_TYPES.map((value) => ({ value, label: t(`audit.entityTypes.${value}`) })),
              ]}
              value={entityType}
              onChange={setEntityType}
            />
          </FilterSheet>
        )
      }
      query={query}
      items={entries}
      getGroup={({ createdAt }) => ({ title: formatRelativeDate(getLocalDate(createdAt)) })}
      renderItem={(entry) => <AuditRow entry={entry} onPress={() => setSelectedEntry(entry)} />}
      controls={hasControls && <SearchField label={t('audit.search')} search={search} />}
      empty={
        isFiltered ? (
          <NoMatches onClear={clearFilters} />
        ) : (
          <EmptyState
            icon={ScrollText}
            title={t('audit.emptyTitle')}
            message={t('audit.emptyMessage')}
          />
        )
      }
    >
      {selectedEntry && (
        <AuditEntrySheet entry={selectedEntry} onClose={() => setSelectedEntry(undefined)} />
      )}
    </ListScreen>
  );
}
