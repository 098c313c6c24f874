import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createLogger } from '../../src/core/logger.ts';
import { createDatabase } from '../../src/database/client.ts';
import { isDatabaseUnavailable } from '../../src/database/connection.ts';
import { createHoliday } from '../factories/calendar.ts';
import { createNotification } from '../factories/notification.ts';
import { CAMPUS, createStaff } from '../factories/staff.ts';
import { postJson } from '../support/http-client.ts';
import { startServerProcess } from '../support/processes.ts';
import { connectDevice } from '../support/push-client.ts';
import { setUpTestServer } from '../support/server.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { startDatabaseProxy } from '../support/tcp-proxy.ts';
import { lockTable, queryRows, waitForEmptyJobQueue } from './synchronization.ts';

const UNAVAILABLE = { status: 503, body: { code: 'service_unavailable' } };
const server = setUpTestServer();

async function startProcessBehindProxy() {
  const proxy = await startDatabaseProxy(server.context.config.DATABASE_URL);
  const smtp = await startSmtpServer();
  const { url } = await startServerProcess(server, { DATABASE_URL: proxy.url, SMTP_URL: smtp.url });
  await waitForEmptyJobQueue(server);
  const lecturer = await createStaff(server.database);
  return { proxy, smtp, url, lecturer, device: await connectDevice(url, lecturer) };
}

test('calls get 503 during an outage and succeed after it, without a restart', async () => {
  const { proxy, url, device } = await startProcessBehindProxy();
  const body = { ...CAMPUS, idempotencyKey: 'key-1' };
  const sendCheckIn = () => postJson(`${url}/attendance/checkin`, body, device.tokens.accessToken);

  const recordsLock = await lockTable(server, 'attendance_records');
  const interruptedCheckIn = sendCheckIn();
  await recordsLock.waitForBlockedStatement();
  proxy.startOutage();
  await recordsLock.unlockTable();
  expect(await interruptedCheckIn).toMatchObject(UNAVAILABLE);
  expect(await sendCheckIn()).toMatchObject(UNAVAILABLE);
  expect(await postJson(`${url}/auth/refresh`, device.tokens)).toMatchObject(UNAVAILABLE);
  expect(await fetch(`${url}/health`)).toHaveProperty('status', 503);

  proxy.endOutage();
  expect(await sendCheckIn()).toMatchObject({ body: { checkIn: expect.any(String) } });
});

test('jobs and push resume after an outage that interrupts a job', async () => {
  const { proxy, smtp, url, lecturer, device } = await startProcessBehindProxy();
  const devicesLock = await lockTable(server, 'devices');
  await createNotification(server.context, lecturer, { taskTitle: 'Before the outage' });
  await devicesLock.waitForBlockedStatement();
  proxy.startOutage();
  await devicesLock.unlockTable();
  await device.closePromise;

  proxy.endOutage();
  await waitForEmptyJobQueue(server);
  expect(smtp.deliveries).toMatchObject([{ recipients: [lecturer.email] }]);

  const { receiveMessage } = await connectDevice(url, lecturer);
  await createNotification(server.context, lecturer, { taskTitle: 'After the outage' });
  expect(JSON.stringify(await receiveMessage())).toContain('After the outage');
});

describe('a transaction', () => {
  async function connectThroughProxy(responseTimeoutMs?: number) {
    const proxy = await startDatabaseProxy(server.context.config.DATABASE_URL);
    const database = createDatabase(proxy.url, createLogger('silent'), responseTimeoutMs);
    onTestFinished(() => void database.$client.end());
    (await database.$client.connect()).release();
    return { proxy, database };
  }

  async function expectCleanFailure(database, interruptTransaction = (_transaction) => {}) {
    const transactionPromise = database.transaction(async (transaction) => {
      await createHoliday(transaction, { date: '2027-04-30' });
      await interruptTransaction(transaction);
    });
    await expect(transactionPromise).rejects.toSatisfy(isDatabaseUnavailable);
    expect(database.$client.totalCount).toBe(0);
    expect(await queryRows(server, 'select from holidays')).toEqual([]);
  }

  test('that cannot begin frees its connection', async () => {
    const { proxy, database } = await connectThroughProxy();
    proxy.dropConnections();
    await expectCleanFailure(database);
  });

  test('that cannot connect reports the database as unavailable', async () => {
    const { proxy, database } = await connectThroughProxy();
    (await database.$client.connect()).release(true);
    proxy.startOutage();
    await expectCleanFailure(database);
  });

  test('whose backend is terminated frees its connection and stores nothing', async () => {
    const { database } = await connectThroughProxy();
    await expectCleanFailure(database, (transaction) =>
      transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
    );
  });

  test('that gets no response times out, and its connection is not reused', async () => {
    const { proxy, database } = await connectThroughProxy(200);
    await expectCleanFailure(database, proxy.stallConnections);
  });
});
