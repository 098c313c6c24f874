import { getLocales } from 'expo-localization';
import { t } from 'i18next';

import { applyLanguage, getLanguage } from '.';
import { formatDate, formatTime, getLocalDate } from './format';

jest.mock('expo-localization');

test.each([
  [['vi', 'en'], 'vi'],
  [['fr', 'vi'], 'vi'],
  [['fr'], 'en'],
])('device languages %j select %s', async (languageCodes, expectedLanguage) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
  await applyLanguage('system');
  expect(getLanguage()).toBe(expectedLanguage);
});

test.each([0, 1, 2])('a Vietnamese count of %i is translated', async (count) => {
  await applyLanguage('vi');
  expect(t('attendance.history.dayCount', { count })).toBe(`${count} ngày`);
});

test("an instant is shown in the university's zone, not the phone's", () => {
  const instant = '2027-03-07T17:05:00Z';
  expect([
    getLocalDate('Asia/Ho_Chi_Minh', instant),
    formatTime('Asia/Ho_Chi_Minh', instant),
  ]).toEqual(['2027-03-08', '00:05']);
});

test("a date keeps its day in the phone's zone", () => {
  expect(formatDate('en-GB', '2027-03-08', 'short')).toBe('8 Mar');
});

test('one required day is singular in English', async () => {
  await applyLanguage('en');
  expect(t('timesheet.totals.worked', { worked: '0', count: 1 })).toBe('0 of 1 day');
});
