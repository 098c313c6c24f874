import { applyLanguage } from '@/core/i18n';
import { createFormatters } from '@/core/i18n/useFormatters';

import { summarizeEntry } from './summarizeEntry';

const formatters = createFormatters('en-GB', 'Asia/Ho_Chi_Minh');

/** `values` maps each field to its old and new value. */
function summarizeValues(action, entityType, values) {
  const changes = Object.entries(values).map(([field, [oldValue, newValue]]) => ({
    field,
    oldValue,
    newValue,
  }));
  return summarizeEntry(formatters, { action, entityType, changes });
}

beforeAll(() => applyLanguage('en'));

test('a changed flag reads as an event', () => {
  expect(summarizeValues('updated', 'staff', { active: [true, false] })).toBe('Deactivated');
});

test('several changed values are only named', () => {
  const values = { radiusM: [200, 300], lateThreshold: ['07:30', '08:00'] };
  expect(summarizeValues('updated', 'unit', values)).toBe('Changed: Radius in metres, Late after');
});

test("a correction's date and reason are not listed as changes", () => {
  const values = {
    attendanceStatus: ['late', 'present'],
    isCorrected: [false, true],
    date: [null, '2027-03-01'],
    reason: [null, 'The gate was closed'],
  };
  expect(summarizeValues('updated', 'attendance_day', values)).toBe(
    'Corrected by HR · Status: Late → Present',
  );
});

test('a time zone is shown by its name', () => {
  const values = { timeZone: ['Asia/Ho_Chi_Minh', 'Asia/Tokyo'] };
  expect(summarizeValues('updated', 'university', values)).toBe(
    'Time zone: Asia / Ho Chi Minh → Asia / Tokyo',
  );
});

test.each([
  ['created', [null, '2027-06-17'], 'Holiday added · 17\u00A0Jun\u00A02027'],
  ['deleted', ['2027-06-17', null], 'Holiday deleted · 17\u00A0Jun\u00A02027'],
])('a %s holiday has its date', (action, date, expectedSummary) => {
  expect(summarizeValues(action, 'holiday', { date })).toBe(expectedSummary);
});
