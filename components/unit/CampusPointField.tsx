import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/core/runtime';
import { acquirePosition, LocationError } from '@/domains/attendance/acquirePosition';
import { formatCampusPoint, parseCampusPoint, roundDegrees } from '@/domains/unit/campusPoint';

import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import type { BoundFieldProps } from '../ui/form/Field';
import { TextField } from '../ui/form/TextField';
import { Notice } from '../ui/Notice';
import { OpenSettingsButton } from '../ui/OpenSettingsButton';

const TARGET_ACCURACY_M = 30;

/** Holds text that `campusPointTextSchema` parses: typed, pasted or the phone's position. */
export function CampusPointField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const { field } = useController({ control: props.control, name: props.name });
  const point = parseCampusPoint(field.value);
  const {
    mutate: locateDevice,
    isPending,
    error,
  } = useMutation({
    mutationFn: () => acquirePosition(location, TARGET_ACCURACY_M),
    onSuccess: ({ lat, lng }) =>
      field.onChange(formatCampusPoint({ lat: roundDegrees(lat), lng: roundDegrees(lng) })),
    meta: { invalidatesQueries: false },
  });
  const isAccessMissing = error instanceof LocationError && error.problem !== 'timeout';

  return (
    <Column gap="sm">
      <TextField
        {...props}
        icon={MapPin}
        placeholder={t('admin.examples.campusPoint')}
        hint={
          point
            ? t('unit.form.campusPointParsed', { latitude: point.lat, longitude: point.lng })
            : (props.hint ?? t('unit.form.campusPointHint'))
        }
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        variant="outlined"
        size="small"
        icon={LocateFixed}
        label={t('unit.form.useMyPosition')}
        isBusy={isPending}
        onPress={() => locateDevice()}
      />
      {error && (
        <Notice
          tone="warning"
          message={t(
            isAccessMissing
              ? 'unit.form.locationAccessMissing'
              : 'attendance.location.problems.timeout',
          )}
        >
          {isAccessMissing && <OpenSettingsButton />}
        </Notice>
      )}
    </Column>
  );
}
