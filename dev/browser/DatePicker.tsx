import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DatePickerProps } from '@/core/services';
import { useColors, useThemeName } from '@/core/theme';
import { radii, spacing, typography } from '@/tokens';

export function DatePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const colorScheme = useThemeName();
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmSelection(): void {
    if (inputRef.current?.reportValidity()) onSelect(inputRef.current.value);
  }

  return (
    <Sheet title={title} onClose={onDismiss}>
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={title}
        defaultValue={value}
        min={minimumDate}
        max={maximumDate ?? (mode === 'date' ? '2099-12-31' : undefined)}
        style={{
          colorScheme,
          padding: spacing.lg,
          border: `1px solid ${colors.border}`,
          borderRadius: radii.input,
          background: colors.card,
          color: colors.text,
          fontFamily: typography.input.fontFamily,
          fontSize: typography.section.fontSize,
        }}
      />
      <Button label={t('actions.done')} onPress={confirmSelection} />
    </Sheet>
  );
}
