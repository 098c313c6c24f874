import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/core/i18n/useFormatters';
import type { DayState } from '@/domains/attendance/dayState';

import { StatTile, StatTileRow } from '../ui/StatTile';
import { EMPTY_TIME } from './statusAppearance';

export function CheckTimeTiles({
  checkIn,
  checkOut,
}: Pick<DayState, 'checkIn' | 'checkOut'>): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (
    <StatTileRow>
      <StatTile
        isMonospace
        label={t('attendance.today.checkInTime')}
        value={checkIn ? formatTime(checkIn) : EMPTY_TIME}
      />
      <StatTile
        isMonospace
        label={t('attendance.today.checkOutTime')}
        value={checkOut ? formatTime(checkOut) : EMPTY_TIME}
      />
    </StatTileRow>
  );
}
