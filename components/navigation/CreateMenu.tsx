import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/core/theme';
import { radii, spacing } from '@/tokens';

import { AttendanceSuggestion } from '../attendance/AttendanceSuggestion';
import { Row } from '../ui/Flex';
import { IconTile } from '../ui/IconTile';
import { slideInAnimation } from '../ui/motion';
import { Overlay } from '../ui/Overlay';
import { Scrim } from '../ui/Scrim';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsLargeText } from '../ui/windowMetrics';
import { CREATE_ACTIONS } from './createActions';
import { CreateButton } from './CreateButton';

/** The floating grid of create actions, under one suggestion. */
export function CreateMenu({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={t('home.create.open')} onClose={onClose}>
      <View style={[styles.overlay, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Scrim onPress={onClose} />
        <Animated.View entering={slideInAnimation} style={styles.menu}>
          <ScrollView contentContainerStyle={styles.content}>
            <AttendanceSuggestion onSelect={onClose} />
            <Row wrap align="stretch">
              {CREATE_ACTIONS.map(({ labelKey, icon, tone, href }) => (
                <Touchable
                  key={labelKey}
                  style={[styles.action, isLargeText && styles.wideAction]}
                  onPress={() => {
                    onClose();
                    router.push(href);
                  }}
                >
                  <IconTile icon={icon} tone={tone} isSolid />
                  <Text variant="chip" align="center">
                    {t(labelKey)}
                  </Text>
                </Touchable>
              ))}
            </Row>
          </ScrollView>
        </Animated.View>
        <CreateButton isOpen onPress={onClose} />
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
  menu: {
    flexShrink: 1,
    overflow: 'hidden',
    margin: spacing.md,
    marginBottom: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  wideAction: { flexBasis: '45%' },
  action: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.inset,
  },
}));
