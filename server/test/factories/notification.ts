import { randomUUID } from 'node:crypto';

import type { AppContext } from '../../src/core/context.ts';
import { taskAssignedKind } from '../../src/domains/notification/kinds/task.ts';
import { notifyStaff } from '../../src/domains/notification/service.ts';
import { getIsoInstant } from '../support/time.ts';

/** Notifies `recipient` of a new task, a kind that falls back to e-mail. */
export function createNotification(
  { database, clock }: AppContext,
  recipient: { id: string },
  { taskTitle = 'Syllabus', senderId = randomUUID() } = {},
) {
  const parameters = {
    taskTitle,
    senderName: 'Nguyễn Văn Đức',
    deadline: getIsoInstant('2027-03-08 00:30'),
    isUnitTask: false,
  };
  return notifyStaff(database, taskAssignedKind, [
    {
      senderId,
      recipientIds: [recipient.id],
      refId: randomUUID(),
      parameters,
      createdAt: clock.now(),
    },
  ]);
}
