import { formatTime } from '@/core/i18n/format';
import { getCampusInstant } from '@/testing/fixtures/account';

import { buildClusters, getHourRange } from './scheduleLayout';

function buildSession(timeRange: string) {
  const [startsAt, endsAt] = timeRange
    .split('-')
    .map((time) => getCampusInstant(`2027-03-01 ${time}`));
  return { id: timeRange, startsAt, endsAt };
}

function listClusterColumns(...timeRanges: string[]) {
  return buildClusters(timeRanges.map(buildSession)).map(({ columns }) =>
    columns.map((column) => column.map(({ id }) => id)),
  );
}

test('consecutive sessions each take the full width', () => {
  expect(listClusterColumns('07:00-09:00', '09:00-10:00')).toEqual([
    [['07:00-09:00']],
    [['09:00-10:00']],
  ]);
});

test('overlapping sessions are side by side, and a freed column is reused', () => {
  expect(listClusterColumns('07:00-11:00', '08:00-09:00', '09:30-10:30')).toEqual([
    [['07:00-11:00'], ['08:00-09:00', '09:30-10:30']],
  ]);
});

test('early and evening sessions extend the hour range', () => {
  const sessions = ['06:45-08:00', '19:00-21:15'].map(buildSession);
  expect(getHourRange(sessions, (instant) => formatTime('Asia/Ho_Chi_Minh', instant))).toEqual({
    firstHour: 6,
    lastHour: 22,
  });
});
