import type { ReactNode } from 'react';

import { joinAtDashes, joinShortParts } from './lineBreaks';
import { Text } from './Text';
import { useIsLargeText, useIsNarrow } from './windowMetrics';

interface SubtitleProps {
  text: string | undefined;
  lineCount?: number;
}

/** The grey line under a row's title. Large text may break anywhere, since a part can exceed a line. */
export function Subtitle({ text, lineCount }: SubtitleProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  if (!text) return null;
  const joinedText = joinShortParts(isNarrow ? joinAtDashes(text) : text);
  return (
    <Text variant="detail" color="secondaryText" numberOfLines={lineCount}>
      {isLargeText ? text : joinedText}
    </Text>
  );
}
