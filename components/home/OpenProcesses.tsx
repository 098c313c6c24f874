import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listPageItems } from '@/core/api/paging';
import { useProcessesQuery } from '@/domains/process/queries';

import { ProcessCard } from '../process/ProcessCard';
import { SectionHeader } from '../ui/SectionHeader';

export function OpenProcesses(): ReactNode {
  const { t } = useTranslation();
  const processes = listPageItems(useProcessesQuery('in_progress').data);
  if (processes.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('process.statuses.in_progress')} />
      {processes.map((process) => (
        <ProcessCard
          key={process.id}
          process={process}
          onPress={() => router.push(`/processes/${process.id}`)}
        />
      ))}
    </>
  );
}
