import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountCounts, AccountStatus, Unit } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import { getCampusPointText } from '@/domains/unit/forms';
import { getCategoryTone } from '@/tokens';

import { OptionalValueRow } from '../admin/OptionalValueRow';
import { RecordHeading } from '../admin/RecordHeading';
import { HistoryRow } from '../audit/HistoryRow';
import { AccountTiles } from '../staff/AccountTiles';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow, ValueRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { ArchiveUnitRow } from './ArchiveUnitRow';
import { TIME_FIELDS } from './timeFields';
import { UnitHeadRow } from './UnitHeadRow';

interface UnitDetailsProps {
  unit: Unit;
  accountCounts: AccountCounts | undefined;
  onEdit: () => void;
}

export function UnitDetails({ unit, accountCounts, onEdit }: UnitDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const campusPointText = getCampusPointText(unit);

  function openStaffList(accountStatus?: AccountStatus): void {
    router.push({ pathname: '/admin/staff', params: { unitId: unit.id, accountStatus } });
  }

  return (
    <>
      <RecordHeading
        name={unit.name}
        detail={
          unit.archived
            ? t('unit.archived')
            : t('staff.activeCount', { count: unit.activeStaffCount })
        }
      >
        <IconTile
          isLarge
          icon={Building}
          tone={unit.archived ? 'neutral' : getCategoryTone(unit.name)}
        />
      </RecordHeading>
      {!unit.archived && (
        <>
          {!campusPointText && (
            <Notice tone="warning" icon={MapPinOff} message={t('unit.campusPointMissing')}>
              <Button
                variant="contrast"
                size="small"
                label={t('unit.setCampusPoint')}
                onPress={onEdit}
              />
            </Notice>
          )}
          <RowCard>
            <UnitHeadRow unit={unit} />
            {unit.head && (
              <ListRow
                icon={UserCheck}
                tone="hr"
                title={t('approval.actingHead.title')}
                subtitle={t('unit.actingHeadHint')}
                onPress={() => router.push('/acting-head')}
              />
            )}
            <ListRow
              icon={Users}
              tone="hr"
              title={t('staff.title')}
              subtitle={t('unit.staffHint')}
              onPress={() => openStaffList()}
            />
            <ListRow
              icon={CalendarCheck}
              tone="hr"
              title={t('attendance.unitToday.title')}
              subtitle={t('attendance.unitToday.hint')}
              onPress={() => router.push(`/unit-today?unitId=${unit.id}`)}
            />
          </RowCard>
        </>
      )}
      {accountCounts && accountCounts.activeCount > 0 && (
        <>
          <SectionHeader title={t('unit.accounts')} />
          <AccountTiles counts={accountCounts} onPress={openStaffList} />
        </>
      )}
      <SectionHeader title={t('unit.checkInArea')} />
      <RowCard>
        <OptionalValueRow label={t('unit.fields.campusPoint')} value={campusPointText} />
        <ValueRow label={t('unit.radius')} value={formatDistance(unit.radiusM)} />
        <ValueRow
          label={t('unit.fields.campuses')}
          value={unit.campuses.map(({ name }) => name).join(', ') || t('unit.campuses.none')}
          isPlaceholder={unit.campuses.length === 0}
        />
      </RowCard>
      <SectionHeader title={t('unit.workingHours')} />
      <RowCard>
        <ValueRow
          label={t('unit.fields.attendanceMode')}
          value={t(`unit.attendanceModes.${unit.attendanceMode}`)}
        />
        {TIME_FIELDS[unit.attendanceMode].map((field) => (
          <OptionalValueRow
            key={field}
            label={t(`unit.fields.${field}`)}
            value={unit[field]}
            isMonospace
          />
        ))}
      </RowCard>
      <SectionHeader title={t('admin.manage')} />
      <RowCard>
        <HistoryRow entityId={unit.id} />
        <ArchiveUnitRow unit={unit} />
      </RowCard>
    </>
  );
}
