import type { TFunction } from 'i18next';

import { joinMetadata } from '@/core/i18n/format';
import type { LiveLocation } from '@/domains/attendance/useLiveLocation';

export function describeLocation(t: TFunction, { access, distance }: LiveLocation): string {
  if (access && access !== 'granted') return t(`attendance.location.summaries.${access}`);
  if (!distance) return t('attendance.location.locating');
  const { distanceM, isInside, isWeakSignal } = distance;
  return joinMetadata(
    t(isInside ? 'attendance.location.onCampus' : 'attendance.location.offCampus', { distanceM }),
    isWeakSignal && t('attendance.location.weakSignal'),
  );
}
