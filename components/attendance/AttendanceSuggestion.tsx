import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles } from '@/core/theme';
import { useDayState } from '@/domains/attendance/useDayState';
import { radii, spacing } from '@/tokens';

import { Column } from '../ui/Flex';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useCheckAction } from './useCheckAction';

/** The create menu's suggestion: the day's next check, or else the history. */
export function AttendanceSuggestion({ onSelect }: { onSelect: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const day = useDayState();
  const checkAction = useCheckAction(day);

  function followSuggestion(): void {
    onSelect();
    if (checkAction) checkAction.onPress();
    else router.push('/attendance?tab=history');
  }

  return (
    <Touchable onPress={followSuggestion} style={styles.suggestion}>
      <IconTile icon={checkAction?.icon ?? CalendarCheck} tone="primary" isSolid />
      <Column fill>
        <Text variant="groupLabel" color="primary">
          {t('home.create.suggestion')}
        </Text>
        <Text variant="rowTitle">{t(`attendance.suggestions.${day?.nextCheck ?? 'none'}`)}</Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.tones.primary.tint,
  },
}));
