import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberToday } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { describeDayLeave, describeRecordNotes } from '@/domains/attendance/historyDays';

import { Avatar } from '../../ui/Avatar';
import { Column } from '../../ui/Flex';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

interface MemberRowProps {
  member: MemberToday;
  /** `HH:mm`. */
  currentTime: string;
}

export function MemberRow({
  member: { person, presence, lateThreshold, leaves, record },
  currentTime,
}: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isOverdue = lateThreshold !== null && currentTime > lateThreshold;
  return (
    <ListRow
      leading={<Avatar person={person} />}
      title={person.fullName}
      subtitle={joinMetadata(
        ...leaves.map((leave) => describeDayLeave(t, leave)),
        record && describeRecordNotes(t, record),
      )}
      trailing={
        record?.checkIn && (
          <Column align="flex-end">
            <Text variant="time" color={presence === 'late' ? 'warning' : 'text'}>
              {formatTime(record.checkIn)}
            </Text>
            {record.checkOut && (
              <Text variant="time" color="secondaryText">
                {formatTime(record.checkOut)}
              </Text>
            )}
          </Column>
        )
      }
      onPress={() => router.push(`/unit-today/${person.id}`)}
    >
      {!record && lateThreshold && (
        <Text variant="caption" color={isOverdue ? 'danger' : 'secondaryText'}>
          {t(isOverdue ? 'attendance.unitToday.overdue' : 'attendance.unitToday.due', {
            time: lateThreshold,
          })}
        </Text>
      )}
    </ListRow>
  );
}
