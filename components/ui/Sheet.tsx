import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '@/core/hooks/useHardwareBack';
import { createThemedStyles } from '@/core/theme';
import { motion, radii, sizes, spacing } from '@/tokens';

import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { easing } from './motion';
import { Scrim } from './Scrim';
import { Text } from './Text';

const ANIMATION_CONFIG = { duration: motion.entranceMs, easing };
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** For content whose height changes as the user types, such as search results. */
  isFullHeight?: boolean;
  /** For when `onClose` may decide to keep the sheet open. */
  isSwipeDisabled?: boolean;
}

/**
 * Open for as long as it is mounted. The content renders in a portal, one commit after its
 * parent, so a text input keeps its state in a component inside the sheet.
 */
export function Sheet({
  title,
  onClose,
  isFullHeight = false,
  isSwipeDisabled,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <Column fill role="dialog" aria-modal aria-label={title}>
          <Scrim onPress={onClose} />
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            enablePanDownToClose={!isSwipeDisabled}
            enableDynamicSizing={!isFullHeight}
            snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
            topInset={insets.top + spacing.xxl}
            animationConfigs={ANIMATION_CONFIG}
            backgroundComponent={null}
            handleComponent={null}
            style={styles.sheet}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <Column
                gap="md"
                style={[styles.content, { paddingBottom: insets.bottom + spacing.page }]}
              >
                <View>
                  <View style={styles.handle} />
                  <Row>
                    <Text role="heading" variant="title" fill>
                      {title}
                    </Text>
                    <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
                  </Row>
                </View>
                {children}
              </Column>
            </BottomSheetScrollView>
          </BottomSheet>
        </Column>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  content: { paddingHorizontal: spacing.page },
  handle: {
    alignSelf: 'center',
    width: sizes.iconTile,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
}));
