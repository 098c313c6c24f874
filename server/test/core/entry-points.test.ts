import { describe, expect, onTestFinished, test } from 'vitest';

import { dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { createTestDatabase, deleteAllRows } from '../support/databases.ts';
import { runEntryPoint, startServerProcess } from '../support/processes.ts';
import { setUpTestServer } from '../support/server.ts';

const server = setUpTestServer();

describe('main', () => {
  test('serves /health', async () => {
    const { url } = await startServerProcess(server);
    const response = await fetch(`${url}/health`);
    expect(await response.json()).toEqual({ status: 'ok' });
  });

  test('exits with status 0 on SIGTERM', async () => {
    const { child, exitPromise } = await startServerProcess(server);
    child.kill('SIGTERM');
    expect(await exitPromise).toEqual([0, null]);
  });

  test('refuses a short JWT_SECRET', async () => {
    const result = await runEntryPoint(server, ['src/main.ts'], { JWT_SECRET: 'short' });
    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('JWT_SECRET') });
  });

  test('refuses a database that is not migrated', async () => {
    const databaseName = await createTestDatabase();
    onTestFinished(() => dropDatabase(databaseName));
    const result = await runEntryPoint(server, ['src/main.ts'], {
      DATABASE_URL: getDatabaseUrl(databaseName),
    });
    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('db:migrate') });
  });

  test('says in one sentence what to do when PostgreSQL refuses the user', async () => {
    const databaseUrl = new URL(server.context.config.DATABASE_URL);
    databaseUrl.username = 'absent_user';
    const { stderr } = await runEntryPoint(server, ['src/main.ts'], {
      DATABASE_URL: databaseUrl.href,
    });
    expect(stderr).toMatch(
      /^PostgreSQL at \S+ refused user "absent_user" .* set DATABASE_URL .*\n$/,
    );
  });
});

describe('create-admin', () => {
  const runCreateAdmin = (timeZone) =>
    runEntryPoint(server, [
      'src/commands/create-admin.ts',
      '--email=Ha@Example.edu',
      '--name=Phạm Thu Hà',
      '--university=Hồng Hà',
      `--time-zone=${timeZone}`,
    ]);

  test('the printed link lets the first administrator sign in to an empty database', async () => {
    await deleteAllRows(server.database);
    const { stdout } = await runCreateAdmin('Asia/Ho_Chi_Minh');
    // The command reads the system clock, so the link is valid at any earlier time.
    server.setTime('2020-01-01 00:00');
    const token = stdout.trim().split('?token=')[1];
    await server.anonymous.post('/auth/reset/confirm', { token, password: 'first password' });
    const login = await server.anonymous.post('/auth/login', {
      email: 'ha@example.edu',
      password: 'first password',
    });
    const { body } = await server.anonymous.sendRequest({
      url: '/me',
      headers: { authorization: `Bearer ${login.body.accessToken}` },
    });
    expect(body).toMatchObject({
      role: 'hr_admin',
      fullName: 'Phạm Thu Hà',
      universityName: 'Hồng Hà',
    });
  });

  test('refuses an unknown time zone', async () => {
    expect(await runCreateAdmin('Hanoi')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('IANA time zone'),
    });
  });
});
