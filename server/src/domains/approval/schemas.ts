import { z } from 'zod';

import { createPageSchema } from '../../core/pagination.ts';
import { instantSchema } from '../../core/schemas.ts';
import { decidedStepSchema, pendingStepSchema } from '../process/schemas.ts';
import { requestSchema } from '../request/schemas.ts';
import { actingHeadSchema } from './acting-head-schemas.ts';

const itemSchema = z.object({
  id: z.uuid(),
  occurredAt: instantSchema.describe('When it entered the queue, or when it was decided'),
});
const requestItemSchema = itemSchema.extend({ type: z.literal('request'), request: requestSchema });
const stepItemSchema = itemSchema.extend({ type: z.literal('process_step') });

const pendingApprovalSchema = z
  .discriminatedUnion('type', [
    requestItemSchema,
    stepItemSchema.extend({ step: pendingStepSchema }),
  ])
  .meta({ id: 'PendingApproval' });

const pastDecisionSchema = z
  .discriminatedUnion('type', [
    requestItemSchema,
    stepItemSchema.extend({ step: decidedStepSchema }),
  ])
  .meta({ id: 'PastDecision' });

export const approvalQueueSchema = createPageSchema(pendingApprovalSchema)
  .extend({
    pendingCount: z.int(),
    actingHeads: z.array(actingHeadSchema).describe("Today's appointments that involve the reader"),
  })
  .meta({ id: 'ApprovalQueue' });

export const decisionHistorySchema = createPageSchema(pastDecisionSchema).meta({
  id: 'DecisionHistory',
});

export type PendingApproval = z.infer<typeof pendingApprovalSchema>;
export type PastDecision = z.infer<typeof pastDecisionSchema>;
export type ApprovalQueue = z.infer<typeof approvalQueueSchema>;
