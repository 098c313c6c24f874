import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfileValues } from '@/core/api/generated';
import { PROFILE_FIELDS } from '@/domains/staff/profileForm';

import { ValueChange } from '../ui/ValueChange';
import { useProfileValueFormatter } from './useProfileValueFormatter';

interface ProfileDiffProps {
  currentValues: ProfileValues;
  proposedValues: Partial<ProfileValues>;
}

/** Each changed field, with its current value beside the proposed one. */
export function ProfileDiff({ currentValues, proposedValues }: ProfileDiffProps): ReactNode {
  const { t } = useTranslation();
  const formatValue = useProfileValueFormatter();
  return PROFILE_FIELDS.filter((field) => field in proposedValues).map((field) => (
    <ValueChange
      key={field}
      label={t(`profile.fields.${field}`)}
      oldValue={formatValue(currentValues, field)}
      newValue={formatValue(proposedValues, field)}
    />
  ));
}
