import { expect, test } from 'vitest';

import { setUpUnit } from '../request/calls.ts';
import { setUpTestServer } from '../support/server.ts';
import { addAndRemoveHoliday, fetchRecords, finalizeDaysAt } from './calls.ts';

const server = setUpTestServer();
const { members, clients } = setUpUnit(server);

test('a holiday change requires no day between a deactivation and the reactivation', async () => {
  const staffUrl = `/staff/${members.lecturer.id}`;
  await clients.hrAdmin.patch(staffUrl, { active: false });
  await finalizeDaysAt(server, '2027-03-04 08:00');
  await clients.hrAdmin.patch(staffUrl, { active: true });
  await finalizeDaysAt(server, '2027-03-05 08:00');

  for (const date of ['2027-03-02', '2027-03-03'])
    await addAndRemoveHoliday(server, clients.hrAdmin, date);

  const records = await fetchRecords(await server.signIn(members.lecturer));
  expect(records.map(({ date }) => date)).toEqual(['2027-03-01', '2027-03-04']);
});
