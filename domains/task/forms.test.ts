import { createFormatters } from '@/core/i18n/useFormatters';
import { buildAccount, getCampusInstant } from '@/testing/fixtures/account';
import { buildTask } from '@/testing/fixtures/task';

import { buildDefaultValues, buildEditValues, buildNewTask, buildTaskPatch } from './forms';

const head = buildAccount({ id: 'head-1', headedUnitIds: ['unit-1'] });
const task = buildTask({ deadline: getCampusInstant('2027-03-05 06:30') });
const initialValues = buildEditValues(task, head, createFormatters('en-GB', head.timeZone));

test("the edit form shows the deadline in the university's time zone", () => {
  expect(initialValues.deadline).toEqual({ date: '2027-03-05', time: '06:30' });
});

test.each([
  [{ priority: 'high' }, { priority: 'high' }],
  [{ assigneeKind: 'self' }, { assigneeStaffId: 'head-1' }],
  [{ assigneeKind: 'unit', assigneeUnitId: 'unit-2' }, { assigneeUnitId: 'unit-2' }],
])('editing %j sends only %j', (editedValues, expectedPatch) => {
  const values = { ...initialValues, ...editedValues };
  expect(buildTaskPatch(initialValues, values, head)).toEqual(expectedPatch);
});

test('copyPerMember is dropped once another unit is chosen', () => {
  const values = {
    ...buildDefaultValues(head, '2027-03-01'),
    assigneeKind: 'unit',
    assigneeUnitId: 'unit-2',
    copyPerMember: true,
  };
  expect(buildNewTask(values, head).copyPerMember).toBe(false);
});
