import { beforeEach, expect, test, vi } from 'vitest';

import { createNotification } from '../factories/notification.ts';
import { createStaff } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';

const server = setUpTestServer();
let lecturer;
let api;

beforeEach(async () => {
  lecturer = await createStaff(server.database);
  api = await server.signIn(lecturer);
  await createNotification(server.context, lecturer);
});

test('a notification that no device received is mailed', async () => {
  await server.runDelayedJobs();
  expect(server.sentMails).toMatchObject([{ to: lecturer.email, subject: 'New task: Syllabus' }]);
});

test('the mail is due within a minute', async () => {
  const { rows } = await server.database.$client.query(
    "select task_identifier from graphile_worker.jobs where run_at - created_at >= interval '1 minute'",
  );
  expect(rows).toEqual([]);
});

test("a recipient's waiting notifications are merged into one mail", async () => {
  await createNotification(server.context, lecturer, { taskTitle: 'Exam paper' });
  await server.runDelayedJobs();
  expect(server.sentMails).toMatchObject([{ subject: '2 updates in Rostra' }]);
});

test("the mail is in the language of the recipient's device", async () => {
  await api.sendRequest({
    method: 'POST',
    url: '/devices',
    headers: { 'accept-language': 'vi' },
    payload: { pushChannelId: 'channel-1', platform: 'android' },
  });
  await server.runDelayedJobs();
  expect(server.sentMails).toMatchObject([{ subject: 'Công việc mới: Syllabus' }]);
});

test('a notification that has been read is not mailed', async () => {
  await api.post('/notifications/read-all');
  await server.runDelayedJobs();
  expect(server.sentMails).toEqual([]);
});

test('a recipient who turned e-mail off gets none', async () => {
  await api.put('/notifications/preferences', { isEmailEnabled: false });
  await server.runDelayedJobs();
  expect(server.sentMails).toEqual([]);
});

test('a mail that SMTP refused is retried', async () => {
  vi.spyOn(server.context.logger, 'error').mockReturnValue();
  vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP is down'));
  // The worker records a failure asynchronously, so the next run may not find the retry yet.
  await vi.waitFor(
    async () => {
      await server.runDelayedJobs();
      expect(server.sentMails).toHaveLength(1);
    },
    { timeout: 10_000 },
  );
});
