import { randomUUID } from 'node:crypto';

import { finalizeAttendanceDays } from '../../src/domains/attendance/recompute-service.ts';
import { CAMPUS } from '../factories/staff.ts';
import type { ApiClient } from '../support/api-client.ts';
import type { TestServer } from '../support/server.ts';

export function sendCheckIn(api: ApiClient, fields = {}) {
  return api.post('/attendance/checkin', { ...CAMPUS, idempotencyKey: randomUUID(), ...fields });
}

export function sendCheckOut(api: ApiClient, fields = {}) {
  return api.post('/attendance/checkout', { ...CAMPUS, idempotencyKey: randomUUID(), ...fields });
}

export async function fetchRecords(api: ApiClient, month = '2027-03') {
  const response = await api.get(`/attendance?month=${month}`);
  return response.body.items;
}

export async function fetchRecord(api: ApiClient, date: string) {
  const records = await fetchRecords(api, date.slice(0, 7));
  return records.find((record) => record.date === date);
}

export async function fetchDay(api: ApiClient, date: string) {
  const response = await api.get(`/attendance?month=${date.slice(0, 7)}`);
  return response.body.days.find((day) => day.date === date);
}

export async function finalizeDaysAt(server: TestServer, campusTime: string) {
  server.setTime(campusTime);
  await finalizeAttendanceDays(server.context);
}

/** Recomputes everyone's `date` and leaves the calendar as it was. */
export async function addAndRemoveHoliday(server: TestServer, hrApi: ApiClient, date: string) {
  const { body } = await hrApi.post('/holidays', { date, name: 'Storm day' });
  await server.runJobs();
  await hrApi.delete(`/holidays/${body.id}`);
  await server.runJobs();
}
