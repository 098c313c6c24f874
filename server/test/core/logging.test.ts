import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { buildApp } from '../../src/app.ts';
import { createLogger } from '../../src/core/logger.ts';
import { setUpTestServer } from '../support/server.ts';

const server = setUpTestServer();

function createCapturingLogger() {
  const lines: string[] = [];
  return { lines, logger: createLogger('info', { write: (line) => void lines.push(line) }) };
}

test('a request is logged by its route, without its query or headers', async () => {
  const { lines, logger } = createCapturingLogger();
  const app = await buildApp({ ...server.context, logger });
  await app.inject({
    url: '/auth/set-password?token=secret-1',
    headers: { authorization: 'Bearer secret-2' },
  });
  await app.close();
  expect(lines.join()).toContain('"route":"/auth/set-password"');
  expect(lines.join()).not.toContain('secret');
});

test('a failed query is logged without its parameters', async () => {
  const { lines, logger } = createCapturingLogger();
  await server.database
    .execute(sql`select * from absent_table where password = ${'secret'}`)
    .catch((error) => logger.error({ err: error }, 'Request failed'));
  expect(lines.join()).toContain('absent_table');
  expect(lines.join()).not.toContain('secret');
});
