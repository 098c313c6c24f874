import { expect, test } from 'vitest';

import { buildPdfBytes } from '../factories/file.ts';
import {
  buildLeaveBody,
  buildOvertimeBody,
  createLeave,
  createOvertime,
} from '../factories/request.ts';
import { createStaff } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { fetchIds, fetchItems, fetchPagedIds, setUpUnit, submitRequest } from './calls.ts';

const server = setUpTestServer();
const { members, clients } = setUpUnit(server);

const createColleague = () => createStaff(server.database, { unitId: members.head.unitId });

async function sendSickLeave(uploader = clients.lecturer) {
  const { body: file } = await uploader.uploadFile(buildPdfBytes(), 'Giấy khám bệnh.pdf');
  return clients.lecturer.post('/requests', {
    ...buildLeaveBody({ leaveType: 'sick' }),
    attachmentFileId: file.id,
  });
}

test.each(['lecturer', 'head', 'hrAdmin'])("the %s can download a doctor's note", async (role) => {
  const { id } = (await sendSickLeave()).body;
  expect((await clients[role].get(`/requests/${id}/attachment`)).bytes).toEqual(buildPdfBytes());
});

test.each(['', '/attachment'])('a colleague gets 403 for /requests/:id%s', async (suffix) => {
  const { id } = (await sendSickLeave()).body;
  const api = await server.signIn(await createColleague());
  expect((await api.get(`/requests/${id}${suffix}`)).status).toBe(403);
});

test("another person's upload cannot be attached", async () => {
  expect((await sendSickLeave(clients.head)).body.code).toBe('file_unavailable');
});

test("a head's own list omits their unit's requests", async () => {
  await createOvertime(server.database, members.lecturer);
  expect(await fetchIds(clients.head, '/requests')).toEqual([]);
});

test('the list filters by kind and status', async () => {
  await createOvertime(server.database, members.lecturer);
  await createLeave(server.database, members.lecturer, { status: 'approved' });
  const { id } = await createLeave(server.database, members.lecturer, { from: '2027-03-09' });
  expect(await fetchIds(clients.lecturer, '/requests?kind=leave&status=pending')).toEqual([id]);
});

test('the list pages newest first', async () => {
  const older = await submitRequest(clients.lecturer, buildLeaveBody());
  server.setTime('2027-03-01 08:00');
  const newer = await submitRequest(clients.lecturer, buildOvertimeBody());
  expect(await fetchPagedIds(clients.lecturer, '/requests')).toEqual([newer.id, older.id]);
});

test('the approver sees who else in the unit is away', async () => {
  const colleague = await createColleague();
  await createLeave(server.database, colleague, { to: '2027-03-09', status: 'approved' });
  await createLeave(server.database, colleague, { from: '2027-03-10', status: 'approved' });
  await createLeave(server.database, members.hrAdmin, { status: 'approved' });
  await createLeave(server.database, members.lecturer);
  const [{ request }] = await fetchItems(clients.head, '/approvals');
  expect(request.colleagueAbsences).toMatchObject([
    { person: { id: colleague.id }, from: '2027-03-08', to: '2027-03-09', isApproved: true },
  ]);
});

test("the requester does not see their colleagues' leave", async () => {
  await createLeave(server.database, await createColleague());
  expect((await submitRequest(clients.lecturer, buildLeaveBody())).colleagueAbsences).toBeNull();
});

test('an acting head cannot read a closed request that they did not decide', async () => {
  const { unitId } = members.head;
  const actingHead = await createStaff(server.database, { unitId });
  const { id } = await createLeave(server.database, members.lecturer, { status: 'approved' });
  const appointment = { unitId, staffId: actingHead.id, from: '2027-03-01', to: '2027-03-03' };
  expect((await clients.head.post('/acting-heads', appointment)).status).toBe(201);
  expect((await (await server.signIn(actingHead)).get(`/requests/${id}`)).status).toBe(403);
});
