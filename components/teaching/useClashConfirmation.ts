import { useTranslation } from 'react-i18next';

import type { TimetablePreview } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';

import { useConfirmation } from '../ui/ConfirmDialog';

/** Returns a function that resolves to true when a preview has no clash, or HR accepts its clashes. */
export function useClashConfirmation(): (preview: TimetablePreview) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const requestConfirmation = useConfirmation();

  return async ({ clashes, clashCount }) => {
    if (clashCount === 0) return true;
    const lines: string[] = clashes.map(
      ({ resource, session: { startsAt, lecturer, course, room } }) =>
        t(`teaching.clash.${resource}`, {
          time: formatDateTime(startsAt),
          lecturer: lecturer.fullName,
          course,
          room,
        }),
    );
    const remainingCount = clashCount - clashes.length;
    if (remainingCount > 0) lines.push(t('teaching.clash.more', { remainingCount }));
    return requestConfirmation({
      title: t('teaching.clash.title', { count: clashCount }),
      message: lines.join('\n\n'),
      confirmLabel: t('teaching.clash.confirm'),
      isDestructive: true,
      cancelLabel: t('form.keepEditing'),
    });
  };
}
