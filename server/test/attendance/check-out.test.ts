import { beforeEach, expect, test } from 'vitest';

import { createStaff, getPositionAtDistance } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { getIsoInstant } from '../support/time.ts';
import { sendCheckIn, sendCheckOut } from './calls.ts';

const server = setUpTestServer();
let api;

beforeEach(async () => {
  api = await server.signIn(await createStaff(server.database));
  await sendCheckIn(api);
  server.setTime('2027-03-01 17:00');
});

test('a check-out stores the server time', async () => {
  const { body } = await sendCheckOut(api);
  expect(body).toMatchObject({ checkOut: getIsoInstant('2027-03-01 17:00'), status: 'present' });
});

test('a check-out off campus is accepted and flagged', async () => {
  const { body } = await sendCheckOut(api, getPositionAtDistance(5000));
  expect(body.flags).toEqual(['off_campus_check_out']);
});

test('a second check-out is refused', async () => {
  await sendCheckOut(api);
  expect((await sendCheckOut(api)).body.code).toBe('already_checked_out');
});

test('a repeated idempotencyKey returns the first check-out', async () => {
  const firstResponse = await sendCheckOut(api, { idempotencyKey: 'tap-2' });
  server.setTime('2027-03-02 09:00');
  expect((await sendCheckOut(api, { idempotencyKey: 'tap-2' })).body).toEqual(firstResponse.body);
});

test('of 10 concurrent check-outs one succeeds', async () => {
  const responses = await Promise.all(Array.from({ length: 10 }, () => sendCheckOut(api)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(422)]);
});

test("a check-out does not close the previous day's check-in", async () => {
  server.setTime('2027-03-02 07:00');
  expect((await sendCheckOut(api)).body.code).toBe('not_checked_in');
});

test('a check-out at the instant of the check-in is refused', async () => {
  const { body } = await sendCheckOut(api, { capturedAt: getIsoInstant('2027-03-01 07:00') });
  expect(body.code).toBe('check_out_before_check_in');
});

test('a queued check-out over 12 hours old is refused', async () => {
  server.setTime('2027-03-02 05:01');
  const { body } = await sendCheckOut(api, { capturedAt: getIsoInstant('2027-03-01 17:00') });
  expect(body.code).toBe('check_out_too_old');
});
