import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProfileValues } from '@/core/api/generated';
import { createThemedStyles } from '@/core/theme';
import { PROFILE_FIELDS } from '@/domains/staff/profileForm';
import { radii, sizes, spacing } from '@/tokens';

import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useProfileValueFormatter } from './useProfileValueFormatter';

interface ProfileDiffProps {
  currentValues: ProfileValues;
  proposedValues: Partial<ProfileValues>;
}

/** Each changed field, with its current value beside the proposed one. */
export function ProfileDiff({ currentValues, proposedValues }: ProfileDiffProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatValue = useProfileValueFormatter();
  return PROFILE_FIELDS.filter((field) => field in proposedValues).map((field) => {
    const label = t(`profile.fields.${field}`);
    const oldValue = formatValue(currentValues, field);
    const newValue = formatValue(proposedValues, field);
    return (
      <Column
        key={field}
        accessible
        role="group"
        aria-label={t('profile.valueChange', { field: label, oldValue, newValue })}
        gap="xs"
      >
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
        <Row gap="xs">
          <View style={styles.value}>
            <Text variant="eyebrow" color="secondaryText">
              {oldValue}
            </Text>
          </View>
          <Icon icon={ArrowRight} color="secondaryText" size={sizes.smallIcon} />
          <View style={[styles.value, styles.proposedValue]}>
            <Text variant="eyebrow">{newValue}</Text>
          </View>
        </Row>
      </Column>
    );
  });
}

const useStyles = createThemedStyles((colors) => ({
  value: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    padding: spacing.sm + spacing.xxs,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
  proposedValue: { backgroundColor: colors.tones.warning.tint },
}));
