import { beforeEach, expect, test } from 'vitest';

import { sendCheckIn } from '../attendance/calls.ts';
import { createHrAdmin } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';

const INVALID_INPUT = { status: 400, body: { code: 'invalid_input' } };
const server = setUpTestServer();
let api;

beforeEach(async () => {
  api = await server.signIn(await createHrAdmin(server.database));
});

test.each([
  ['lat', 91],
  ['lat', '21.0'],
  ['lng', null],
  ['idempotencyKey', ''],
  ['idempotencyKey', 'key\0'],
  ['idempotencyKey', 'k'.repeat(129)],
  ['capturedAt', '2027-02-30T07:00:00Z'],
  ['capturedAt', '2027-03-01T07:00:00'],
  ['capturedAt', '0000-01-01T00:00:00Z'],
])('a check-in with %s = %j gets 400 naming the field', async (field, value) => {
  const response = await sendCheckIn(api, { [field]: value });
  expect(response).toMatchObject({
    status: 400,
    body: { code: 'invalid_input', details: { field } },
  });
});

test.each([
  '/attendance',
  '/attendance?month=2027-13',
  '/attendance?month=0000-01',
  '/attendance?month=2027-03&month=2027-04',
  '/attendance/1/photo',
  '/attendance/%zz/photo',
  '/holidays?from=2027-02-29',
])('GET %s gets 400', async (url) => {
  expect(await api.get(url)).toMatchObject(INVALID_INPUT);
});

test.each([
  ['application/json', '{"email":'],
  ['application/json', ''],
  ['application/json', '[]'],
  ['application/json', '{"email":"a\\u0000@example.edu","password":"x"}'],
  ['application/xml', '<login/>'],
])('a %s login body %j gets 400', async (contentType, payload) => {
  const response = await api.sendRequest({
    method: 'POST',
    url: '/auth/login',
    headers: { 'content-type': contentType },
    payload,
  });
  expect(response).toMatchObject(INVALID_INPUT);
});

test.each(['Tết\0', 'Tết\ud800', '   '])('the text %j gets 400', async (name) => {
  expect(await api.post('/holidays', { date: '2027-02-08', name })).toMatchObject(INVALID_INPUT);
});

test('a JSON body over 1 MiB gets 413', async () => {
  const response = await api.post('/holidays', { name: 'a'.repeat(1_048_576) });
  expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
});

test('an unknown route gets 404 with a code', async () => {
  expect(await api.get('/unknown')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});
