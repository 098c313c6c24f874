import { z } from 'zod';

import { chronologicalPageQuerySchema, createPageSchema } from '../../core/pagination.ts';
import { personSchema } from '../../core/person.ts';
import {
  clockTimeSchema,
  dateSchema,
  idempotencyKeySchema,
  instantSchema,
} from '../../core/schemas.ts';
import { requestKindEnum, requestStatusEnum } from '../../database/schema/request.ts';
import { attendanceRecordSchema, explanationIssueSchema } from '../attendance/schemas.ts';
import { storedFileSchema } from '../file/schemas.ts';
import { cancellationDetailsSchema, cancellationInputSchema } from './cancellation-schemas.ts';
import { classChangeDetailsSchema, classChangePayloadSchema } from './class-change-schemas.ts';
import { leaveDetailsSchema, leavePayloadSchema, reasonSchema } from './leave-schemas.ts';

export const overtimePayloadSchema = z.object({
  date: dateSchema,
  start: clockTimeSchema,
  end: clockTimeSchema,
  description: reasonSchema.min(1),
});

export const explanationPayloadSchema = z.object({
  date: dateSchema,
  issue: explanationIssueSchema,
  reason: reasonSchema.min(1),
  addedWorkDate: dateSchema.nullable().default(null).describe('Default: `date`'),
  addedWorkHours: z.number().nullable().default(null),
});

const leaveShape = { kind: z.literal('leave'), payload: leavePayloadSchema };
const overtimeShape = { kind: z.literal('overtime'), payload: overtimePayloadSchema };
const explanationShape = { kind: z.literal('explanation'), payload: explanationPayloadSchema };
const classChangeShape = { kind: z.literal('class_change'), payload: classChangePayloadSchema };
const cancellationKindSchema = z.literal('leave_cancellation');

const submissionSchema = z.object({
  attachmentFileId: z.uuid().nullish(),
  idempotencyKey: idempotencyKeySchema.optional(),
});

export const newRequestSchema = z.discriminatedUnion('kind', [
  submissionSchema.extend(leaveShape),
  submissionSchema.extend(overtimeShape),
  submissionSchema.extend(explanationShape),
  submissionSchema.extend({ ...classChangeShape, attachmentFileId: z.null().optional() }),
  submissionSchema.extend({ kind: cancellationKindSchema, payload: cancellationInputSchema }),
]);

const requestStatusSchema = z.enum(requestStatusEnum.enumValues).meta({ id: 'RequestStatus' });

const commonFieldsSchema = z.object({
  id: z.uuid(),
  staffId: z.uuid(),
  requester: personSchema,
  unitName: z.string(),
  status: requestStatusSchema,
  approverId: z.uuid().nullable().describe('Who decided it'),
  approver: personSchema.nullable().describe('Who decided it, or the person for whom it waits'),
  onBehalfOf: personSchema.nullable().describe('The head, when `approver` is an acting head'),
  waitingFor: z
    .enum(['substitute', 'head', 'hr_admin', 'nobody'])
    .nullable()
    .describe('Null unless pending'),
  comment: z.string().nullable(),
  attachment: storedFileSchema.nullable(),
  createdAt: instantSchema,
  decidedAt: instantSchema.nullable().describe('When it was approved, rejected or withdrawn'),
  allowedActions: z.array(z.enum(['decide', 'withdraw', 'copy', 'cancel'])),
});

export const requestSchema = z
  .discriminatedUnion('kind', [
    commonFieldsSchema
      .extend({ ...leaveShape, ...leaveDetailsSchema.shape })
      .meta({ id: 'LeaveRequest' }),
    commonFieldsSchema
      .extend({ ...overtimeShape, durationMinutes: z.int() })
      .meta({ id: 'OvertimeRequest' }),
    commonFieldsSchema
      .extend({ ...explanationShape, record: attendanceRecordSchema.nullable() })
      .meta({ id: 'ExplanationRequest' }),
    commonFieldsSchema
      .extend({ kind: cancellationKindSchema, ...cancellationDetailsSchema.shape })
      .meta({ id: 'LeaveCancellationRequest' }),
    commonFieldsSchema
      .extend({ ...classChangeShape, ...classChangeDetailsSchema.shape })
      .meta({ id: 'ClassChangeRequest' }),
  ])
  .meta({ id: 'StaffRequest' });

export const requestQuerySchema = chronologicalPageQuerySchema.extend({
  kind: z.enum(requestKindEnum.enumValues).optional(),
  status: requestStatusSchema.optional(),
});

export const requestPageSchema = createPageSchema(requestSchema).meta({ id: 'RequestPage' });

export const requestSummarySchema = z
  .object({
    pendingCount: z.int(),
    remainingAnnualDays: z.number().nullable().describe('Null when annual leave has no allowance'),
  })
  .meta({ id: 'RequestSummary' });

export type OvertimePayload = z.infer<typeof overtimePayloadSchema>;
export type ExplanationPayload = z.infer<typeof explanationPayloadSchema>;
export type NewRequest = z.infer<typeof newRequestSchema>;
export type CommonRequestFields = z.infer<typeof commonFieldsSchema>;
export type StaffRequest = z.infer<typeof requestSchema>;
export type RequestQuery = z.infer<typeof requestQuerySchema>;
export type RequestSummary = z.infer<typeof requestSummarySchema>;
