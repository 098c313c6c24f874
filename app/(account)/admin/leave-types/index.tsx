import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLeaveAppearance } from '@/components/request/requestAppearance';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ListScreen } from '@/components/ui/ListScreen';
import { NoMatches } from '@/components/ui/NoMatches';
import { SearchField, useSearch } from '@/components/ui/SearchField';
import type { LeaveType } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { matchesSearch } from '@/core/search';
import { useLeaveTypesQuery } from '@/domains/request/leaveTypeQueries';
import { getLeaveGroup } from '@/domains/request/leaveTypes';

export default function LeaveTypesRoute(): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useLeaveTypesQuery();
  const leaveTypes = query.data?.items ?? [];
  const activeCount = leaveTypes.filter(({ archived }) => !archived).length;

  function describeAllowance({ category, annualAllowanceDays: count }: LeaveType): string {
    if (category !== 'leave') return t('request.leaveTypes.permission');
    return count === null
      ? t('request.leaveTypes.unlimited')
      : t('request.leaveTypes.allowanceSummary', { count });
  }

  return (
    <ListScreen
      eyebrow={query.data && t('admin.leaveTypeCount', { count: activeCount })}
      title={t('request.leaveTypes.title')}
      actions={
        <IconButton
          icon={Plus}
          label={t('request.leaveTypes.create')}
          onPress={() => router.push('/admin/leave-types/new')}
        />
      }
      controls={
        query.data && <SearchField label={t('request.leaveTypes.search')} search={search} />
      }
      query={query}
      skeleton={['input', 'rows']}
      items={leaveTypes.filter(({ name, code }) => matchesSearch(`${name} ${code}`, search.term))}
      getGroup={({ archived, category }) => ({
        title: archived
          ? t('request.leaveTypes.archived')
          : t(`request.leave.groups.${getLeaveGroup(category)}`),
      })}
      renderItem={(leaveType) => (
        <ListRow
          {...getLeaveAppearance(leaveType.code, leaveType.category)}
          {...(leaveType.archived && { tone: 'neutral' })}
          title={leaveType.name}
          subtitle={joinMetadata(
            describeAllowance(leaveType),
            leaveType.requiresAttachment && t('request.leaveTypes.requiresAttachment'),
          )}
          onPress={() => router.push(`/admin/leave-types/${leaveType.id}`)}
        />
      )}
      empty={<NoMatches onClear={() => search.setText('')} />}
    />
  );
}
