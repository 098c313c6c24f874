import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { defineBatchedQuery } from '../../src/database/batched-query.ts';
import { selectRowCount } from '../../src/database/json.ts';
import { holidays } from '../../src/database/schema/calendar.ts';
import { setUpTestServer } from '../support/server.ts';

const server = setUpTestServer();

const doubleNumber = defineBatchedQuery(
  'double_number',
  { value: 'integer' },
  ({ value }) => sql`${value} * 2`,
);
const getTransactionId = defineBatchedQuery(
  'get_transaction_id',
  { callIndex: 'integer' },
  () => sql`pg_current_xact_id()`,
);
const echoText = defineBatchedQuery('echo_text', { text: 'text' }, ({ text }) => text);
const countHolidays = defineBatchedQuery('count_holidays', { date: 'date' }, ({ date }) =>
  selectRowCount(sql`from ${holidays} where ${holidays.date} = ${date}`),
);
const holiday = { date: '2027-04-30', name: 'Reunification Day' };

test('each of more concurrent calls than one batch holds gets its own result', async () => {
  const values = Array.from({ length: 60 }, (_, index) => index);
  const results = await Promise.all(
    values.map((value) => doubleNumber(server.database, { value })),
  );
  expect(results).toEqual(values.map((value) => value * 2));
});

test('concurrent calls share one statement', async () => {
  const transactionIds = await Promise.all(
    [0, 1, 2].map((callIndex) => getTransactionId(server.database, { callIndex })),
  );
  expect(new Set(transactionIds).size).toBe(1);
});

test('a repeated call sees a write made since the first', async () => {
  await countHolidays(server.database, holiday);
  await server.database.insert(holidays).values(holiday);
  expect(await countHolidays(server.database, holiday)).toBe(1);
});

test('a call in a transaction is not batched with a concurrent call outside it', async () => {
  const counts = await server.database.transaction(async (transaction) => {
    await transaction.insert(holidays).values(holiday);
    return Promise.all([
      countHolidays(transaction, holiday),
      countHolidays(server.database, holiday),
    ]);
  });
  expect(counts).toEqual([1, 0]);
});

test('text with quotes and backslashes stays text', async () => {
  const text = `Đức'); \\ "{}" --`;
  expect(await echoText(server.database, { text })).toBe(text);
});
