import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PendingApproval } from '@/core/api/generated';
import { listPageItems } from '@/core/api/paging';
import {
  type BatchResult,
  MAX_BATCH_SIZE,
  useApprovalQueueQuery,
  useApproveItems,
} from '@/domains/approval/queries';

import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { ListScreen } from '../ui/ListScreen';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { useToast } from '../ui/Toast';
import { ResultRow, SelectionRow } from './BatchRows';
import { EmptyQueue } from './EmptyQueue';

interface ResultGroupProps {
  outcome: 'approved' | 'refused';
  results: BatchResult[];
}

function ResultGroup({ outcome, results }: ResultGroupProps): ReactNode {
  const { t } = useTranslation();
  if (results.length === 0) return null;
  return (
    <>
      <SectionHeader
        variant="groupLabel"
        color={outcome === 'approved' ? 'success' : 'danger'}
        title={t(`approval.batch.${outcome}`)}
      />
      <RowCard>
        {results.map((result) => (
          <ResultRow key={result.id} result={result} />
        ))}
      </RowCard>
    </>
  );
}

function ResultScreen({ results }: { results: BatchResult[] }): ReactNode {
  const { t } = useTranslation();
  const approvedResults = results.filter(({ error }) => !error);
  return (
    <Screen
      variant="form"
      title={t('approval.batch.resultTitle', {
        approvedCount: approvedResults.length,
        totalCount: results.length,
      })}
      footer={
        <Button label={t('approval.batch.done')} onPress={() => router.dismissTo('/approvals')} />
      }
    >
      <ResultGroup outcome="refused" results={results.filter(({ error }) => error)} />
      <ResultGroup outcome="approved" results={approvedResults} />
    </Screen>
  );
}

export function BatchApprovalScreen(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const query = useApprovalQueueQuery();
  const approval = useApproveItems();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  if (approval.data) return <ResultScreen results={approval.data} />;

  const items = listPageItems(query.data);
  const selectedItems = items.filter(({ id }) => selectedIds.includes(id));
  const selectedCount = selectedItems.length;
  const totalCount = query.data?.pages[0]?.pendingCount ?? 0;
  const isAtLimit = selectedCount >= MAX_BATCH_SIZE;
  const canSelectMore = !isAtLimit && selectedCount < items.length;
  const selectionAction = {
    label: t(canSelectMore ? 'approval.batch.selectAll' : 'approval.batch.clear'),
    onPress: () =>
      setSelectedIds(canSelectMore ? items.slice(0, MAX_BATCH_SIZE).map(({ id }) => id) : []),
  };

  function renderItem(item: PendingApproval): ReactNode {
    const isSelected = selectedIds.includes(item.id);
    return (
      <SelectionRow
        item={item}
        isSelected={isSelected}
        isDisabled={approval.isPending || (isAtLimit && !isSelected)}
        onToggle={() =>
          setSelectedIds((ids) =>
            isSelected ? ids.filter((id) => id !== item.id) : [...ids, item.id],
          )
        }
      />
    );
  }

  return (
    <ListScreen
      variant="form"
      title={t('approval.batch.title')}
      query={query}
      items={items}
      renderItem={renderItem}
      summary={
        items.length > 0 && (
          <SectionHeader
            variant="groupLabel"
            title={t('approval.batch.selectedCount', { selectedCount, totalCount })}
            action={selectionAction}
          />
        )
      }
      empty={<EmptyQueue />}
      footer={
        items.length > 0 && (
          <>
            {isAtLimit && <Notice message={t('approval.batch.limit', { limit: MAX_BATCH_SIZE })} />}
            <Button
              icon={CheckCheck}
              label={
                selectedCount > 0
                  ? t('approval.batch.submit', { count: selectedCount })
                  : t('approval.batch.submitEmpty')
              }
              isDisabled={selectedCount === 0}
              isBusy={approval.isPending}
              onPress={() => approval.mutate(selectedItems, { onError: toast.showError })}
            />
          </>
        )
      }
    />
  );
}
