import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import type { ProfileField } from '@/domains/staff/profileForm';

import { RowCard } from '../ui/Card';
import { Column } from '../ui/Flex';
import { ValueRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { ProfileChangeCard } from './ProfileChangeCard';
import { ProfilePhoto } from './ProfilePhoto';
import { useProfileValueFormatter } from './useProfileValueFormatter';

export function ProfileDetails({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatValue = useProfileValueFormatter();

  function renderField(field: ProfileField): ReactNode {
    return (
      <ValueRow
        label={t(`profile.fields.${field}`)}
        value={formatValue(profile, field)}
        isPlaceholder={!profile[field]}
      />
    );
  }

  return (
    <>
      <Column align="center" gap="sm">
        <ProfilePhoto person={profile} />
        <Column>
          <Text variant="title" align="center">
            {profile.fullName}
          </Text>
          <Text variant="eyebrow" color="secondaryText" align="center">
            {joinMetadata(profile.title, profile.unitName)}
          </Text>
        </Column>
      </Column>
      <ProfileChangeCard profile={profile} />

      <SectionHeader variant="groupLabel" title={t('profile.sections.personal')} />
      <RowCard>
        {renderField('fullName')}
        {renderField('dateOfBirth')}
      </RowCard>

      <SectionHeader variant="groupLabel" title={t('profile.sections.contact')} />
      <RowCard>
        <ValueRow label={t('profile.fields.email')} value={profile.email} />
        {renderField('phone')}
        {renderField('address')}
      </RowCard>

      <SectionHeader variant="groupLabel" title={t('profile.sections.academic')} />
      <RowCard>
        {renderField('degree')}
        {renderField('title')}
      </RowCard>

      <SectionHeader variant="groupLabel" title={t('profile.sections.employment')} />
      <RowCard>
        <ValueRow isMonospace label={t('profile.fields.staffCode')} value={profile.staffCode} />
        <ValueRow label={t('profile.fields.unit')} value={profile.unitName} />
        <ValueRow
          label={t('profile.fields.startDate')}
          value={formatDate(profile.startDate, 'withYear')}
        />
      </RowCard>
    </>
  );
}
