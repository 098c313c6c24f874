import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberTaskCounts, Person, TaskCounts } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { formatRate } from '@/domains/task/statistics';

import { Avatar } from '../ui/Avatar';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { StackedBar } from './StackedBar';

interface MemberBarsProps {
  members: MemberTaskCounts[];
  onSelect: (person: Person) => void;
}

export function MemberBars({ members, onSelect }: MemberBarsProps): ReactNode {
  const { t } = useTranslation();

  function describeCounts(counts: TaskCounts): string {
    const { totalCount, statusCounts, overdueCount, onTimeRate } = counts;
    if (totalCount === 0) return t('task.statistics.noTasks');
    return joinMetadata(
      t('task.statistics.doneOfTotal', { doneCount: statusCounts.done, total: totalCount }),
      onTimeRate !== null &&
        t('task.statistics.onTimePercent', { percent: formatRate(onTimeRate) }),
      overdueCount > 0 && t('task.statistics.overdueCount', { total: overdueCount }),
    );
  }

  return (
    <>
      <SectionHeader title={t('task.statistics.byMember')} />
      <RowCard>
        {members.map(({ person, ...counts }) => (
          <ListRow
            key={person.id}
            leading={<Avatar person={person} />}
            title={person.fullName}
            subtitle={describeCounts(counts)}
            trailing={false}
            onPress={() => onSelect(person)}
          >
            <StackedBar counts={counts.statusCounts} />
          </ListRow>
        ))}
      </RowCard>
    </>
  );
}
