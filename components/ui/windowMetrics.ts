import { useWindowDimensions } from 'react-native';

import { fontScales, sizes } from '@/tokens';

/** Whether a line holds little text, on a small phone or with a large system font. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.narrowScreen;
}

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= fontScales.large;
}
