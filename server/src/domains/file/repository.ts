import { and, eq, lt, sql } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { definePreparedQuery, getSingleRow } from '../../database/queries.ts';
import { type FileRow, files, type NewFileRow } from '../../database/schema/file.ts';

export async function insertFile(executor: Executor, values: NewFileRow): Promise<FileRow> {
  return getSingleRow(await executor.insert(files).values(values).returning());
}

const prepareFileQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(files)
    .where(eq(files.id, sql.placeholder('fileId')))
    .prepare('find_file'),
);

export async function findFile(executor: Executor, fileId: string): Promise<FileRow | undefined> {
  const [file] = await prepareFileQuery(executor).execute({ fileId });
  return file;
}

const prepareReferenceUpdate = definePreparedQuery((executor) =>
  executor
    .update(files)
    .set({ referenceCount: sql`${files.referenceCount} + ${sql.placeholder('delta')}` })
    .where(eq(files.id, sql.placeholder('fileId')))
    .returning()
    .prepare('adjust_file_reference_count'),
);

export async function adjustReferenceCount(
  executor: Executor,
  fileId: string,
  delta: 1 | -1,
): Promise<FileRow | undefined> {
  const [file] = await prepareReferenceUpdate(executor).execute({ fileId, delta });
  return file;
}

export async function listUnreferencedFileIds(
  executor: Executor,
  uploadedBefore: Date,
): Promise<string[]> {
  const rows = await executor
    .select({ id: files.id })
    .from(files)
    .where(and(eq(files.referenceCount, 0), lt(files.uploadedAt, uploadedBefore)));
  return rows.map((row) => row.id);
}

/** Returns false when the file is absent or has been attached in the meantime. */
export async function deleteFileIfUnreferenced(
  executor: Executor,
  fileId: string,
): Promise<boolean> {
  const { rowCount } = await executor
    .delete(files)
    .where(and(eq(files.id, fileId), eq(files.referenceCount, 0)));
  return rowCount === 1;
}
