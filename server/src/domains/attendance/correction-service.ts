import { type Actor, requireHrAdmin } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { getLocalDate } from '../../core/dates.ts';
import { ApiError, requireFound } from '../../core/errors.ts';
import { recordAuditEntries } from '../audit/service.ts';
import { attendanceCorrectedKind } from '../notification/kinds/attendance.ts';
import { notifyStaff } from '../notification/service.ts';
import { getStaffSummary } from '../staff/directory-service.ts';
import { describeDayChange } from './audit.ts';
import { buildCorrection, findCorrectionRefusal } from './correction-rules.ts';
import { lockStaffDay, recomputeStaffDays } from './recompute-service.ts';
import { lockRecomputation, updateRecord, upsertStatuses } from './repository.ts';
import { getStaffDay } from './staff-day-repository.ts';
import type { CorrectionInput } from './supervision-schemas.ts';

/** Sets the day's correction, or removes it when `input.status` is null. */
export async function correctAttendanceDay(
  { database, clock }: AppContext,
  actor: Actor,
  { id: staffId, date }: { id: string; date: string },
  input: CorrectionInput,
): Promise<void> {
  requireHrAdmin(actor);
  const now = clock.now();
  const { person } = await getStaffSummary(database, staffId);
  const correction = buildCorrection(input, actor, now);
  const { status, reason } = input;

  await database.transaction(async (transaction) => {
    await lockRecomputation(transaction, 'shared');
    const oldDay = await lockStaffDay(transaction, staffId, date);
    const code = findCorrectionRefusal(actor, oldDay, getLocalDate(now, actor.timeZone));
    if (code) {
      throw new ApiError(code, `date ${date} must be another person's tracked day, up to today`);
    }
    if (status === null && !oldDay.record?.correction) return;

    if (status !== null && !oldDay.record) {
      await upsertStatuses(transaction, [{ staffId, date, ...oldDay.settings, status }]);
    }
    const { record } = await lockStaffDay(transaction, staffId, date);
    const recordId = requireFound(record, `The record of ${date}`).id;
    await updateRecord(transaction, recordId, { correction });
    await recomputeStaffDays(transaction, staffId, { from: date, to: date }, now);
    const newDay = await getStaffDay(transaction, staffId, date);

    await recordAuditEntries(transaction, actor, now, [
      describeDayChange(person.fullName, oldDay, newDay, reason),
    ]);
    await notifyStaff(transaction, attendanceCorrectedKind, [
      {
        senderId: actor.staffId,
        recipientIds: [staffId],
        refId: recordId,
        parameters: { date, status, reason, authorName: actor.fullName },
        createdAt: now,
      },
    ]);
  });
}
