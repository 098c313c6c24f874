import { z } from 'zod';

import { errorResponseSchema } from '../../core/errors.ts';

const MAX_BATCH_SIZE = 50;

const batchItemSchema = z.object({
  type: z.enum(['request', 'process_step']),
  id: z.uuid().describe("The queue item's id"),
});

export const approvalBatchSchema = z.object({
  items: z
    .array(batchItemSchema)
    .min(1)
    .max(MAX_BATCH_SIZE)
    .refine(
      (items) => new Set(items.map(({ id }) => id)).size === items.length,
      'Contains a duplicate id',
    ),
});

export const approvalResultSchema = batchItemSchema
  .extend({ error: errorResponseSchema.nullable().describe('Null when the item was approved') })
  .meta({ id: 'ApprovalResult' });

export type BatchItem = z.infer<typeof batchItemSchema>;
export type ApprovalResult = z.infer<typeof approvalResultSchema>;
