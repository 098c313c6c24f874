import { type Href, router } from 'expo-router';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendancePeriod } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { createThemedStyles } from '@/core/theme';
import { describeDayLeave } from '@/domains/attendance/historyDays';
import { radii } from '@/tokens';

import { KIND_APPEARANCES } from '../request/requestAppearance';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { Row } from '../ui/Flex';
import { ListRow, ValueRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RemoteImage } from '../ui/RemoteImage';
import { Sheet } from '../ui/Sheet';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { CheckTimeTiles } from './CheckTimeTiles';
import { RecordChips } from './RecordChips';
import { STATUS_APPEARANCES } from './statusAppearance';

interface DaySheetProps extends PropsWithChildren {
  period: AttendancePeriod;
  date: string;
  onClose: () => void;
}

/** `children` are further actions. */
export function DaySheet({ period, date, onClose, children }: DaySheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatDateTime } = useFormatters();
  const record = period.items.find((item) => item.date === date);
  const day = period.days.find((item) => item.date === date);
  if (!day) return null;
  const { holidayName, leaves, explanation, addedWorkHours: hours } = day;
  const { checkIn, receivedAt, checkOutReceivedAt, campusName, correction } = record ?? {};
  const isDayOff = record?.status === 'leave' || Boolean(holidayName);
  const showsCheckTimes = Boolean(checkIn) || !isDayOff;
  const expectedTimes = [record?.expectedStartTime, record?.expectedEndTime].filter(Boolean);
  const details = [
    ['expected', expectedTimes.join(' – ')],
    ['campus', campusName],
    ['deviceTime', receivedAt && checkIn && formatDateTime(checkIn)],
    ['receivedAt', receivedAt && formatDateTime(receivedAt)],
    ['checkOutReceivedAt', checkOutReceivedAt && formatDateTime(checkOutReceivedAt)],
  ] as const;
  const detailRows = details.flatMap(([name, value]) =>
    value ? (
      <ValueRow
        key={name}
        label={t(`attendance.history.${name}`)}
        value={value}
        isMonospace={name === 'expected'}
      />
    ) : (
      []
    ),
  );

  function closeAndOpenRoute(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet title={formatDate(date, 'long')} onClose={onClose}>
      <Row wrap>
        {record && record.status !== 'holiday' && <RecordChips record={record} />}
        {holidayName && <StatusChip label={holidayName} {...STATUS_APPEARANCES.holiday} />}
        {!record && !holidayName && (
          <StatusChip tone="neutral" label={t(`attendance.dayTypes.${day.dayType}`)} />
        )}
        {hours > 0 && (
          <StatusChip tone="primary" label={t('attendance.history.addedWork', { hours })} />
        )}
      </Row>
      {showsCheckTimes && (
        <CheckTimeTiles checkIn={checkIn ?? null} checkOut={record?.checkOut ?? null} />
      )}
      {correction && (
        <Notice
          icon={ClipboardPen}
          title={t('attendance.correction.label')}
          message={correction.reason}
        >
          <Text variant="caption">
            {joinMetadata(correction.authorName, formatDateTime(correction.createdAt))}
          </Text>
        </Notice>
      )}
      {(leaves.length > 0 || explanation || detailRows.length > 0) && (
        <RowCard>
          {leaves.map((leave) => (
            <ListRow
              key={leave.requestId}
              {...KIND_APPEARANCES.leave}
              title={describeDayLeave(t, leave)}
              onPress={() => closeAndOpenRoute(`/requests/${leave.requestId}`)}
            />
          ))}
          {explanation && (
            <ListRow
              {...KIND_APPEARANCES.explanation}
              title={t(`attendance.history.explanations.${explanation.status}`)}
              onPress={() => closeAndOpenRoute(`/requests/${explanation.requestId}`)}
            />
          )}
          {detailRows}
        </RowCard>
      )}
      {record?.photoPath && (
        <RemoteImage
          path={record.photoPath}
          accessibilityLabel={t('attendance.selfie.label')}
          style={styles.selfie}
        />
      )}
      {day.canExplain && (
        <Button
          label={t('attendance.history.explain')}
          onPress={() => closeAndOpenRoute(`/requests/explanation?date=${date}`)}
        />
      )}
      {children}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  selfie: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
}));
