import { eq } from 'drizzle-orm';

import { addDays } from '../../src/core/dates.ts';
import type { Executor } from '../../src/database/client.ts';
import {
  leaveIntervals,
  leaveTypes,
  type NewLeaveTypeRow,
  requests,
} from '../../src/database/schema/request.ts';
import type { StaffRow } from '../../src/database/schema/staff.ts';
import { DEFAULT_CAMPUS_TIME, parseCampusTime } from '../support/time.ts';

export function buildLeaveBody({ from = '2027-03-08', to = from, ...fields } = {}) {
  return { kind: 'leave', payload: { leaveType: 'annual', from, to, ...fields } };
}

export function buildOvertimeBody(fields = {}) {
  return {
    kind: 'overtime',
    payload: {
      date: '2027-03-01',
      start: '18:00',
      end: '20:00',
      description: 'Marking exams',
      ...fields,
    },
  };
}

export function buildExplanationBody(fields = {}) {
  return {
    kind: 'explanation',
    payload: {
      date: '2027-03-01',
      issue: 'missing_check',
      reason: 'Phone left at home',
      ...fields,
    },
  };
}

async function insertRequest(database: Executor, member: StaffRow, values) {
  const [request] = await database
    .insert(requests)
    .values({ staffId: member.id, createdAt: parseCampusTime(DEFAULT_CAMPUS_TIME), ...values })
    .returning();
  return request!;
}

/** Stores whole days of pending or approved leave, without writing attendance records. */
export async function createLeave(
  database: Executor,
  member: StaffRow,
  { status = 'pending', ...fields } = {},
) {
  const body = buildLeaveBody(fields);
  const { leaveType: code, from, to } = body.payload;
  const request = await insertRequest(database, member, { ...body, status, date: from });
  const [leaveType] = await database.select().from(leaveTypes).where(eq(leaveTypes.code, code));
  await database.insert(leaveIntervals).values({
    requestId: request.id,
    staffId: member.id,
    leaveTypeId: leaveType!.id,
    isApproved: status === 'approved',
    startsAt: parseCampusTime(`${from} 00:00`),
    endsAt: parseCampusTime(`${addDays(to, 1)} 00:00`),
    fromDate: from,
    toDate: to,
  });
  return request;
}

export function createOvertime(database: Executor, member: StaffRow, fields = {}) {
  const body = buildOvertimeBody(fields);
  return insertRequest(database, member, { ...body, date: body.payload.date });
}

export async function updateLeaveTypeRow(
  database: Executor,
  code: string,
  values: Partial<NewLeaveTypeRow>,
) {
  await database.update(leaveTypes).set(values).where(eq(leaveTypes.code, code));
}
