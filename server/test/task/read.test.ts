import { describe, expect, test } from 'vitest';

import { updateUnitRow } from '../factories/staff.ts';
import { parseCampusTime } from '../support/time.ts';
import { listTitles, postTask, setUpTaskTest } from './setup.ts';

const { server, people, insertTask } = setUpTaskTest();

function insertDueTask(title: string, campusTime: string, values = {}) {
  return insertTask({ title, deadline: parseCampusTime(campusTime), ...values });
}

describe('scopes', () => {
  async function insertOneTaskPerAssignee() {
    const { head, colleague, otherHead } = people;
    await insertDueTask('Own', '2027-03-02 17:00');
    await insertDueTask('Colleague', '2027-03-03 17:00', { assigneeStaffId: colleague.id });
    await insertDueTask('Unit', '2027-03-04 17:00', { assigneeUnitId: head.unitId });
    await postTask(head, { title: 'Sent', assigneeUnitId: otherHead.unitId });
    await postTask(otherHead, { title: 'Unrelated', assigneeStaffId: otherHead.id });
  }

  test('Mine holds only personally assigned tasks', async () => {
    await insertOneTaskPerAssignee();
    expect(await listTitles(people.lecturer, 'scope=mine')).toEqual(['Own']);
  });

  test("Unit holds the unit's, its members' and its head's sent tasks", async () => {
    await insertOneTaskPerAssignee();
    const titles = await listTitles(people.lecturer, 'scope=unit');
    expect(titles).toEqual(['Own', 'Colleague', 'Unit', 'Sent']);
  });

  test.each([
    ['colleague', ['Colleague']],
    ['otherHead', []],
  ])('the assignee filter for %s lists %j', async (name, expectedTitles) => {
    await insertOneTaskPerAssignee();
    const titles = await listTitles(people.head, `scope=unit&assigneeId=${people[name].id}`);
    expect(titles).toEqual(expectedTitles);
  });

  test("a sent task stays in the sender's Unit after its reassignment to a person", async () => {
    const { head, otherHead } = people;
    const { body } = await postTask(head, { title: 'Sent', assigneeUnitId: otherHead.unitId });
    await otherHead.api.patch(`/tasks/${body.id}`, { assigneeStaffId: otherHead.id });
    expect(await listTitles(head, `scope=unit&assigneeId=${otherHead.id}`)).toEqual(['Sent']);
  });

  test('Unit covers a second unit that the actor heads', async () => {
    await updateUnitRow(server.database, people.head.unitId, { headStaffId: people.otherHead.id });
    await insertTask({ title: 'Second unit' });
    expect(await listTitles(people.otherHead, 'scope=unit')).toEqual(['Second unit']);
  });
});

describe('order, paging and filters', () => {
  async function insertOneTaskPerUrgency() {
    const completedAt = parseCampusTime('2027-02-20 10:00');
    await insertDueTask('Done', '2027-02-10 17:00', { completedAt });
    await insertDueTask('Cancelled', '2027-02-15 17:00', { status: 'cancelled' });
    await insertDueTask('Later', '2027-03-09 00:00');
    await insertDueTask('Day 7', '2027-03-08 23:59', { status: 'in_progress' });
    await insertDueTask('Today', '2027-03-01 23:59');
    await insertDueTask('Overdue', '2027-02-28 23:59');
  }

  async function listAllPages(queryString: string) {
    const tasks = [];
    let cursorParameter = '';
    do {
      const { body } = await people.lecturer.api.get(`/tasks?${queryString}${cursorParameter}`);
      tasks.push(...body.items);
      cursorParameter = body.nextCursor && `&cursor=${body.nextCursor}`;
    } while (cursorParameter);
    return tasks;
  }

  test.each([1, 3, 4])('pages of %i list open tasks by urgency, then closed', async (limit) => {
    await insertOneTaskPerUrgency();
    const tasks = await listAllPages(`limit=${limit}`);
    expect(tasks.map(({ title, urgency }) => [title, urgency])).toEqual([
      ['Overdue', 'overdue'],
      ['Today', 'today'],
      ['Day 7', 'next_7_days'],
      ['Later', 'later'],
      ['Cancelled', 'closed'],
      ['Done', 'closed'],
    ]);
  });

  test('paging a unit with equal deadlines returns each task once', async () => {
    const expectedIds = [];
    for (const name of ['lecturer', 'lecturer', 'lecturer', 'colleague', 'head']) {
      expectedIds.push((await insertTask({ assigneeStaffId: people[name].id })).id);
    }
    const tasks = await listAllPages('scope=unit&limit=2');
    expect(tasks.map(({ id }) => id)).toEqual(expectedIds.sort());
  });

  test.each([
    ['status=in_progress', ['Day 7']],
    ['status=done', ['Done']],
    ['due=overdue', ['Overdue']],
    ['due=today', ['Today']],
    ['due=next_7_days', ['Today', 'Day 7']],
    ['due=later', ['Later']],
    ['from=2027-02-20&to=2027-02-28', ['Overdue', 'Done']],
  ])('%s lists %j', async (queryString, expectedTitles) => {
    await insertOneTaskPerUrgency();
    expect(await listTitles(people.lecturer, queryString)).toEqual(expectedTitles);
  });

  test('search ignores accents and case', async () => {
    await insertTask({ title: 'Nộp Đề cương' });
    await insertTask({ title: 'Chấm bài' });
    expect(await listTitles(people.lecturer, 'search=de%20CUONG')).toEqual(['Nộp Đề cương']);
  });

  test.each(['scope=all', 'cursor=abc', 'limit=101', 'from=2027-02-30'])(
    '%s gets 400',
    async (queryString) => {
      expect((await people.lecturer.api.get(`/tasks?${queryString}`)).status).toBe(400);
    },
  );
});

describe('detail', () => {
  const ASSIGNEE_ACTIONS = ['comment', 'attach', 'change_progress', 'change_status'];

  test.each([
    ['head', [...ASSIGNEE_ACTIONS, 'edit', 'delete', 'cancel']],
    ['lecturer', ASSIGNEE_ACTIONS],
    ['colleague', []],
  ])('%s is allowed %j', async (name, expectedActions) => {
    const { path } = await insertTask();
    expect((await people[name].api.get(path)).body.allowedActions).toEqual(expectedActions);
  });

  test.each(['otherHead', 'hr'])('%s gets 403', async (name) => {
    const { path } = await insertTask();
    expect((await people[name].api.get(path)).status).toBe(403);
  });
});
