import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AttendanceDay, AttendanceRecord } from '@/core/api/generated';
import { getDayOfMonth } from '@/core/dates';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useColors } from '@/core/theme';
import { hasApprovedRequest } from '@/domains/attendance/historyDays';
import { radii, sizes, spacing } from '@/tokens';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { STATUS_APPEARANCES } from './statusAppearance';

const MAX_FONT_SCALE = 1.4;
const ADDED_WORK_MARKER = { icon: Plus, tone: 'primary' } as const;

interface DayCellProps {
  day: AttendanceDay;
  record: AttendanceRecord | undefined;
  isToday: boolean;
  onPress: () => void;
}

/** One day of a calendar. Its status has both a colour and an icon. */
export function DayCell({ day, record, isToday, onPress }: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useColors();
  const { formatDate } = useFormatters();
  const status = record?.status ?? (day.dayType === 'holiday' ? 'holiday' : undefined);
  const appearance = status && STATUS_APPEARANCES[status];
  // Part of a day's leave, or added work, marks a day that has no status of its own.
  const requestMarker = day.leaves.length > 0 ? STATUS_APPEARANCES.leave : ADDED_WORK_MARKER;
  const marker = appearance ?? (hasApprovedRequest(day) ? requestMarker : undefined);
  const description = status
    ? t(`attendance.statuses.${status}`)
    : t(`attendance.dayTypes.${day.dayType}`);

  return (
    <Touchable
      aria-label={`${formatDate(day.date, 'long')}: ${description}`}
      disabled={!marker}
      hitSlop={spacing.xxs}
      onPress={onPress}
      style={[
        styles.cell,
        appearance && { backgroundColor: tones[appearance.tone].tint },
        isToday && { borderColor: tones.primary.text },
      ]}
    >
      <Text
        variant={day.dayType === 'rest' && !status ? 'body' : 'label'}
        color={appearance?.tone ?? (day.dayType === 'rest' ? 'secondaryText' : 'text')}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {getDayOfMonth(day.date)}
      </Text>
      <View style={styles.marker}>
        {marker && <Icon icon={marker.icon} color={marker.tone} size={spacing.md} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.iconTile,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  marker: { height: spacing.md },
});
