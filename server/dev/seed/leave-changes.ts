import type { AppContext } from '../../src/core/context.ts';
import type { DateRange } from '../../src/core/dates.ts';
import type { Decision } from '../../src/core/decision.ts';
import type { StaffRow } from '../../src/database/schema/staff.ts';
import { appointActingHead } from '../../src/domains/approval/acting-head-service.ts';
import { adjustLeaveBalance } from '../../src/domains/request/adjustment-service.ts';
import { getYear } from '../../src/domains/request/leave-days.ts';
import { newRequestSchema } from '../../src/domains/request/schemas.ts';
import { createRequest, decideRequest } from '../../src/domains/request/service.ts';
import { createActor, createPastContext, type Demo } from './demo.ts';
import { createWorkingDateLookup } from './request.ts';

/** Approved leave whose last day the requester gives back. */
interface CancellationSeed extends DateRange {
  member: StaffRow;
  leaveReason: string;
  reason: string;
  isApproved: boolean;
}

const APPROVAL: Decision = { decision: 'approved' };

async function seedAdjustments(context: AppContext, demo: Demo): Promise<void> {
  const hrAdmin = await createActor(context, demo.staff.hr);
  const year = getYear(demo.today);
  const adjustments = [
    { dayOffset: -20, days: 2, reason: `Carried over from ${year - 1}` },
    { dayOffset: -12, days: 1, reason: 'Five years of service' },
  ];
  for (const { dayOffset, ...fields } of adjustments) {
    const pastContext = createPastContext(context, demo, dayOffset, '10:20');
    const input = { ...fields, leaveType: 'annual', year };
    await adjustLeaveBalance(pastContext, hrAdmin, demo.staff.lecturer.id, input);
  }
}

async function seedCancellation(
  context: AppContext,
  demo: Demo,
  { member, from, to, leaveReason, reason, isApproved }: CancellationSeed,
): Promise<void> {
  const requester = await createActor(context, member);
  const head = await createActor(context, demo.staff.head);
  async function submitRequest(dayOffset: number, kind: string, payload: object): Promise<string> {
    const pastContext = createPastContext(context, demo, dayOffset, '08:40');
    const body = newRequestSchema.parse({ kind, payload });
    return (await createRequest(pastContext, requester, body)).id;
  }
  async function approveRequest(dayOffset: number, id: string): Promise<void> {
    await decideRequest(createPastContext(context, demo, dayOffset, '15:30'), head, id, APPROVAL);
  }

  const leave = { leaveType: 'annual', from, to, reason: leaveReason };
  const leaveRequestId = await submitRequest(-14, 'leave', leave);
  await approveRequest(-14, leaveRequestId);
  const id = await submitRequest(-2, 'leave_cancellation', { leaveRequestId, from: to, reason });
  if (isApproved) await approveRequest(-2, id);
}

async function seedActingHead(
  context: AppContext,
  demo: Demo,
  { head, member, ...range }: DateRange & { head: StaffRow; member: StaffRow },
): Promise<void> {
  const actor = await createActor(context, head);
  const input = { ...range, unitId: head.unitId, staffId: member.id };
  await appointActingHead(createPastContext(context, demo, -2, '16:10'), actor, input);
}

export async function seedLeaveChanges(context: AppContext, demo: Demo): Promise<void> {
  const { head, lecturer, colleague4, physicsHead, physicsLecturer } = demo.staff;
  const getDate = await createWorkingDateLookup(context, demo);
  const getRange = (fromOffset: number, toOffset: number): DateRange => ({
    from: getDate(fromOffset),
    to: getDate(toOffset),
  });
  await seedAdjustments(context, demo);
  await seedCancellation(context, demo, {
    ...getRange(20, 22),
    member: lecturer,
    leaveReason: 'A few days in Hội An.',
    reason: 'The thesis defence has moved to that day.',
    isApproved: true,
  });
  await seedCancellation(context, demo, {
    ...getRange(14, 16),
    member: colleague4,
    leaveReason: 'Helping my parents move.',
    reason: 'We will finish a day early.',
    isApproved: false,
  });
  await seedActingHead(context, demo, { ...getRange(11, 12), head, member: colleague4 });
  await seedActingHead(context, demo, {
    ...getRange(-1, 3),
    head: physicsHead,
    member: physicsLecturer,
  });
}
