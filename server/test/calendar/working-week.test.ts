import { expect, test } from 'vitest';

import { buildLeaveBody } from '../factories/request.ts';
import { fetchItems, setUpUnit, submitAndApprove } from '../request/calls.ts';
import { setUpTestServer } from '../support/server.ts';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const MONDAY_TO_SATURDAY = [...MONDAY_TO_FRIDAY, 6];
const server = setUpTestServer();
const { members, clients } = setUpUnit(server);

function setWorkingWeekdays(date: string, workingWeekdays: number[]) {
  server.setTime(`${date} 09:00`);
  return clients.hrAdmin.patch('/university', { workingWeekdays });
}

test('a change of workingWeekdays recounts only the leave from its date on', async () => {
  // Six days from Monday to Friday, and the Saturdays 6 and 13 March.
  await submitAndApprove(clients, buildLeaveBody({ from: '2027-03-05', to: '2027-03-13' }));
  await setWorkingWeekdays('2027-03-13', MONDAY_TO_SATURDAY);
  server.setTime('2027-03-15 09:00');
  const [balance] = await fetchItems(clients.lecturer, '/leave-balances');
  const rows = await fetchItems(clients.hrAdmin, '/timesheet?month=2027-03');
  const row = rows.find(({ id }) => id === members.lecturer.id);
  expect([balance.usedDays, row.leaves[0].dayCount]).toEqual([7, 7]);
});

test('each date keeps the working week that applied at its end', async () => {
  await setWorkingWeekdays('2027-03-08', MONDAY_TO_SATURDAY);
  await setWorkingWeekdays('2027-03-15', [1]);
  await setWorkingWeekdays('2027-03-15', MONDAY_TO_FRIDAY);
  const { body } = await clients.lecturer.get('/attendance?month=2027-03');
  const saturdayTypes = [6, 13, 20].map((dayOfMonth) => body.days[dayOfMonth - 1].dayType);
  expect(saturdayTypes).toEqual(['rest', 'working', 'rest']);
});

test('the working week that is set on the installation date also applies before it', async () => {
  await setWorkingWeekdays('2027-03-01', MONDAY_TO_SATURDAY);
  const leave = await submitAndApprove(clients, buildLeaveBody({ from: '2027-02-27' }));
  expect(leave.workingDayCount).toBe(1);
});
