import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { LeaveRequest } from '@/core/api/generated';
import type { Formatters } from '@/core/i18n/useFormatters';

import { leaveFormSchema } from './forms';

export const cancellationFormSchema = leaveFormSchema
  .pick({ from: true, reason: true })
  .extend({ isPartial: z.boolean() });

/** The state of a leave's latest cancellation, or undefined when it has none. */
export function describeCancellationState(
  t: TFunction,
  { formatDate }: Formatters,
  { payload, cancellations: [cancellation] }: LeaveRequest,
): string | undefined {
  if (!cancellation) return undefined;
  const { status, from } = cancellation;
  if (status === 'pending') return t('request.cancellation.notes.pending');
  return from === payload.from
    ? t('request.cancellation.notes.whole')
    : t('request.cancellation.notes.partial', { dateText: formatDate(from, 'short') });
}
