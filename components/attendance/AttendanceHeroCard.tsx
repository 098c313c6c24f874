import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Camera from 'lucide-react-native/icons/camera';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/core/i18n/useFormatters';
import { createThemedStyles } from '@/core/theme';
import type { DayState } from '@/domains/attendance/dayState';
import { useLiveLocation } from '@/domains/attendance/useLiveLocation';
import { radii, sizes } from '@/tokens';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { describeLocation } from './describeLocation';
import { LocationNotice } from './LocationNotice';
import { useCheckAction } from './useCheckAction';
import { useDaySummary } from './useDaySummary';

/** Home's blue card: today's state, and the check-in or check-out one tap away. */
export function AttendanceHeroCard({ day }: { day: DayState }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { currentTime, headline, classSummary, chip, progress } = useDaySummary(day);
  const location = useLiveLocation(day.nextCheck ? day.campuses : []);
  const checkAction = useCheckAction(day);

  return (
    <>
      <Card variant="hero">
        <Row justify="space-between">
          <StatusChip {...chip} tone="onFill" />
          <Text variant="time" color="onFill">
            {currentTime}
          </Text>
        </Row>
        <Column gap="xxs">
          <Text role="heading" variant="heroTitle" color="onFill">
            {headline}
          </Text>
          {classSummary && (
            <Row gap="xs">
              <Icon icon={CalendarClock} color="onFill" size={sizes.smallIcon} />
              <Text variant="label" color="onFill" fill>
                {classSummary}
              </Text>
            </Row>
          )}
          {checkAction && day.campuses.length > 0 && (
            <Row gap="xs">
              <Icon icon={MapPin} color="onFillSecondary" size={sizes.smallIcon} />
              <Text color="onFillSecondary" fill>
                {describeLocation(t, location)}
              </Text>
            </Row>
          )}
          {day.checkIn && day.checkOut && (
            <Text
              variant="time"
              color="onFillSecondary"
            >{`${formatTime(day.checkIn)} – ${formatTime(day.checkOut)}`}</Text>
          )}
        </Column>
        {progress && (
          <Column gap="sm">
            <ProgressBar tone="onFill" fraction={progress.fraction} />
            <Row justify="space-between">
              <Text variant="caption" color="onFillSecondary">
                {progress.duration}
              </Text>
              {day.expectedEndTime && !day.checkOut && (
                <Text variant="caption" color="onFillSecondary">
                  {t(
                    day.firstClass ? 'attendance.today.lastClassEnds' : 'attendance.today.dayEnds',
                    { time: day.expectedEndTime },
                  )}
                </Text>
              )}
            </Row>
          </Column>
        )}
        {checkAction && (
          <Row align="stretch">
            <Button
              fill
              variant={day.checkIn || !day.isRequired ? 'onFillSecondary' : 'onFill'}
              isDisabled={location.isBlocked}
              {...checkAction}
            />
            <Touchable
              aria-label={t(day.checkIn ? 'attendance.title' : 'attendance.selfie.add')}
              onPress={() => router.push('/attendance')}
              style={styles.detailsButton}
            >
              <Icon icon={day.checkIn ? ChevronRight : Camera} color="onFill" />
            </Touchable>
          </Row>
        )}
      </Card>
      {checkAction && location.isBlocked && <LocationNotice location={location} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  detailsButton: {
    width: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.onFillInset,
  },
}));
