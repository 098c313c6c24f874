import { t } from 'i18next';

import type { AuditChange, AuditValue } from '@/core/api/generated';
import type { Formatters } from '@/core/i18n/useFormatters';

import { formatTimeZoneName } from '../calendar/timeZones';
import { formatWeekdays } from '../calendar/weekdays';

const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

/** The translation section of each field whose values are codes. */
const CODE_SECTIONS: Partial<Record<string, string>> = {
  role: 'staff.roles',
  attendanceMode: 'unit.attendanceModes',
  attendanceStatus: 'attendance.statuses',
  missingReason: 'attendance.missingReasons',
  quotaUnit: 'calendar.university.quotaUnits',
  group: 'process.groups',
};

export interface ChangeDescription {
  label: string;
  oldText: string | null;
  newText: string | null;
}

function formatValue(formatters: Formatters, field: string, value: AuditValue): string | null {
  if (value === null) return null;
  if (typeof value === 'boolean') return t(value ? 'audit.yes' : 'audit.no');
  if (Array.isArray(value)) {
    if (field === 'workingWeekdays') return formatWeekdays(formatters, value.map(Number));
    return value.map((item) => formatValue(formatters, field, item)).join('\n') || null;
  }
  if (typeof value === 'number') return formatters.formatNumber(value);
  if (field === 'timeZone') return formatTimeZoneName(value);
  const codeSection = CODE_SECTIONS[field];
  if (codeSection) return t(`${codeSection}.${value}`, { defaultValue: value });
  return DATE_PATTERN.test(value) ? formatters.formatDate(value, 'withYear') : value;
}

export function describeChange(
  formatters: Formatters,
  { field, oldValue, newValue }: AuditChange,
): ChangeDescription {
  return {
    // `defaultValue` covers a field from a server that is newer than the app.
    label: t(`audit.fields.${field}`, { defaultValue: field }),
    oldText: formatValue(formatters, field, oldValue),
    newText: formatValue(formatters, field, newValue),
  };
}
