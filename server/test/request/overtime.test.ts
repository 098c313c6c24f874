import { expect, test } from 'vitest';

import { buildOvertimeBody } from '../factories/request.ts';
import { setUpTestServer } from '../support/server.ts';
import { buildRefusal, sendDecision, setUpUnit } from './calls.ts';

const server = setUpTestServer();
const { clients } = setUpUnit(server);

const sendOvertime = (fields) => clients.lecturer.post('/requests', buildOvertimeBody(fields));

test.each([
  ['exactly 8 hours', { start: '13:00', end: '21:00' }],
  ['a date exactly 30 days ago', { date: '2027-01-30' }],
  ['a future date', { date: '2027-04-10' }],
])('%s is accepted', async (_description, fields) => {
  expect((await sendOvertime(fields)).status).toBe(201);
});

test.each([
  ['overtime_range_invalid', 'end', { start: '18:00', end: '18:00' }],
  ['overtime_too_long', 'end', { start: '13:00', end: '21:01' }],
  ['overtime_too_old', 'date', { date: '2027-01-29' }],
])('%s names payload.%s for %j', async (code, field, fields) => {
  expect(await sendOvertime(fields)).toMatchObject(buildRefusal(code, `payload.${field}`));
});

test('overlapping overtime is refused', async () => {
  await sendOvertime({ start: '18:00', end: '20:00' });
  expect(await sendOvertime({ start: '19:59', end: '21:00' })).toMatchObject(
    buildRefusal('overtime_overlap', 'payload.start'),
  );
});

test('overtime may start when other overtime ends', async () => {
  await sendOvertime({ start: '18:00', end: '20:00' });
  expect((await sendOvertime({ start: '20:00', end: '21:30' })).body.durationMinutes).toBe(90);
});

test('the age limit does not apply to the decision', async () => {
  const { body } = await sendOvertime({ date: '2027-01-30' });
  server.setTime('2027-03-10 09:00');
  expect((await sendDecision(clients.head, body.id)).body.status).toBe('approved');
});
