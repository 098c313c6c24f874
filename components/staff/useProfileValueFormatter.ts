import { useTranslation } from 'react-i18next';

import type { ProfileValues } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import type { ProfileField } from '@/domains/staff/profileForm';

type FormatProfileValue = (values: Partial<ProfileValues>, field: ProfileField) => string;

export function useProfileValueFormatter(): FormatProfileValue {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (values, field) => {
    const value = values[field];
    if (!value) return t('profile.notSet');
    return field === 'dateOfBirth' ? formatDate(value, 'withYear') : value;
  };
}
