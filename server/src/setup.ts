import type { Executor } from './database/client.ts';
import { insertUniversityIfAbsent, type NewUniversity } from './domains/calendar/service.ts';
import { insertPresetLeaveTypes } from './domains/request/leave-type-service.ts';

/** Writes the rows that every installation starts with. Existing rows are left unchanged. */
export async function setUpUniversity(
  executor: Executor,
  university: NewUniversity,
): Promise<void> {
  await insertUniversityIfAbsent(executor, university);
  await insertPresetLeaveTypes(executor);
}
