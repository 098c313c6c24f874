import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listPageItems } from '@/core/api/paging';
import { getMonth } from '@/core/dates';
import { useToday } from '@/core/hooks/useNow';
import { useAccount } from '@/domains/auth/account';
import { useUnitNamesQuery } from '@/domains/staff/directoryQueries';
import { useTimesheetEntriesQuery, useTimesheetSummaryQuery } from '@/domains/timesheet/queries';

import { MonthSwitcher } from '../attendance/MonthSwitcher';
import { EmptyState } from '../ui/EmptyState';
import { ListScreen } from '../ui/ListScreen';
import { NoMatches } from '../ui/NoMatches';
import { SearchField, useSearch } from '../ui/SearchField';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { UnitSwitchButton } from '../unit/UnitSwitchButton';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { ExportButton } from './ExportButton';
import { OutcomeLegend } from './MonthStrip';
import { ReadinessCard } from './ReadinessCard';

const FILTERS = ['all', 'open'] as const;

export function TimesheetScreen({ initialUnitId }: { initialUnitId?: string }): ReactNode {
  const { t } = useTranslation();
  const { universityName } = useAccount();
  const [month, setMonth] = useState(getMonth(useToday()));
  const [unitId, setUnitId] = useState(initialUnitId);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const search = useSearch();

  const scope = { month, unitId };
  const query = useTimesheetEntriesQuery({ ...scope, filter, search: search.term });
  const summaryQuery = useTimesheetSummaryQuery(scope);
  const summary = summaryQuery.data;
  const unitName = useUnitNamesQuery().data?.items.find(({ id }) => id === unitId)?.name;
  const entries = listPageItems(query.data);
  const selectedEntry = entries.find(({ id }) => id === selectedId);
  const hasStaff = entries.length > 0 || Boolean(summary?.staffCount);

  function renderEmptyState(): ReactNode {
    if (search.term) return <NoMatches onClear={() => search.setText('')} />;
    const state = hasStaff ? 'nothingOpen' : 'noStaff';
    return (
      <EmptyState
        icon={hasStaff ? CircleCheckBig : FileSpreadsheet}
        tone="hr"
        title={t(`timesheet.${state}.title`)}
        message={t(`timesheet.${state}.message`)}
      />
    );
  }

  return (
    <ListScreen
      title={t('timesheet.title')}
      eyebrow={unitId ? unitName : universityName}
      actions={
        <UnitSwitchButton
          label={t('pickers.chooseUnit')}
          selectedId={unitId}
          onSelect={setUnitId}
          onSelectUniversity={() => setUnitId(undefined)}
        />
      }
      query={{
        ...query,
        error: query.error ?? summaryQuery.error,
        refetch: () => Promise.all([query.refetch(), summaryQuery.refetch()]),
      }}
      skeleton={summary ? ['rows'] : ['card', 'input', 'input', 'rows']}
      items={entries}
      renderItem={(entry) => <EntryRow entry={entry} onPress={() => setSelectedId(entry.id)} />}
      controls={
        <>
          <MonthSwitcher month={month} futureMonthCount={0} onChange={setMonth} />
          {summary && summary.staffCount > 0 && (
            <>
              <ReadinessCard summary={summary} />
              <SegmentedTabs
                tabs={FILTERS.map((value) => ({ value, label: t(`timesheet.filters.${value}`) }))}
                value={filter}
                onChange={setFilter}
              />
              <SearchField label={t('timesheet.search')} search={search} />
            </>
          )}
        </>
      }
      summary={entries.length > 0 && <OutcomeLegend />}
      empty={renderEmptyState()}
      footer={hasStaff && <ExportButton scope={scope} unitName={unitName} />}
    >
      {selectedEntry && (
        <EntrySheet entry={selectedEntry} month={month} onClose={() => setSelectedId(null)} />
      )}
    </ListScreen>
  );
}
