import { expect, test } from 'vitest';

import { attemptCounters } from '../../src/database/schema/auth.ts';
import { createNotification } from '../factories/notification.ts';
import { createOvertime } from '../factories/request.ts';
import { createStaff, createUnitHead, PASSWORD } from '../factories/staff.ts';
import { createAccessToken, postJson } from '../support/http-client.ts';
import { startServerProcess } from '../support/processes.ts';
import { connectDevice } from '../support/push-client.ts';
import { setUpTestServer } from '../support/server.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { lockTable, queryRows, waitForEmptyJobQueue, waitUntil } from './synchronization.ts';

const server = setUpTestServer();

async function startTwoProcesses() {
  const smtp = await startSmtpServer();
  const startProcess = async () => (await startServerProcess(server, { SMTP_URL: smtp.url })).url;
  return { smtp, urls: await Promise.all([startProcess(), startProcess()]) };
}

test('two processes share the login limits of an account and of an IP address', async () => {
  const { urls } = await startTwoProcesses();
  const logIn = async (url, { email }, password) =>
    (await postJson(`${url}/auth/login`, { email, password })).status;

  const lecturer = await createStaff(server.database);
  const statuses = await Promise.all(
    Array.from({ length: 14 }, (_item, index) => logIn(urls[index % 2], lecturer, 'incorrect')),
  );
  expect(statuses.filter((status) => status === 429)).toHaveLength(4);

  const colleague = await createStaff(server.database);
  await server.database.update(attemptCounters).set({ attemptCount: 2999 });
  expect(await logIn(urls[0], colleague, PASSWORD)).toBe(200);
  expect(await logIn(urls[1], colleague, PASSWORD)).toBe(429);
});

test("two processes run each job once, and neither unlocks the other's slow job", async () => {
  const { smtp, urls } = await startTwoProcesses();
  const lecturers = await Promise.all(
    Array.from({ length: 12 }, () => createStaff(server.database)),
  );
  const emails = lecturers.map(({ email }) => email).sort();

  const tokensLock = await lockTable(server, 'password_tokens');
  await Promise.all(
    emails.map((email, index) => postJson(`${urls[index % 2]}/auth/reset`, { email })),
  );
  // An orphaned job is unlocked before it reaches this age.
  await waitUntil(async () => {
    const pools = await queryRows(
      server,
      `select distinct locked_by from graphile_worker.jobs
       where task_identifier = 'sendPasswordMail' and locked_at < now() - interval '3.5 seconds'`,
    );
    return pools.length === 2;
  });
  await tokensLock.unlockTable();

  await waitForEmptyJobQueue(server);
  expect(smtp.deliveries.flatMap(({ recipients }) => recipients).sort()).toEqual(emails);
});

test('a decision on either process is pushed once to the sockets on both', async () => {
  const { urls } = await startTwoProcesses();
  const head = await createUnitHead(server.database);
  const headToken = await createAccessToken(server, head);
  const lecturer = await createStaff(server.database, { unitId: head.unitId });
  const devices = await Promise.all(urls.map((url) => connectDevice(url, lecturer)));

  async function receiveNotification(device) {
    return (await device.receiveMessage()).notification ?? receiveNotification(device);
  }
  async function expectNextNotification(expected) {
    expect(await Promise.all(devices.map(receiveNotification))).toMatchObject([expected, expected]);
  }

  for (const [index, url] of urls.entries()) {
    const { id } = await createOvertime(server.database, lecturer, { date: `2027-03-1${index}` });
    await postJson(`${url}/requests/${id}/decision`, { decision: 'approved' }, headToken);
    await expectNextNotification({ refId: id });
  }
  // A duplicate of the last push would arrive before this one.
  await createNotification(server.context, lecturer);
  await expectNextNotification({ refType: 'task' });
});
