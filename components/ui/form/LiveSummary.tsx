import type { ReactNode } from 'react';

import { type ContentColor, Text } from '../Text';

/** The line above a form's button. */
export function LiveSummary({ text, color }: { text: string; color?: ContentColor }): ReactNode {
  return (
    <Text variant="label" align="center" aria-live="polite" color={color}>
      {text}
    </Text>
  );
}
