import { t } from 'i18next';

import type { AuditChange, AuditEntry } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import type { Formatters } from '@/core/i18n/useFormatters';
import { describeChange } from '@/domains/audit/describeChange';

const NO_BREAK_SPACE = '\u00A0';
const CONTEXT_FIELDS = ['date', 'year', 'leaveType', 'reason', 'sessionCount'];
/** Boolean fields whose change has a name of its own, such as "Deactivated". */
const FLAG_FIELDS = ['active', 'archived', 'cancelled', 'isCorrected'] as const;

/** Whether `change` describes the entry's edit and is not part of it. */
export function isContextField({ field, oldValue }: AuditChange): boolean {
  return oldValue === null && CONTEXT_FIELDS.includes(field);
}

function describeFlagChange({ field, newValue }: AuditChange): string | undefined {
  const flag = FLAG_FIELDS.find((name) => name === field);
  return flag && t(`audit.flags.${flag}.${newValue ? 'set' : 'cleared'}`);
}

/** A single changed value is spelled out; otherwise only the fields are named. */
function describeValueChanges(formatters: Formatters, changes: AuditChange[]): string | undefined {
  const [firstChange] = changes;
  if (!firstChange) return undefined;
  if (changes.length > 1 || Array.isArray(firstChange.newValue ?? firstChange.oldValue)) {
    const labels = changes.map((change) => describeChange(formatters, change).label);
    return `${t('audit.actions.updated')}: ${labels.join(', ')}`;
  }
  const { label, oldText, newText } = describeChange(formatters, firstChange);
  return `${label}: ${[oldText, newText ?? t('admin.notSet')].filter(Boolean).join(' → ')}`;
}

/** Says in one line what happened to the entry's record. */
export function summarizeEntry(
  formatters: Formatters,
  { action, entityType, changes }: AuditEntry,
): string {
  if (action === 'updated') {
    const valueChanges = changes.filter(
      (change) => !isContextField(change) && !describeFlagChange(change),
    );
    return joinMetadata(
      ...changes.map(describeFlagChange),
      describeValueChanges(formatters, valueChanges),
    );
  }
  const dateChange = changes.find(({ field }) => field === 'date');
  const date = dateChange && describeChange(formatters, dateChange);
  return joinMetadata(
    action === 'created'
      ? t(`audit.creations.${entityType}`)
      : t('audit.deletion', { entityType: t(`audit.entityTypes.${entityType}`) }),
    (date?.newText ?? date?.oldText)?.replaceAll(' ', NO_BREAK_SPACE),
  );
}
