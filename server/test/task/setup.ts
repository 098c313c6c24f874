import { beforeEach } from 'vitest';

import { createHrAdmin, createStaff, createUnitHead } from '../factories/staff.ts';
import { createTask } from '../factories/task.ts';
import { setUpTestServer } from '../support/server.ts';
import { getIsoInstant } from '../support/time.ts';

/**
 * Before each test, creates a unit with `head`, `lecturer` and `colleague`, and `otherHead` and
 * `hr` in units of their own. Each has a signed-in `api`.
 */
export function setUpTaskTest() {
  const server = setUpTestServer();
  const people = {};

  beforeEach(async () => {
    const { database } = server;
    const head = await createUnitHead(database, { fullName: 'Nguyễn Văn Đức' });
    const members = {
      head,
      lecturer: await createStaff(database, { unitId: head.unitId, fullName: 'Trần Thị Ánh' }),
      colleague: await createStaff(database, { unitId: head.unitId, fullName: 'Lê Hoàng Yến' }),
      otherHead: await createUnitHead(database),
      hr: await createHrAdmin(database),
    };
    for (const [name, member] of Object.entries(members)) {
      people[name] = { ...member, api: await server.signIn(member) };
    }
  });

  /** Inserts a task from the head, for the lecturer unless `values` names an assignee. */
  async function insertTask(values = {}) {
    const task = await createTask(server.database, {
      creatorId: people.head.id,
      assigneeStaffId: values.assigneeUnitId ? null : people.lecturer.id,
      ...values,
    });
    return { ...task, path: `/tasks/${task.id}` };
  }

  return { server, people, insertTask };
}

export function postTask({ api }, fields) {
  const deadline = getIsoInstant('2027-03-05 17:00');
  return api.post('/tasks', { title: 'Submit the syllabus', deadline, ...fields });
}

export async function listTitles({ api }, queryString = '') {
  return (await api.get(`/tasks?${queryString}`)).body.items.map(({ title }) => title);
}

export async function listNotifications({ api }) {
  return (await api.get('/notifications')).body.items;
}
