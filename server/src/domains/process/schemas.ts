import { z } from 'zod';

import { decisionSchema } from '../../core/decision.ts';
import { chronologicalPageQuerySchema } from '../../core/pagination.ts';
import { personSchema } from '../../core/person.ts';
import { idempotencyKeySchema, idParamsSchema, instantSchema } from '../../core/schemas.ts';
import { formFieldTypes, processStatuses, stepStates } from '../../database/schema/process.ts';
import { storedFileSchema } from '../file/schemas.ts';
import {
  actorRoleSchema,
  fieldKeySchema,
  formFieldSchema,
  processGroupSchema,
  stepAssigneeSchema,
} from './template-schemas.ts';

const processStatusSchema = z.enum(processStatuses).meta({ id: 'ProcessStatus' });
const answerValueSchema = z.union([z.string(), z.number(), z.boolean()]);

export const newProcessSchema = z.object({
  templateId: z.uuid(),
  formData: z.record(fieldKeySchema, answerValueSchema.nullable()),
  idempotencyKey: idempotencyKeySchema.optional(),
});

export const processQuerySchema = chronologicalPageQuerySchema.extend({
  status: processStatusSchema.optional(),
});

export const stepParamsSchema = idParamsSchema.extend({ n: z.coerce.number().int().min(1) });
export const fileParamsSchema = idParamsSchema.extend({ fileId: z.uuid() });

const answerSchema = z
  .object({
    key: z.string(),
    label: z.string(),
    type: z.enum(formFieldTypes),
    value: answerValueSchema,
    file: storedFileSchema.nullable(),
    person: personSchema.nullable(),
  })
  .meta({ id: 'ProcessAnswer' });

const stepSchema = z
  .object({
    id: z.uuid(),
    instanceId: z.uuid(),
    order: z.int(),
    name: z.string(),
    actorRole: actorRoleSchema,
    state: z.enum(stepStates),
    assignee: stepAssigneeSchema.describe('Who is eligible now'),
    activatedAt: instantSchema.nullable(),
    actorId: z.uuid().nullable(),
    actor: personSchema.nullable(),
    onBehalfOf: personSchema.nullable().describe('The head, when `actor` was an acting head'),
    comment: z.string().nullable(),
    actedAt: instantSchema.nullable(),
  })
  .meta({ id: 'ProcessStep' });

export const processSchema = z
  .object({
    id: z.uuid(),
    templateId: z.uuid(),
    name: z.string(),
    group: processGroupSchema,
    starterId: z.uuid(),
    starter: personSchema,
    starterUnitName: z.string(),
    formSchema: z.array(formFieldSchema),
    formData: z.record(z.string(), answerValueSchema),
    answers: z.array(answerSchema).describe('The answered fields in form order, with ids resolved'),
    currentStep: z.int(),
    status: processStatusSchema,
    steps: z.array(stepSchema),
    createdAt: instantSchema,
    finishedAt: instantSchema.nullable(),
    allowedActions: z.array(z.enum(['decide', 'cancel', 'restart'])),
  })
  .meta({ id: 'ProcessInstance' });

export const pendingStepSchema = z
  .object({ id: z.uuid(), activatedAt: instantSchema, process: processSchema })
  .meta({ id: 'PendingStep' });

export const decidedStepSchema = z
  .object({
    id: z.uuid(),
    actedAt: instantSchema,
    name: z.string(),
    decision: decisionSchema.shape.decision,
    comment: z.string().nullable(),
    instanceId: z.uuid(),
    processName: z.string(),
    group: processGroupSchema,
    starter: personSchema,
  })
  .meta({ id: 'DecidedStep' });

export interface StepPosition {
  instanceId: string;
  stepNumber: number;
}

export type NewProcess = z.infer<typeof newProcessSchema>;
export type ProcessQuery = z.infer<typeof processQuerySchema>;
export type StepPageQuery = Pick<ProcessQuery, 'cursor' | 'limit'>;
export type Answer = z.infer<typeof answerSchema>;
export type Process = z.infer<typeof processSchema>;
export type PendingStep = z.infer<typeof pendingStepSchema>;
export type DecidedStep = z.infer<typeof decidedStepSchema>;
