import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme';
import { radii, sizes, spacing } from '@/tokens';

import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

interface ValueChangeProps {
  label: string;
  oldValue: string;
  newValue: string;
}

export function ValueChange({ label, oldValue, newValue }: ValueChangeProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column
      accessible
      role="group"
      aria-label={t('audit.change', { label, oldValue, newValue })}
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
        <View style={[styles.value, styles.newValue]}>
          <Text variant="eyebrow">{newValue}</Text>
        </View>
      </Row>
    </Column>
  );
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
  newValue: { backgroundColor: colors.tones.warning.tint },
}));
