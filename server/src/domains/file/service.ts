import { createReadStream } from 'node:fs';

import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { addMilliseconds, DAY_MS } from '../../core/dates.ts';
import { ApiError, requireFound } from '../../core/errors.ts';
import { enqueueJob } from '../../core/jobs.ts';
import type { Logger } from '../../core/logger.ts';
import type { Executor } from '../../database/client.ts';
import { detectAllowedMimeType } from './file-types.ts';
import { purgeFileJob } from './jobs.ts';
import * as repository from './repository.ts';
import type { StoredFile } from './schemas.ts';
import type { Download, Upload } from './transfer.ts';

const UNATTACHED_FILE_RETENTION_MS = DAY_MS;

function reportStoreFailure(logger: Logger, error: unknown): ApiError {
  logger.error({ err: error }, 'File store operation failed');
  return new ApiError('service_unavailable', 'The file store is unavailable');
}

export async function storeUpload(
  { database, clock, fileStore, logger }: AppContext,
  actor: Actor,
  { temporaryPath, name, sizeBytes }: Upload,
): Promise<StoredFile> {
  const mimeType = await detectAllowedMimeType(temporaryPath, name);
  if (!mimeType) {
    throw new ApiError('file_type_not_allowed', 'file content is not a PDF, Office file or image');
  }
  // The row comes first: if the write is interrupted, purgeUnattachedFiles finds what is left.
  const file = await repository.insertFile(database, {
    ownerId: actor.staffId,
    name,
    mimeType,
    sizeBytes,
    uploadedAt: clock.now(),
  });
  const content = createReadStream(temporaryPath);
  try {
    await fileStore.writeFile(file.id, content, sizeBytes);
  } catch (error) {
    await enqueueJob(database, purgeFileJob, { fileId: file.id });
    throw reportStoreFailure(logger, error);
  } finally {
    content.destroy();
  }
  return file;
}

/** Adds a parent's reference to one of the actor's uploads. A refusal rolls `transaction` back. */
export async function attachFile(
  transaction: Executor,
  actor: Actor,
  fileId: string,
): Promise<StoredFile> {
  const file = await repository.adjustReferenceCount(transaction, fileId, 1);
  if (file?.ownerId !== actor.staffId) {
    throw new ApiError('file_unavailable', `fileId ${fileId} is not an upload of the actor`);
  }
  return file;
}

export async function attachImage(
  transaction: Executor,
  actor: Actor,
  fileId: string,
): Promise<void> {
  const { mimeType } = await attachFile(transaction, actor, fileId);
  if (!mimeType.startsWith('image/')) {
    throw new ApiError('file_not_image', `Expected an image; mimeType is ${mimeType}`);
  }
}

/** Removes a parent's reference. The content is deleted after the last one. */
export async function detachFile(transaction: Executor, fileId: string): Promise<void> {
  const file = await repository.adjustReferenceCount(transaction, fileId, -1);
  if (file?.referenceCount === 0) await enqueueJob(transaction, purgeFileJob, { fileId });
}

/** Has no access check: the caller checks access to the file's parent. */
export async function openFile(
  { database, fileStore, logger }: AppContext,
  fileId: string,
): Promise<Download> {
  const file = requireFound(await repository.findFile(database, fileId), `File ${fileId}`);
  try {
    return { file, content: await fileStore.readFile(fileId) };
  } catch (error) {
    throw reportStoreFailure(logger, error);
  }
}

export async function purgeFile(
  { database, fileStore }: AppContext,
  fileId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const isDeleted = await repository.deleteFileIfUnreferenced(transaction, fileId);
    if (isDeleted) await fileStore.deleteFile(fileId);
  });
}

export async function purgeUnattachedFiles(context: AppContext): Promise<void> {
  const uploadedBefore = addMilliseconds(context.clock.now(), -UNATTACHED_FILE_RETENTION_MS);
  const fileIds = await repository.listUnreferencedFileIds(context.database, uploadedBefore);
  for (const fileId of fileIds) await purgeFile(context, fileId);
}
