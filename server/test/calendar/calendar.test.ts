import { expect, test } from 'vitest';

import { createHoliday } from '../factories/calendar.ts';
import { createHrAdmin, createUnitHead } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';

const server = setUpTestServer();

test('workingWeekdays decides which days are working days', async () => {
  const api = await server.signIn(await createHrAdmin(server.database));
  await api.patch('/university', { workingWeekdays: [1, 2, 3, 4, 5, 6] });
  const { body } = await api.get('/attendance?month=2027-03');
  expect(body.days[5]).toMatchObject({ date: '2027-03-06', dayType: 'working' });
});

test('a date is listed only once', async () => {
  await createHoliday(server.database, { date: '2027-04-30' });
  const api = await server.signIn(await createHrAdmin(server.database));
  const response = await api.post('/holidays', { date: '2027-04-30', name: 'Reunification Day' });
  expect(response).toMatchObject({ status: 422, body: { code: 'holiday_date_duplicate' } });
});

test('renaming a declared working day keeps isWorkingDay', async () => {
  const { id } = await createHoliday(server.database, { date: '2027-03-06', isWorkingDay: true });
  const api = await server.signIn(await createHrAdmin(server.database));
  const { body } = await api.patch(`/holidays/${id}`, { name: 'Swapped for 2 May' });
  expect(body).toMatchObject({ name: 'Swapped for 2 May', isWorkingDay: true });
});

test.each([
  ['PATCH', '/university'],
  ['POST', '/holidays'],
  ['PATCH', '/holidays/:id'],
  ['DELETE', '/holidays/:id'],
])('%s %s by a unit head gets 403', async (method, route) => {
  const { id } = await createHoliday(server.database, { date: '2027-04-30' });
  const api = await server.signIn(await createUnitHead(server.database));
  const response = await api.sendRequest({
    method,
    url: route.replace(':id', id),
    payload: { date: '2027-05-03', name: 'Labour Day' },
  });
  expect(response.status).toBe(403);
});
