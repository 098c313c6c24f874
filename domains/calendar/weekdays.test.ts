import { createFormatters } from '@/core/i18n/useFormatters';

import { formatWeekdays } from './weekdays';

test.each([
  [[1, 2, 3, 4, 5], 'Mon – Fri'],
  [[1, 2, 3, 4, 7], 'Mon, Tue, Wed, Thu, Sun'],
  [[6, 7], 'Sat, Sun'],
])('the weekdays %j read "%s"', (weekdays, expectedText) => {
  expect(formatWeekdays(createFormatters('en-GB', 'UTC'), weekdays)).toBe(expectedText);
});
