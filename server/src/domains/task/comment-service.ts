import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { buildPage, type Page } from '../../core/pagination.ts';
import { createEntityOnce } from '../../database/idempotency.ts';
import { taskCommentedKind } from '../notification/kinds/task.ts';
import * as repository from './comment-repository.ts';
import { notifyParticipants } from './notification-service.ts';
import { getReadableTask } from './read-service.ts';
import type { CommentQuery, NewComment, TaskComment } from './schemas.ts';
import { runWithLockedTask } from './write-service.ts';

/** Lists the newest comment first. */
export async function listComments(
  { database }: AppContext,
  actor: Actor,
  taskId: string,
  query: CommentQuery,
): Promise<Page<TaskComment>> {
  await getReadableTask(database, actor, taskId);
  const rows = await repository.listComments(database, taskId, query);
  return buildPage(rows, query.limit, ({ sequenceNumber }) => [sequenceNumber]);
}

export function createComment(
  context: AppContext,
  actor: Actor,
  taskId: string,
  { body, idempotencyKey }: NewComment,
): Promise<TaskComment> {
  return runWithLockedTask(context, actor, taskId, 'contributor', async (write, task) => {
    const { transaction, now } = write;
    const values = { taskId, authorId: actor.staffId, body, createdAt: now };
    const commentId = await createEntityOnce(
      transaction,
      { staffId: actor.staffId, operation: `createTaskComment:${task.id}`, idempotencyKey },
      async (id) => {
        await repository.insertComment(transaction, { id, ...values });
        await notifyParticipants(write, task, taskCommentedKind, { comment: body });
      },
    );
    return repository.getComment(transaction, commentId);
  });
}
