import { beforeEach } from 'vitest';

import { createHrAdmin, createStaff } from '../factories/staff.ts';
import { createSemester, createTeachingSession } from '../factories/teaching.ts';
import type { ApiClient } from '../support/api-client.ts';
import type { TestServer } from '../support/server.ts';
import { parseCampusTime } from '../support/time.ts';

/** Gives each test a lecturer, an HR administrator and a semester from 15 February to 27 June. */
export function setUpTeaching(server: TestServer) {
  const teaching = {
    lecturer: undefined as Awaited<ReturnType<typeof createStaff>>,
    semesterId: '',
    lecturerApi: undefined as ApiClient,
    hrApi: undefined as ApiClient,

    /** Creates a two-hour session of the lecturer. */
    createSession: (campusTime: string, values = {}) =>
      createTeachingSession(server.database, {
        staffId: teaching.lecturer.id,
        semesterId: teaching.semesterId,
        startsAt: parseCampusTime(campusTime),
        ...values,
      }),

    /** The body that creates a session on Monday 8 March, 07:30 to 09:30. */
    buildBody: (fields = {}) => ({
      staffId: teaching.lecturer.id,
      semesterId: teaching.semesterId,
      course: 'Linear Algebra',
      room: 'B2-105',
      startsAt: '2027-03-08T07:30:00',
      endsAt: '2027-03-08T09:30:00',
      ...fields,
    }),
  };

  beforeEach(async () => {
    teaching.lecturer = await createStaff(server.database, { fullName: 'Trần Thị Ánh' });
    teaching.semesterId = (await createSemester(server.database, { name: 'Spring' })).id;
    teaching.lecturerApi = await server.signIn(teaching.lecturer);
    teaching.hrApi = await server.signIn(await createHrAdmin(server.database));
  });
  return teaching;
}
