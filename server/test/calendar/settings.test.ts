import { beforeEach, expect, test } from 'vitest';

import { createHoliday } from '../factories/calendar.ts';
import { createHrAdmin, createStaff } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';

const FIRST_PERIOD = { number: 1, start: '07:30', end: '08:15' };
const HOLIDAY_RANGE = { name: 'Tết', date: '2027-02-05', endDate: '2027-02-07' };
const server = setUpTestServer();
let api;

beforeEach(async () => {
  api = await server.signIn(await createHrAdmin(server.database));
});

const listHolidayDates = async () =>
  (await api.get('/holidays')).body.items.map(({ date }) => date);

test('periods are stored in the order of their numbers', async () => {
  const thirdPeriod = { number: 3, start: '09:00', end: '09:45' };
  await api.patch('/university', { periods: [thirdPeriod, FIRST_PERIOD] });
  expect((await api.get('/university')).body.periods).toEqual([FIRST_PERIOD, thirdPeriod]);
});

test('renaming the university keeps its periods', async () => {
  await api.patch('/university', { periods: [FIRST_PERIOD] });
  expect((await api.patch('/university', { name: 'Hồng Hà' })).body.periods).toEqual([
    FIRST_PERIOD,
  ]);
});

test.each([
  [{ number: 1, start: '09:00', end: '09:45' }, 'period_number_duplicate'],
  [{ number: 2, start: '09:00', end: '09:00' }, 'period_end_not_after_start'],
  [{ number: 2, start: '08:14', end: '09:00' }, 'period_overlap'],
])('the period %j gets %s', async (period, code) => {
  const response = await api.patch('/university', { periods: [FIRST_PERIOD, period] });
  expect(response).toMatchObject({ status: 422, body: { code } });
});

test.each(['Mars/Olympus', '+07:00'])('the time zone %s gets 400', async (timeZone) => {
  expect((await api.patch('/university', { timeZone })).status).toBe(400);
});

test('the time zone list has current names with offsets', async () => {
  const { body } = await api.get('/time-zones');
  expect(body.items).toContainEqual({ name: 'Asia/Ho_Chi_Minh', utcOffsetMinutes: 420 });
});

test('a lecturer gets 403 from the time zone list', async () => {
  const lecturerApi = await server.signIn(await createStaff(server.database));
  expect((await lecturerApi.get('/time-zones')).status).toBe(403);
});

test('endDate lists every date of the range', async () => {
  await api.post('/holidays', HOLIDAY_RANGE);
  expect(await listHolidayDates()).toEqual(['2027-02-05', '2027-02-06', '2027-02-07']);
});

test('a range that contains a listed date adds nothing', async () => {
  await createHoliday(server.database, { date: '2027-02-06' });
  await api.post('/holidays', HOLIDAY_RANGE);
  expect(await listHolidayDates()).toEqual(['2027-02-06']);
});

test.each(['2027-02-04', '2028-02-07'])('the endDate %s is refused', async (endDate) => {
  const { body } = await api.post('/holidays', { ...HOLIDAY_RANGE, endDate });
  expect(body.code).toBe('holiday_range_invalid');
});

test.each([
  [[FIRST_PERIOD], { quotaUnit: 'periods' }],
  [[], { code: 'quota_unit_needs_periods' }],
])('counting quotas in the periods %j answers %j', async (periods, expectedBody) => {
  expect((await api.patch('/university', { quotaUnit: 'periods', periods })).body).toMatchObject(
    expectedBody,
  );
});
