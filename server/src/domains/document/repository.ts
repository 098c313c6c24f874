import { and, count, eq, getTableColumns, sql, sum } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { definePreparedQuery } from '../../database/queries.ts';
import { documents, type NewDocumentRow } from '../../database/schema/document.ts';
import { files } from '../../database/schema/file.ts';
import { collateAlphabetically, matchSearchWords } from '../../database/search.ts';
import type { Document, DocumentCourse, DocumentQuery } from './schemas.ts';

export type StoredDocument = Document & { fileId: string };

const documentColumns = {
  ...getTableColumns(documents),
  path: sql<string>`'/documents/' || ${documents.id} || '/content'`,
  mimeType: files.mimeType,
  sizeBytes: files.sizeBytes,
};

const courseText = sql`coalesce(${documents.course}, '')`;
const sortKey = sql`${documents.course} is null, ${collateAlphabetically(courseText)}, ${collateAlphabetically(documents.name)}, ${documents.id}`;

export function listDocuments(
  executor: Executor,
  staffId: string,
  { course, search, cursor, limit }: DocumentQuery,
): Promise<Document[]> {
  return executor
    .select(documentColumns)
    .from(documents)
    .innerJoin(files, eq(files.id, documents.fileId))
    .where(
      and(
        eq(documents.staffId, staffId),
        course === undefined ? undefined : eq(courseText, course),
        matchSearchWords(sql`${documents.name} || ' ' || ${courseText}`, search),
        cursor && sql`(${sortKey}) > ${cursor}`,
      ),
    )
    .orderBy(sortKey)
    .limit(limit + 1);
}

const prepareCoursesQuery = definePreparedQuery((executor) =>
  executor
    .select({
      course: documents.course,
      documentCount: count(),
      sizeBytes: sum(files.sizeBytes).mapWith(Number),
    })
    .from(documents)
    .innerJoin(files, eq(files.id, documents.fileId))
    .where(eq(documents.staffId, sql.placeholder('staffId')))
    .groupBy(documents.course)
    .prepare('summarize_documents'),
);

export function summarizeDocumentsByCourse(
  executor: Executor,
  staffId: string,
): Promise<DocumentCourse[]> {
  return prepareCoursesQuery(executor).execute({ staffId });
}

const prepareDocumentQuery = definePreparedQuery((executor) =>
  executor
    .select(documentColumns)
    .from(documents)
    .innerJoin(files, eq(files.id, documents.fileId))
    .where(eq(documents.id, sql.placeholder('id')))
    .prepare('find_document'),
);

export async function findDocument(
  executor: Executor,
  id: string,
): Promise<StoredDocument | undefined> {
  const [document] = await prepareDocumentQuery(executor).execute({ id });
  return document;
}

export async function insertDocument(executor: Executor, values: NewDocumentRow): Promise<void> {
  await executor.insert(documents).values(values);
}

export async function updateDocument(
  executor: Executor,
  id: string,
  values: Partial<NewDocumentRow>,
): Promise<void> {
  await executor.update(documents).set(values).where(eq(documents.id, id));
}

/** Returns false when a concurrent call has deleted the document. */
export async function deleteDocument(executor: Executor, id: string): Promise<boolean> {
  const { rowCount } = await executor.delete(documents).where(eq(documents.id, id));
  return rowCount === 1;
}
