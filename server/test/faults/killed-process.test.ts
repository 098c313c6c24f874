import { expect, onTestFinished, test } from 'vitest';

import { startWorker } from '../../src/worker.ts';
import { createNotification } from '../factories/notification.ts';
import { createOvertime } from '../factories/request.ts';
import { CAMPUS, createStaff, createUnitHead } from '../factories/staff.ts';
import { createAccessToken, postJson } from '../support/http-client.ts';
import { startServerProcess } from '../support/processes.ts';
import { connectDevice } from '../support/push-client.ts';
import { setUpTestServer } from '../support/server.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { lockTable, queryRows, waitForEmptyJobQueue, waitUntil } from './synchronization.ts';

const LECTURER_COUNT = 24;
const server = setUpTestServer();

/** Returns a check-in and a decision per lecturer. `name` matches `listStoredWriteNames`. */
async function prepareWrites() {
  const head = await createUnitHead(server.database);
  const headToken = await createAccessToken(server, head);
  const emails = [];
  const writes = [];
  for (let index = 0; index < LECTURER_COUNT; index++) {
    const lecturer = await createStaff(server.database, { unitId: head.unitId });
    const request = await createOvertime(server.database, lecturer);
    emails.push(lecturer.email);
    writes.push(
      {
        name: `check-in ${lecturer.id}`,
        path: '/attendance/checkin',
        body: { ...CAMPUS, idempotencyKey: lecturer.id },
        accessToken: await createAccessToken(server, lecturer),
      },
      {
        name: `decision ${lecturer.id}`,
        path: `/requests/${request.id}/decision`,
        body: { decision: 'approved' },
        accessToken: headToken,
      },
    );
  }
  return { emails: emails.sort(), writes };
}

async function sendWrite(serverUrl: string, write) {
  const { path, body, accessToken } = write;
  const response = await postJson(serverUrl + path, body, accessToken).catch(() => undefined);
  return { ...write, isAcknowledged: response?.status < 300 };
}

async function listStoredWriteNames() {
  const rows = await queryRows(
    server,
    `select 'check-in ' || staff_id as name from attendance_records where check_in is not null
     union all select 'decision ' || staff_id from requests where status = 'approved'`,
  );
  return listNames(rows);
}

const listNames = (writes) => writes.map(({ name }) => name).sort();

test('SIGKILL during a burst loses and repeats no write and no notification', async () => {
  const smtp = await startSmtpServer();
  const { emails, writes } = await prepareWrites();
  const killedProcess = await startServerProcess(server, { SMTP_URL: smtp.url });
  const sendWrites = (url, batch) => batch.map((write) => sendWrite(url, write));

  // Push jobs read `devices`, so the process dies with jobs locked and requests in progress.
  const devicesLock = await lockTable(server, 'devices');
  const firstBatch = sendWrites(killedProcess.url, writes.slice(0, 12));
  await devicesLock.waitForBlockedStatement();
  const secondBatch = sendWrites(killedProcess.url, writes.slice(12));
  await Promise.race(secondBatch);
  killedProcess.child.kill('SIGKILL');
  const results = await Promise.all([...firstBatch, ...secondBatch]);
  await devicesLock.unlockTable();

  const acknowledgedNames = listNames(results.filter(({ isAcknowledged }) => isAcknowledged));
  expect(await listStoredWriteNames()).toEqual(expect.arrayContaining(acknowledgedNames));

  const { url } = await startServerProcess(server, { SMTP_URL: smtp.url });
  const unacknowledgedWrites = results.filter(({ isAcknowledged }) => !isAcknowledged);
  await Promise.all(sendWrites(url, unacknowledgedWrites));
  await waitForEmptyJobQueue(server);

  expect(await listStoredWriteNames()).toEqual(listNames(writes));
  expect(await queryRows(server, 'select from notifications')).toHaveLength(LECTURER_COUNT);
  expect(smtp.deliveries.flatMap(({ recipients }) => recipients).sort()).toEqual(emails);
});

test.each([
  ['SIGKILL', [null, 'SIGKILL']],
  ['SIGTERM', [0, null]],
])('after %s, another worker sends the mail that was hanging', async (signal, expectedExit) => {
  const smtp = await startSmtpServer('hanging');
  const lecturer = await createStaff(server.database);
  await createNotification(server.context, lecturer);
  await server.skipJobDelays();
  const { url, child, exitPromise } = await startServerProcess(server, { SMTP_URL: smtp.url });
  // A phone without signal never answers the closing handshake, which must not delay the exit.
  const { socket } = await connectDevice(url, await createStaff(server.database));
  socket.pause();
  await waitUntil(() => smtp.connectionCount > 0);

  child.kill(signal);
  expect(await exitPromise).toEqual(expectedExit);

  onTestFinished((await startWorker(server.context)).stop);
  await waitForEmptyJobQueue(server);
  expect(server.sentMails).toMatchObject([{ to: lecturer.email }]);
});
