import { t } from 'i18next';
import type { z } from 'zod';

/** The default message of every form schema. A rule with its own wording passes `error`. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === '' || issue.input === undefined || issue.input === null) {
    return t('validation.required');
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') return t('validation.email');
  if (issue.code === 'too_small') {
    const limit = Number(issue.minimum);
    if (issue.origin === 'string') return t('validation.tooShort', { limit });
    return issue.origin === 'array'
      ? t('validation.required')
      : t('validation.tooSmall', { limit });
  }
  if (issue.code === 'too_big') {
    const limit = Number(issue.maximum);
    return t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooLarge', { limit });
  }
  return t('validation.invalid');
}
