import type { ReactNode } from 'react';

import { Text } from './Text';
import { useIsLargeText } from './windowMetrics';

const SEPARATOR = ' · ';
/** The narrowest row fits this many characters on a line. */
const MAX_UNBROKEN_LENGTH = 18;

/** Replaces spaces with no-break spaces, so that a line breaks after a dot and not inside a date. */
function restrictLineBreaks(text: string): string {
  if (!text.includes(SEPARATOR)) return text;
  return text
    .split(SEPARATOR)
    .map((part) => (part.length > MAX_UNBROKEN_LENGTH ? part : part.replaceAll(' ', '\u00A0')))
    .join('\u00A0· ');
}

/** The grey line under a row's title. */
export function Subtitle({ text }: { text: string | undefined }): ReactNode {
  const isLargeText = useIsLargeText();
  if (!text) return null;
  return (
    <Text variant="detail" color="secondaryText">
      {isLargeText ? text : restrictLineBreaks(text)}
    </Text>
  );
}
