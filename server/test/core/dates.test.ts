import { expect, test } from 'vitest';

import { addDays, getMonthRange, listDates } from '../../src/core/dates.ts';

test.each([
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
  ['2027-12', '2027-12-31'],
])('the month %s ends on %s', (month, expected) => {
  expect(getMonthRange(month)).toEqual({ from: `${month}-01`, to: expected });
});

test('subtracting a day from 1 January gives the last day of the year before', () => {
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
});

test('a range lists both of its bounds', () => {
  expect(listDates({ from: '2028-02-28', to: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});
