import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';

import { staff } from '../../src/database/schema/staff.ts';
import { semesters, teachingSessions } from '../../src/database/schema/teaching.ts';
import { createUninvitedStaff } from '../factories/staff.ts';
import { createSemester, createTeachingSession } from '../factories/teaching.ts';
import { setUpTestServer } from '../support/server.ts';

const FOREIGN_KEY_VIOLATION = { cause: { code: '23503' } };
const LOCK_NOT_AVAILABLE = { cause: { code: '55P03' } };

const server = setUpTestServer();
let values;

beforeEach(async () => {
  values = {
    staffId: (await createUninvitedStaff(server.database)).id,
    semesterId: (await createSemester(server.database)).id,
    startsAt: new Date('2027-03-08T00:30Z'),
  };
});

describe.each([
  ['staffId', staff],
  ['semesterId', semesters],
])("a session's %s", (column, table) => {
  const deleteReferencedRow = (executor) =>
    executor.delete(table).where(eq(table.id, values[column]));

  test('must exist on insert, also beside a valid row', async () => {
    const session = await createTeachingSession(server.database, values);
    const validRow = { ...session, id: undefined };
    const insertion = server.database
      .insert(teachingSessions)
      .values([validRow, { ...validRow, [column]: randomUUID() }]);
    await expect(insertion).rejects.toMatchObject(FOREIGN_KEY_VIOLATION);
  });

  test('must exist on update', async () => {
    await createTeachingSession(server.database, values);
    const update = server.database.update(teachingSessions).set({ [column]: randomUUID() });
    await expect(update).rejects.toMatchObject(FOREIGN_KEY_VIOLATION);
  });

  test('keeps its row from being deleted', async () => {
    await createTeachingSession(server.database, values);
    await expect(deleteReferencedRow(server.database)).rejects.toMatchObject(FOREIGN_KEY_VIOLATION);
  });

  test('keeps its row from being deleted before the session is committed', async () => {
    await server.database.transaction(async (transaction) => {
      await createTeachingSession(transaction, values);
      const deletion = server.database.transaction(async (otherTransaction) => {
        await otherTransaction.execute(sql`set local lock_timeout = 1`);
        await deleteReferencedRow(otherTransaction);
      });
      await expect(deletion).rejects.toMatchObject(LOCK_NOT_AVAILABLE);
    });
  });

  test('frees its row once the session is deleted', async () => {
    await createTeachingSession(server.database, values);
    await server.database.delete(teachingSessions);
    expect(await deleteReferencedRow(server.database)).toMatchObject({ rowCount: 1 });
  });
});
