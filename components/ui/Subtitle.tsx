import type { ReactNode } from 'react';

import { joinAtDashes, joinShortParts } from './lineBreaks';
import { Text, type TextProps } from './Text';
import { useIsLargeText, useIsNarrow } from './windowMetrics';

interface SubtitleProps extends Pick<TextProps, 'variant' | 'color' | 'numberOfLines'> {
  text: string | undefined;
}

/** The metadata under a title. Large text may break anywhere, since a part can exceed a line. */
export function Subtitle({ text, ...textProps }: SubtitleProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  if (!text) return null;
  const joinedText = joinShortParts(isNarrow ? joinAtDashes(text) : text);
  return (
    <Text variant="detail" color="secondaryText" {...textProps}>
      {isLargeText ? text : joinedText}
    </Text>
  );
}
