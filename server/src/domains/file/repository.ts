import { and, eq, lt, sql } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { getSingleRow } from '../../database/queries.ts';
import { type FileRow, files, type NewFileRow } from '../../database/schema/file.ts';

export async function insertFile(executor: Executor, values: NewFileRow): Promise<FileRow> {
  return getSingleRow(await executor.insert(files).values(values).returning());
}

export async function findFile(executor: Executor, fileId: string): Promise<FileRow | undefined> {
  const [file] = await executor.select().from(files).where(eq(files.id, fileId));
  return file;
}

export async function adjustReferenceCount(
  executor: Executor,
  fileId: string,
  delta: 1 | -1,
): Promise<FileRow | undefined> {
  const [file] = await executor
    .update(files)
    .set({ referenceCount: sql`${files.referenceCount} + ${delta}` })
    .where(eq(files.id, fileId))
    .returning();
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
