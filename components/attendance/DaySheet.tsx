import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendancePeriod } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import { createThemedStyles } from '@/core/theme';
import { radii } from '@/tokens';

import { RowCard } from '../ui/Card';
import { Row } from '../ui/Flex';
import { ValueRow } from '../ui/ListRow';
import { RemoteImage } from '../ui/RemoteImage';
import { Sheet } from '../ui/Sheet';
import { StatusChip } from '../ui/StatusChip';
import { CheckTimeTiles } from './DayClock';
import { STATUS_APPEARANCES } from './statusAppearance';

interface DaySheetProps {
  period: AttendancePeriod;
  date: string;
  onClose: () => void;
}

export function DaySheet({ period, date, onClose }: DaySheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatDateTime } = useFormatters();
  const record = period.items.find((item) => item.date === date);
  const holidayName = period.days.find((day) => day.date === date)?.holidayName;

  return (
    <Sheet title={formatDate(date, 'long')} onClose={onClose}>
      <Row wrap>
        {record && record.status !== 'holiday' && (
          <StatusChip
            label={t(`attendance.statuses.${record.status}`)}
            {...STATUS_APPEARANCES[record.status]}
          />
        )}
        {holidayName && <StatusChip label={holidayName} {...STATUS_APPEARANCES.holiday} />}
        {record?.missingReason && (
          <StatusChip
            tone="neutral"
            label={t(`attendance.missingReasons.${record.missingReason}`)}
          />
        )}
        {record?.flags.map((flag) => (
          <StatusChip key={flag} tone="neutral" label={t(`attendance.flags.${flag}`)} />
        ))}
      </Row>
      <CheckTimeTiles checkIn={record?.checkIn ?? null} checkOut={record?.checkOut ?? null} />
      {record?.receivedAt && (
        <RowCard>
          <ValueRow
            label={t('attendance.history.receivedAt')}
            value={formatDateTime(record.receivedAt)}
          />
        </RowCard>
      )}
      {record?.photoPath && (
        <RemoteImage
          path={record.photoPath}
          accessibilityLabel={t('attendance.selfie.label')}
          style={styles.selfie}
        />
      )}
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
