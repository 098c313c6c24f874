import { describe, expect, test } from 'vitest';

import { parseCampusTime } from '../support/time.ts';
import { listTitles, setUpTaskTest } from './setup.ts';

const FEBRUARY = 'from=2027-02-01&to=2027-02-28';
const { people, insertTask } = setUpTaskTest();

function insertOpenTask(deadline: string, values = {}) {
  return insertTask({ deadline: parseCampusTime(deadline), ...values });
}

function insertDoneTask(deadline: string, completedAt: string) {
  return insertOpenTask(deadline, { completedAt: parseCampusTime(completedAt) });
}

async function getStatistics(queryString: string, person = people.lecturer) {
  return (await person.api.get(`/tasks/stats?${queryString}`)).body;
}

describe('statistics', () => {
  test('a task done exactly at its deadline is on time', async () => {
    await insertDoneTask('2027-02-10 17:00', '2027-02-09 10:00');
    await insertDoneTask('2027-02-10 17:00', '2027-02-10 17:00');
    await insertDoneTask('2027-02-10 17:00', '2027-02-10 17:00:01');
    expect((await getStatistics(FEBRUARY)).onTimeRate).toBeCloseTo(2 / 3);
  });

  test('onTimeRate is null when nothing is done', async () => {
    await insertOpenTask('2027-02-10 17:00');
    expect((await getStatistics(FEBRUARY)).onTimeRate).toBeNull();
  });

  test('the rate covers tasks completed in the period, and counts also those due in it', async () => {
    await insertDoneTask('2027-03-10 17:00', '2027-02-28 23:59');
    await insertDoneTask('2027-02-01 00:00', '2027-03-01 00:00');
    await insertDoneTask('2027-01-31 23:59', '2027-01-31 23:59');
    expect(await getStatistics(FEBRUARY)).toMatchObject({
      statusCounts: { done: 2 },
      completedCount: 1,
      onTimeRate: 1,
    });
  });

  test('overdueCount equals the length of its list, without cancelled tasks', async () => {
    await insertOpenTask('2027-02-10 17:00');
    await insertOpenTask('2027-02-10 17:00', { status: 'cancelled' });
    await insertOpenTask('2027-01-10 17:00');
    expect((await getStatistics(FEBRUARY)).overdueCount).toBe(1);
    expect(await listTitles(people.lecturer, `${FEBRUARY}&due=overdue`)).toHaveLength(1);
  });

  test('the default period is the last 30 days', async () => {
    expect(await getStatistics('')).toMatchObject({ from: '2027-01-31', to: '2027-03-01' });
  });

  test('a unit has counts for each member, in name order', async () => {
    await insertOpenTask('2027-02-10 17:00');
    await insertOpenTask('2027-02-10 17:00', { assigneeUnitId: people.head.unitId });
    expect(await getStatistics(`${FEBRUARY}&scope=unit`)).toMatchObject({
      totalCount: 2,
      members: [
        { person: { fullName: 'Lê Hoàng Yến' }, totalCount: 0 },
        { person: { fullName: 'Nguyễn Văn Đức' }, totalCount: 0 },
        { person: { fullName: 'Trần Thị Ánh' }, totalCount: 1, overdueCount: 1 },
      ],
    });
  });

  test("another unit's head counts none of the unit's tasks", async () => {
    await insertOpenTask('2027-02-10 17:00');
    expect((await getStatistics(`${FEBRUARY}&scope=unit`, people.otherHead)).totalCount).toBe(0);
  });

  test('a period that ends before it starts is refused', async () => {
    expect((await getStatistics('from=2027-03-01&to=2027-02-01')).code).toBe('invalid_input');
  });
});

describe('workload', () => {
  test('open tasks are counted on their local date for 14 days', async () => {
    await insertOpenTask('2027-02-27 17:00', { status: 'in_progress' });
    await insertOpenTask('2027-03-02 00:00', { priority: 'high' });
    await insertOpenTask('2027-03-14 23:59');
    await insertOpenTask('2027-03-15 00:00');
    await insertDoneTask('2027-03-02 17:00', '2027-02-27 10:00');
    const { days, ...counts } = (await people.lecturer.api.get('/tasks/workload')).body;
    expect(counts).toEqual({ todoCount: 3, inProgressCount: 1, overdueCount: 1 });
    expect(days.filter(({ taskCount }) => taskCount > 0)).toEqual([
      { date: '2027-03-02', taskCount: 1, highPriorityCount: 1 },
      { date: '2027-03-14', taskCount: 1, highPriorityCount: 0 },
    ]);
  });

  test("another unit's head counts none of the unit's tasks", async () => {
    await insertTask();
    expect((await people.otherHead.api.get('/tasks/workload?scope=unit')).body.todoCount).toBe(0);
  });
});

test("Home's summary lists the tasks due within 7 days, overdue first", async () => {
  await insertOpenTask('2027-03-09 00:00');
  await insertOpenTask('2027-03-08 17:00');
  await insertOpenTask('2027-03-01 17:00');
  await insertOpenTask('2027-02-20 17:00');
  expect((await people.lecturer.api.get('/home')).body.tasks).toMatchObject({
    openCount: 4,
    overdueCount: 1,
    badgeCount: 2,
    dueTasks: [{ urgency: 'overdue' }, { urgency: 'today' }, { urgency: 'next_7_days' }],
  });
});
