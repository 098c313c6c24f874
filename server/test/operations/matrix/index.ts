import { buildAccountEntries } from './account.ts';
import { buildAdministrationEntries } from './administration.ts';
import { buildAttendanceEntries } from './attendance.ts';
import { buildRequestEntries } from './request.ts';
import { buildTeachingEntries } from './teaching.ts';
import { buildWorkEntries } from './work.ts';

/** Each maps an operationId to one valid call or a list of them. */
const ENTRY_BUILDERS = [
  buildAccountEntries,
  buildAdministrationEntries,
  buildAttendanceEntries,
  buildRequestEntries,
  buildTeachingEntries,
  buildWorkEntries,
];

/** Returns the valid calls of `operationId`, with the tokens and the upload of `role`. */
export function listValidCalls({ ids, callers }, operationId: string, role: string) {
  const calls = ENTRY_BUILDERS.flatMap(
    (buildEntries) => buildEntries(ids, callers[role])[operationId] ?? [],
  );
  if (calls.length === 0) throw new Error(`test/operations/matrix has no entry for ${operationId}`);
  return calls;
}
