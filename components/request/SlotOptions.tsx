import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles } from '@/core/theme';
import type { LocalSlot } from '@/domains/request/classChangeQueries';
import { radii, sizes, spacing } from '@/tokens';

import { useSessionFormatters } from '../teaching/useSessionFormatters';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const NOON = '12:00';

interface SlotOptionsProps {
  slots: LocalSlot[];
  value: LocalSlot;
  onSelect: (slot: LocalSlot) => void;
}

function getSlotKey({ date, startTime, endTime }: LocalSlot): string {
  return [date, startTime, endTime].join();
}

export function SlotOptions({ slots, value, onSelect }: SlotOptionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTileDate } = useSessionFormatters();

  function renderOption(slot: LocalSlot): ReactNode {
    const isSelected = getSlotKey(slot) === getSlotKey(value);
    const secondaryColor = isSelected ? 'onContrast' : 'secondaryText';
    return (
      <Touchable
        key={getSlotKey(slot)}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(slot)}
        style={[styles.option, isSelected && styles.selected]}
      >
        <Row gap="xs">
          <Text variant="label" color={isSelected ? 'onContrast' : 'text'} fill>
            {formatTileDate(slot.date)}
          </Text>
          <Icon
            icon={slot.startTime < NOON ? Sunrise : Sun}
            color={secondaryColor}
            size={sizes.smallIcon}
          />
        </Row>
        <Text variant="time" color={secondaryColor}>
          {`${slot.startTime}–${slot.endTime}`}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={t('teaching.change.slots')}>
      {slots.map(renderOption)}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.contrast, backgroundColor: colors.contrast },
}));
