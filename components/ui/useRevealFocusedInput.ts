import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type RefObject, useEffect, useRef } from 'react';
import { TextInput, type View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { sizes } from '@/tokens';

/** Leaves the input's label in view. */
const REVEAL_MARGIN = sizes.input;

interface RevealRefs {
  scrollViewRef: RefObject<BottomSheetScrollViewMethods | null>;
  contentRef: RefObject<View | null>;
}

/** Scrolls a sheet to its focused input once the keyboard has reduced the sheet's height. */
export function useRevealFocusedInput(): RevealRefs {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - REVEAL_MARGIN) }),
      );
    });
    return () => subscription.remove();
  }, []);
  return { scrollViewRef, contentRef };
}
