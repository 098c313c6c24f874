import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { getLocalDate } from '../../core/dates.ts';
import * as repository from './semester-repository.ts';
import type { Semester } from './semester-schemas.ts';

export { findSemester, lockSemester } from './semester-repository.ts';

export async function listSemesters(
  { database, clock }: AppContext,
  actor: Actor,
): Promise<Semester[]> {
  const today = getLocalDate(clock.now(), actor.timeZone);
  const rows = await repository.listSemesters(database);
  const defaultRow = rows.find(({ start }) => start <= today) ?? rows.at(-1);
  return rows.map((row) => ({ ...row, isDefault: row === defaultRow }));
}
