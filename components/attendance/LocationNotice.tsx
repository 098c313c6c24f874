import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveLocation } from '@/domains/attendance/useLiveLocation';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { OpenSettingsButton } from '../ui/OpenSettingsButton';

export function LocationNotice({
  location: { access, isBlocked, requestAccess },
}: {
  location: LiveLocation;
}): ReactNode {
  const { t } = useTranslation();
  if (!access || access === 'granted') return null;
  // `denied` also follows an expired "Only this time", which a new request can resolve.
  const canRequestAccess = access === 'undetermined' || access === 'denied';
  return (
    <Notice
      tone={isBlocked ? 'warning' : 'primary'}
      icon={MapPinOff}
      message={t(`attendance.location.problems.${access}`)}
    >
      {canRequestAccess && (
        <Button
          variant="contrast"
          size="small"
          label={t('attendance.location.allow')}
          onPress={requestAccess}
        />
      )}
      {isBlocked && <OpenSettingsButton />}
    </Notice>
  );
}
