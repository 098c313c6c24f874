import type { TFunction } from 'i18next';

import { joinMetadata } from '@/core/i18n/format';
import type { LiveLocation } from '@/domains/attendance/useLiveLocation';

export function describeLocation(t: TFunction, { access, distance }: LiveLocation): string {
  if (access && access !== 'granted') return t(`attendance.location.summaries.${access}`);
  if (!distance) return t('attendance.location.locating');
  const { campusName, distanceM, isInside, isWeakSignal } = distance;
  const key = isInside ? 'onCampus' : 'offCampus';
  return joinMetadata(
    campusName
      ? t(`attendance.location.named.${key}`, { campusName, distanceM })
      : t(`attendance.location.${key}`, { distanceM }),
    isWeakSignal && t('attendance.location.weakSignal'),
  );
}
