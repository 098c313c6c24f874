import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/core/theme';
import { motion, radii, sizes, spacing } from '@/tokens';

import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { LastUpdatedHost } from './LastUpdatedBar';
import { easing } from './motion';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { Text } from './Text';
import { useRevealFocusedInput } from './useRevealFocusedInput';
import { useIsNarrow } from './windowMetrics';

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
  const { scrollViewRef, contentRef } = useRevealFocusedInput();
  const [frameHeight, setFrameHeight] = useState<number>();
  const titleVariant = useIsNarrow() ? 'narrowTitle' : 'title';
  const topInset = insets.top + spacing.xxl;
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <Column fill onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}>
          <Scrim onPress={onClose} />
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            enablePanDownToClose={!isSwipeDisabled}
            enableDynamicSizing={!isFullHeight}
            snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
            topInset={topInset}
            // When the keyboard shrinks the frame, the library skips a move to position 0 and
            // leaves the sheet's end covered. One point of clearance avoids that position.
            maxDynamicContentSize={frameHeight && frameHeight - topInset - 1}
            animationConfigs={ANIMATION_CONFIG}
            backgroundComponent={null}
            handleComponent={null}
            style={styles.sheet}
            onClose={onClose}
          >
            <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
              <Column
                ref={contentRef}
                collapsable={false}
                gap="md"
                style={[styles.content, { paddingBottom: insets.bottom + spacing.page }]}
              >
                <View>
                  <View style={styles.handle} />
                  <Row>
                    <Text role="heading" variant={titleVariant} fill>
                      {title}
                    </Text>
                    <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
                  </Row>
                </View>
                <LastUpdatedHost barStyle={styles.lastUpdatedBar}>{children}</LastUpdatedHost>
              </Column>
            </BottomSheetScrollView>
          </BottomSheet>
        </Column>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
    boxShadow: colors.sheetEdge,
  },
  content: { paddingHorizontal: spacing.page },
  lastUpdatedBar: { borderRadius: radii.input },
  handle: {
    alignSelf: 'center',
    width: sizes.iconTile,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
}));
