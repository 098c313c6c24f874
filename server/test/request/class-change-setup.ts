import { beforeEach } from 'vitest';

import { createStaff } from '../factories/staff.ts';
import { createSemester, createTeachingSession } from '../factories/teaching.ts';
import type { TestServer } from '../support/server.ts';
import { parseCampusTime } from '../support/time.ts';
import { fetchItems, setUpUnit } from './calls.ts';

/** Adds a colleague, a semester and the lecturer's session on Monday 8 March, 07:30 to 09:30. */
export function setUpClassChange(server: TestServer) {
  const { members, clients } = setUpUnit(server);
  const state = { semesterId: '', sessionId: '' };

  const createSession = (campusTime: string, values = {}) =>
    createTeachingSession(server.database, {
      staffId: members.lecturer.id,
      semesterId: state.semesterId,
      startsAt: parseCampusTime(campusTime),
      ...values,
    });

  beforeEach(async () => {
    members.colleague = await createStaff(server.database, {
      unitId: members.head.unitId,
      fullName: 'Vũ Minh',
    });
    clients.colleague = await server.signIn(members.colleague);
    state.semesterId = (await createSemester(server.database)).id;
    state.sessionId = (await createSession('2027-03-08 07:30', { sectionCode: 'K70-MATH' })).id;
  });

  return {
    members,
    clients,
    state,
    createSession,
    buildMoveBody: (fields = {}) => ({
      kind: 'class_change',
      payload: {
        type: 'move',
        sessionId: state.sessionId,
        date: '2027-03-10',
        startTime: '13:00',
        endTime: '15:00',
        room: 'B2',
        ...fields,
      },
    }),
    buildSubstituteBody: (substituteId = members.colleague.id) => ({
      kind: 'class_change',
      payload: { type: 'substitute', sessionId: state.sessionId, substituteId },
    }),
    fetchWeek: (role = 'lecturer') => fetchItems(clients[role], '/schedule?week=2027-03-08'),
    fetchNotifications: (role: string) => fetchItems(clients[role], '/notifications'),
  };
}
