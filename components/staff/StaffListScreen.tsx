import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AccountStatus, Role } from '@/core/api/generated';
import { listPageItems } from '@/core/api/paging';
import { useUnitNamesQuery } from '@/domains/staff/directoryQueries';
import { ROLES } from '@/domains/staff/forms';
import { useAccountCountsQuery, useStaffListQuery } from '@/domains/staff/queries';

import { EmptyState } from '../ui/EmptyState';
import { FilterSheet } from '../ui/FilterSheet';
import { ChoiceField } from '../ui/form/ChoiceField';
import { IconButton } from '../ui/IconButton';
import { ListScreen } from '../ui/ListScreen';
import { NoMatches } from '../ui/NoMatches';
import { SearchField, useSearch } from '../ui/SearchField';
import { UnitField } from '../unit/UnitPicker';
import { ACCOUNT_STATUSES } from './accountAppearance';
import { AccountTiles } from './AccountTiles';
import { InviteGroupButton } from './InviteGroupButton';
import { StaffRow } from './StaffRow';

interface StaffFilters {
  unitId: string;
  role: Role | null;
  accountStatus: AccountStatus | null;
}

const NO_FILTERS: StaffFilters = { unitId: '', role: null, accountStatus: null };

export function StaffListScreen({
  initialFilters,
}: {
  initialFilters: Partial<StaffFilters>;
}): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const { control, reset, setValue } = useForm({
    defaultValues: { ...NO_FILTERS, ...initialFilters },
  });
  const filters = useWatch({ control });
  const unitId = filters.unitId || undefined;
  const role = filters.role ?? undefined;
  const accountStatus = filters.accountStatus ?? undefined;
  const query = useStaffListQuery({ search: search.term, unitId, role, accountStatus });
  const { data: counts, refetch: refetchCounts } = useAccountCountsQuery(unitId);
  const unit = useUnitNamesQuery().data?.items.find(({ id }) => id === unitId);
  const members = listPageItems(query.data);
  const isUnitEmpty =
    query.isSuccess && members.length === 0 && !search.term && !role && !accountStatus;
  const addAction = {
    icon: Plus,
    label: t('staff.add'),
    onPress: () => router.push({ pathname: '/admin/staff/new', params: { unitId } }),
  };
  const allChoice = { value: null, label: t('filters.all') };

  function clearFilters(): void {
    reset(NO_FILTERS);
    search.setText('');
  }

  return (
    <ListScreen
      eyebrow={unit?.name ?? (counts && t('staff.activeTotal', { count: counts.activeCount }))}
      title={t('staff.title')}
      actions={
        <>
          <FilterSheet
            activeFilterCount={[unitId, role, accountStatus].filter(Boolean).length}
            onClear={clearFilters}
          >
            <UnitField control={control} name="unitId" label={t('staff.fields.unit')} isOptional />
            <ChoiceField
              control={control}
              name="role"
              label={t('staff.fields.role')}
              choices={[
                allChoice,
                ...ROLES.map((value) => ({ value, label: t(`staff.roles.${value}`) })),
              ]}
            />
            <ChoiceField
              control={control}
              name="accountStatus"
              label={t('staff.account')}
              choices={[
                allChoice,
                ...ACCOUNT_STATUSES.map((value) => ({
                  value,
                  label: t(`staff.accountStatuses.${value}`),
                })),
              ]}
            />
          </FilterSheet>
          <IconButton {...addAction} />
        </>
      }
      query={{ ...query, refetch: () => Promise.all([query.refetch(), refetchCounts()]) }}
      skeleton={counts ? ['rows'] : ['tiles', 'rows']}
      items={members}
      renderItem={(member) => <StaffRow member={member} />}
      controls={
        !isUnitEmpty && (
          <>
            <SearchField label={t('staff.search')} search={search} />
            {counts && (
              <AccountTiles
                counts={counts}
                selectedStatus={accountStatus ?? null}
                onPress={(status) =>
                  setValue('accountStatus', status === accountStatus ? null : status)
                }
              />
            )}
          </>
        )
      }
      empty={
        isUnitEmpty ? (
          <EmptyState
            icon={Users}
            tone="hr"
            title={t('attendance.unitToday.emptyTitle')}
            message={t('staff.emptyUnitMessage')}
            action={addAction}
          />
        ) : (
          <NoMatches onClear={clearFilters} />
        )
      }
      footer={
        counts &&
        counts.uninvitedCount > 0 && (
          <InviteGroupButton unitId={unitId} uninvitedCount={counts.uninvitedCount} />
        )
      }
    />
  );
}
