import { randomUUID } from 'node:crypto';

import { CAMPUS } from '../factories/staff.ts';
import type { ApiClient } from '../support/api-client.ts';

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
