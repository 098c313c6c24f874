import {
  buildExplanationBody,
  buildLeaveBody,
  buildOvertimeBody,
} from '../../factories/request.ts';
import {
  ACTIVE_STAFF,
  allowRoles,
  APPROVAL,
  HEAD,
  HR,
  MARCH,
  OWNER,
  OWNER_AND_SUPERVISORS,
  SUPERVISORS,
} from './entry.ts';

export function buildRequestEntries(ids) {
  const slot = { date: '2027-03-04', startTime: '07:30', endTime: '09:30', room: 'A1-201' };
  const buildClassChangeBody = (fields) => ({
    kind: 'class_change',
    payload: { sessionId: ids.futureSession, ...fields },
  });
  const adjustment = { leaveType: 'annual', year: 2027, days: 2, reason: 'Seniority' };
  const appointment = { unitId: ids.unit, staffId: ids.colleague, ...MARCH, from: '2027-03-15' };
  return {
    listLeaveBalances: allowRoles(ACTIVE_STAFF),
    previewLeave: allowRoles(ACTIVE_STAFF, { leaveType: 'annual', ...MARCH, from: '2027-03-15' }),
    listRequests: allowRoles(ACTIVE_STAFF),
    createRequest: [
      allowRoles(ACTIVE_STAFF, {}, buildLeaveBody({ from: '2027-03-15' })),
      allowRoles(ACTIVE_STAFF, {}, buildOvertimeBody()),
      allowRoles(ACTIVE_STAFF, {}, buildExplanationBody({ issue: 'late' })),
      allowRoles(OWNER, {}, buildClassChangeBody({ type: 'move', ...slot })),
      allowRoles(
        OWNER,
        {},
        buildClassChangeBody({ type: 'substitute', substituteId: ids.colleague }),
      ),
      allowRoles(
        OWNER,
        {},
        { kind: 'leave_cancellation', payload: { leaveRequestId: ids.approvedLeave } },
      ),
    ],
    getRequest: allowRoles(OWNER_AND_SUPERVISORS, { id: ids.request }),
    decideRequest: allowRoles(HEAD, { id: ids.request }, APPROVAL),
    withdrawRequest: allowRoles(OWNER, { id: ids.request }),
    downloadRequestAttachment: allowRoles(OWNER_AND_SUPERVISORS, { id: ids.request }),
    listPendingApprovals: allowRoles(ACTIVE_STAFF),
    listPastDecisions: allowRoles(ACTIVE_STAFF),
    approveItems: {
      ...allowRoles(HEAD, {}, { items: [{ type: 'request', id: ids.request }] }),
      errorCodes: {
        owner: 'forbidden',
        colleague: 'forbidden',
        otherHead: 'forbidden',
        hr: 'forbidden',
      },
    },

    getLeaveStatement: allowRoles(OWNER_AND_SUPERVISORS, { id: ids.owner }),
    adjustLeaveBalance: allowRoles(HR, { id: ids.owner }, adjustment),
    listActingHeads: allowRoles(ACTIVE_STAFF),
    appointActingHead: allowRoles(SUPERVISORS, {}, appointment),
    endActingHead: allowRoles(SUPERVISORS, { id: ids.actingHead }),
  };
}
