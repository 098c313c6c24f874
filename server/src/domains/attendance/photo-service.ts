import { type Actor, requireOwnerOrSupervisor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { ApiError, requireFound } from '../../core/errors.ts';
import { attachImage, openFile } from '../file/service.ts';
import type { Download } from '../file/transfer.ts';
import { findRecordWithOwner, lockRecord, updateRecord } from './repository.ts';
import type { AttendanceRecord } from './schemas.ts';

/** A separate call from the check-in, so a slow or failed upload never delays or loses it. */
export function attachPhoto(
  { database }: AppContext,
  actor: Actor,
  recordId: string,
  fileId: string,
): Promise<AttendanceRecord> {
  return database.transaction(async (transaction) => {
    const record = requireFound(await lockRecord(transaction, recordId), `Record ${recordId}`);
    if (record.staffId !== actor.staffId) {
      throw new ApiError('forbidden', `Record ${recordId} belongs to another staff member`);
    }
    if (!record.checkIn)
      throw new ApiError('not_checked_in', `date ${record.date} has no check-in`);
    if (record.photoFileId) {
      throw new ApiError('photo_already_attached', `Record ${recordId} already has a photo`);
    }
    await attachImage(transaction, actor, fileId);
    return updateRecord(transaction, recordId, { photoFileId: fileId });
  });
}

export async function openPhoto(
  context: AppContext,
  actor: Actor,
  recordId: string,
): Promise<Download> {
  const { photoFileId, owner } = requireFound(
    await findRecordWithOwner(context.database, recordId),
    `Record ${recordId}`,
  );
  requireOwnerOrSupervisor(actor, owner);
  return openFile(context, requireFound(photoFileId, `The photo of record ${recordId}`));
}
