import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { buildApp } from '../../src/app.ts';
import { notifications } from '../../src/database/schema/notification.ts';
import { announceRevocation } from '../../src/domains/notification/push-hub.ts';
import { refreshStaffScreens } from '../../src/domains/notification/service.ts';
import { startWorker } from '../../src/worker.ts';
import { createNotification } from '../factories/notification.ts';
import { createStaff, updateStaffRow } from '../factories/staff.ts';
import { startServerProcess } from '../support/processes.ts';
import { connectDevice } from '../support/push-client.ts';
import { setUpTestServer } from '../support/server.ts';

const SYLLABUS_PUSH = { type: 'notification', notification: { title: 'New task: Syllabus' } };
const POLL_OPTIONS = { timeout: 30_000 };
const server = setUpTestServer();
let lecturer;

beforeEach(async () => {
  lecturer = await createStaff(server.database);
});

async function startReplica() {
  const app = await buildApp(server.context);
  onTestFinished(() => app.close());
  return app.listen({ host: '127.0.0.1', port: 0 });
}

test('a connected device receives the notification', async () => {
  const device = await connectDevice(await startReplica(), lecturer);
  await createNotification(server.context, lecturer);
  await server.runJobs();
  expect(await device.receiveMessage()).toMatchObject(SYLLABUS_PUSH);
});

test('a push reaches sockets on two server processes', async () => {
  const processes = await Promise.all([startServerProcess(server), startServerProcess(server)]);
  const devices = await Promise.all(processes.map(({ url }) => connectDevice(url, lecturer)));
  await createNotification(server.context, lecturer);
  expect(await Promise.all(devices.map((device) => device.receiveMessage()))).toMatchObject([
    SYLLABUS_PUSH,
    SYLLABUS_PUSH,
  ]);
});

test('a push that was queued while no worker ran is delivered when one starts', async () => {
  await createNotification(server.context, lecturer);
  const device = await connectDevice(await startReplica(), lecturer);
  const worker = await startWorker(server.context);
  onTestFinished(() => worker.stop());
  expect(await device.receiveMessage()).toMatchObject(SYLLABUS_PUSH);
});

test('pushes are delivered while every mail worker hangs', async () => {
  let releaseMail;
  const sendMail = vi
    .spyOn(server.context.mailer, 'sendMail')
    .mockReturnValue(new Promise((resolve) => (releaseMail = resolve)));
  for (let index = 0; index < 8; index += 1) {
    await server.anonymous.post('/auth/reset', {
      email: (await createStaff(server.database)).email,
    });
  }
  const worker = await startWorker(server.context);
  onTestFinished(() => {
    releaseMail();
    return worker.stop();
  });
  await expect.poll(() => sendMail.mock.calls.length, POLL_OPTIONS).toBe(4);

  const device = await connectDevice(await startReplica(), lecturer);
  await createNotification(server.context, lecturer);
  expect(await device.receiveMessage()).toMatchObject(SYLLABUS_PUSH);
});

test('a confirmed push is not mailed', async () => {
  await connectDevice(await startReplica(), lecturer);
  await createNotification(server.context, lecturer);
  await server.runJobs();
  await expect
    .poll(() => server.database.select().from(notifications), POLL_OPTIONS)
    .toMatchObject([{ isMailPending: false }]);
  await server.runDelayedJobs();
  expect(server.sentMails).toEqual([]);
});

test('a push to a socket that only looks open is mailed', async () => {
  await connectDevice(await startReplica(), lecturer, { autoPong: false });
  await createNotification(server.context, lecturer);
  await server.runDelayedJobs();
  expect(server.sentMails).toHaveLength(1);
});

test("a device registered with another person's channel id sends them nothing", async () => {
  const device = await connectDevice(await startReplica(), lecturer);
  const colleague = await createStaff(server.database);
  const colleagueApi = await server.signIn(colleague);
  await colleagueApi.post('/devices', { pushChannelId: device.pushChannelId, platform: 'ios' });
  await createNotification(server.context, colleague);
  await refreshStaffScreens(server.database, [lecturer.id]);
  await server.runJobs();
  expect(await device.receiveMessage()).toEqual({ type: 'refresh' });
});

test('signing out removes the device registration', async () => {
  const { tokens } = await connectDevice(await startReplica(), lecturer);
  await server.anonymous.post('/auth/logout', { refreshToken: tokens.refreshToken });
  const sendPushes = vi.spyOn(server.context.pushSender, 'sendPushes');
  await createNotification(server.context, lecturer);
  await server.runJobs();
  expect(sendPushes.mock.calls.flat(2)).toEqual([]);
});

test("a deactivated person's socket is closed", async () => {
  const device = await connectDevice(await startReplica(), lecturer);
  await updateStaffRow(server.database, lecturer.id, { active: false });
  await announceRevocation(server.database);
  await expect(device.closePromise).resolves.toContain(1006);
});
