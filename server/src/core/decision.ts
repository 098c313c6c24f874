import { z } from 'zod';

import { ApiError } from './errors.ts';
import { createTextSchema } from './schemas.ts';

export const commentSchema = createTextSchema(2000);

/** The body of a decision on a request or a process step. */
export const decisionSchema = z
  .object({ decision: z.enum(['approved', 'rejected']), comment: commentSchema.optional() })
  .meta({ id: 'Decision' });

export type Decision = z.infer<typeof decisionSchema>;

export function requireRejectionComment({
  decision,
  comment,
}: {
  decision: string;
  comment?: string;
}): void {
  if (decision === 'rejected' && !comment) {
    throw new ApiError('comment_required', 'comment is required when decision is rejected', {
      field: 'comment',
    });
  }
}
