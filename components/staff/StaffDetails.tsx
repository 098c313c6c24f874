import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffMember } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { sizes } from '@/tokens';

import { OptionalValueRow } from '../admin/OptionalValueRow';
import { RecordHeading } from '../admin/RecordHeading';
import { HistoryRow } from '../audit/HistoryRow';
import { Avatar } from '../ui/Avatar';
import { RowCard } from '../ui/Card';
import { ListRow, ValueRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { AccountCard } from './AccountCard';

export function StaffDetails({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openHandover = (): void => router.push(`/admin/staff/${member.id}/handover`);

  return (
    <>
      <RecordHeading name={member.fullName} detail={joinMetadata(member.title, member.unitName)}>
        <Avatar person={member} size={sizes.largeAvatar} />
      </RecordHeading>
      <AccountCard member={member} />
      <RowCard>
        <ValueRow label={t('staff.fields.email')} value={member.email} />
        <ValueRow label={t('staff.fields.staffCode')} value={member.staffCode} isMonospace />
        <ValueRow label={t('staff.fields.role')} value={t(`staff.roles.${member.role}`)} />
        <ValueRow
          label={t('staff.fields.startDate')}
          value={formatDate(member.startDate, 'withYear')}
        />
      </RowCard>
      <SectionHeader title={t('staff.personalDetails')} />
      <RowCard>
        <OptionalValueRow label={t('staff.fields.degree')} value={member.degree} />
        <OptionalValueRow label={t('staff.fields.phone')} value={member.phone} />
        <OptionalValueRow
          label={t('staff.fields.dateOfBirth')}
          value={member.dateOfBirth && formatDate(member.dateOfBirth, 'withYear')}
        />
        <OptionalValueRow label={t('staff.fields.address')} value={member.address} />
      </RowCard>
      <SectionHeader title={t('admin.manage')} />
      <RowCard>
        <ListRow
          icon={TreePalm}
          tone="leave"
          title={t('request.adjustment.title')}
          subtitle={t('staff.leaveBalanceHint')}
          onPress={() => router.push(`/leave-balance?staffId=${member.id}`)}
        />
        <ListRow
          icon={CalendarCheck}
          tone="hr"
          title={t('attendance.title')}
          subtitle={t('attendance.unitToday.staffHint')}
          onPress={() => router.push(`/unit-today/${member.id}`)}
        />
        <HistoryRow entityId={member.id} />
        {member.active ? (
          <ListRow
            icon={UserX}
            tone="danger"
            title={t('staff.deactivation.action')}
            subtitle={t('staff.deactivation.hint')}
            onPress={openHandover}
          />
        ) : (
          <ListRow
            icon={ArrowRightLeft}
            title={t('staff.handover.title')}
            subtitle={t('staff.handover.hint')}
            onPress={openHandover}
          />
        )}
      </RowCard>
    </>
  );
}
