import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDayState } from '@/domains/attendance/useDayState';
import { useLiveLocation } from '@/domains/attendance/useLiveLocation';
import { useHomeQuery } from '@/domains/home/queries';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { CheckTimeTiles } from './CheckTimeTiles';
import { DayClock } from './DayClock';
import { DistanceCard } from './DistanceCard';
import { LocationNotice } from './LocationNotice';
import { RefusedCheckNotices } from './RefusedCheckNotices';
import { SelfieCard } from './SelfieCard';
import { useCheckAction } from './useCheckAction';

export function TodayScreen({ tabs }: { tabs: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const homeQuery = useHomeQuery();
  const dayState = useDayState();
  const location = useLiveLocation(dayState?.nextCheck ? dayState.campuses : []);
  const checkAction = useCheckAction(dayState);

  return (
    <Screen
      title={t('attendance.title')}
      onRefresh={homeQuery.refetch}
      footer={checkAction && <Button isDisabled={location.isBlocked} {...checkAction} />}
    >
      {tabs}
      <QueryState query={{ ...homeQuery, data: dayState }} skeleton={['ring', 'twoTiles', 'card']}>
        {(day) => (
          <>
            <RefusedCheckNotices />
            {checkAction && <LocationNotice location={location} />}
            <DayClock day={day} />
            <CheckTimeTiles checkIn={day.checkIn} checkOut={day.checkOut} />
            {day.hasPendingCheck && (
              <Notice icon={CloudUpload} message={t('attendance.today.queuedExplanation')} />
            )}
            {day.campuses.length === 0 && (
              <Notice tone="warning" message={t('errors.campus_not_set')} />
            )}
            {checkAction && day.campuses.length > 0 && <DistanceCard location={location} />}
            {day.nextCheck === 'check_in' && <SelfieCard />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
