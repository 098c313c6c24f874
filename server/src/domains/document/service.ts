import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { ApiError, requireFound } from '../../core/errors.ts';
import { buildPage, type Page } from '../../core/pagination.ts';
import type { Executor } from '../../database/client.ts';
import { createEntityOnce } from '../../database/idempotency.ts';
import { attachFile, detachFile, openFile } from '../file/service.ts';
import type { Download } from '../file/transfer.ts';
import { listCourses } from '../teaching/schedule-service.ts';
import * as repository from './repository.ts';
import type {
  Document,
  DocumentCourse,
  DocumentPatch,
  DocumentQuery,
  NewDocument,
} from './schemas.ts';

const courseCollator = new Intl.Collator('vi');

/** Documents are private: the owner's unit head and HR are refused too. */
async function requireOwnDocument(
  executor: Executor,
  actor: Actor,
  id: string,
): Promise<repository.StoredDocument> {
  const document = requireFound(await repository.findDocument(executor, id), `Document ${id}`);
  if (document.staffId !== actor.staffId) {
    throw new ApiError('forbidden', `Document ${id} belongs to another staff member`);
  }
  return document;
}

export async function listDocuments(
  { database }: AppContext,
  actor: Actor,
  query: DocumentQuery,
): Promise<Page<Document>> {
  const rows = await repository.listDocuments(database, actor.staffId, query);
  return buildPage(rows, query.limit, ({ course, name, id }) => [!course, course ?? '', name, id]);
}

/** Lists the courses that `actor` teaches or has documents for, then the null course. */
export async function listDocumentCourses(
  { database }: AppContext,
  actor: Actor,
): Promise<DocumentCourse[]> {
  const [summaries, taughtCourses] = await Promise.all([
    repository.summarizeDocumentsByCourse(database, actor.staffId),
    listCourses(database, actor.staffId),
  ]);
  const summariesByCourse = new Map(summaries.map((summary) => [summary.course, summary]));
  const courses = [...new Set([...taughtCourses, ...summariesByCourse.keys()])]
    .filter((course) => course !== null)
    .sort((first, second) => courseCollator.compare(first, second));
  return [...courses, null].map(
    (course) => summariesByCourse.get(course) ?? { course, documentCount: 0, sizeBytes: 0 },
  );
}

export function createDocument(
  { database, clock }: AppContext,
  actor: Actor,
  { fileId, course, name, idempotencyKey }: NewDocument,
): Promise<Document> {
  const { staffId } = actor;
  return database.transaction(async (transaction) => {
    const scope = { staffId, operation: 'createDocument', idempotencyKey };
    const documentId = await createEntityOnce(transaction, scope, async (id) => {
      const file = await attachFile(transaction, actor, fileId);
      await repository.insertDocument(transaction, {
        id,
        staffId,
        fileId,
        course,
        name: name ?? file.name,
        uploadedAt: clock.now(),
      });
    });
    return requireOwnDocument(transaction, actor, documentId);
  });
}

export async function updateDocument(
  { database }: AppContext,
  actor: Actor,
  id: string,
  patch: DocumentPatch,
): Promise<Document> {
  const document = await requireOwnDocument(database, actor, id);
  if (Object.keys(patch).length > 0) await repository.updateDocument(database, id, patch);
  return { ...document, ...patch };
}

export async function deleteDocument(
  { database }: AppContext,
  actor: Actor,
  id: string,
): Promise<void> {
  const { fileId } = await requireOwnDocument(database, actor, id);
  await database.transaction(async (transaction) => {
    const isDeleted = await repository.deleteDocument(transaction, id);
    if (isDeleted) await detachFile(transaction, fileId);
  });
}

export async function openDocument(
  context: AppContext,
  actor: Actor,
  id: string,
): Promise<Download> {
  const document = await requireOwnDocument(context.database, actor, id);
  const { content } = await openFile(context, document.fileId);
  return { file: document, content };
}
