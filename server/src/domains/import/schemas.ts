import { z } from 'zod';

import { instantSchema } from '../../core/schemas.ts';
import { ISSUE_MESSAGES, type IssueCode } from './issue-codes.ts';

const answersSchema = z
  .object({
    dateOrder: z.enum(['day_first', 'month_first']),
    phoneZero: z.enum(['restore', 'omit']),
    unnamedColumn: z.enum(['given_name', 'ignore']),
    mondayNumber: z.enum(['1', '2']),
    periodNotation: z.enum(['digits', 'number']),
    firstWeekNumber: z.string().regex(/^\d{1,2}$/),
    unknownLecturers: z.enum(['refuse', 'skip']),
    unassignedSections: z.enum(['keep', 'remove']),
  })
  .partial();

const dryRunSchema = z.stringbool().default(false).describe('true previews and writes nothing');

function createCoordinateSchema(maxDegrees: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .min(1)
    .transform(Number)
    .pipe(z.number().min(-maxDegrees).max(maxDegrees));
}

export const staffImportQuerySchema = answersSchema
  .pick({ dateOrder: true, phoneZero: true, unnamedColumn: true })
  .extend({
    dryRun: dryRunSchema,
    campusLat: createCoordinateSchema(90).optional(),
    campusLng: createCoordinateSchema(180).optional(),
  })
  .refine((query) => (query.campusLat === undefined) === (query.campusLng === undefined), {
    path: ['campusLng'],
    error: 'campusLat and campusLng must be given together',
  });

export const timetableImportQuerySchema = answersSchema
  .omit({ phoneZero: true, unnamedColumn: true })
  .extend({ dryRun: dryRunSchema, semesterId: z.uuid() });

export const templateParamsSchema = z.object({
  kind: z.enum(['staff', 'timetable']),
});

const locationSchema = z.object({
  sheet: z.string().describe('The file name for a CSV file'),
  row: z.int(),
  column: z.string().describe('The column letter'),
  header: z.string(),
  value: z.string(),
});

const issueDetailsSchema = z
  .object({ otherRow: z.int(), limit: z.int(), date: z.iso.date() })
  .partial();

const issueSchema = z
  .object({
    code: z.enum(Object.keys(ISSUE_MESSAGES) as IssueCode[]).meta({ id: 'ImportIssueCode' }),
    message: z.string(),
    ...locationSchema.shape,
    ...issueDetailsSchema.shape,
  })
  .meta({ id: 'ImportIssue' });

const questionSchema = z
  .object({
    name: answersSchema.keyof().describe('The query parameter that takes one of `choices`'),
    choices: z.array(z.string()),
    answer: z.string().nullable(),
    ...locationSchema.shape,
  })
  .meta({ id: 'ImportQuestion' });

const findingsSchema = z.object({
  errors: z.array(issueSchema),
  errorCount: z.int(),
  skippedRows: z.array(issueSchema),
  skippedRowCount: z.int(),
  skippedSheets: z.array(issueSchema),
  ignoredColumns: z.array(z.string()),
  questions: z.array(questionSchema),
});

const changeCountsSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  removedCount: z.int(),
});

const reportSchema = changeCountsSchema.extend({
  unchangedCount: z.int(),
  ...findingsSchema.shape,
});

export const staffFieldSchema = z.enum([
  'staffCode',
  'fullName',
  'email',
  'unit',
  'title',
  'degree',
  'phone',
  'dateOfBirth',
  'address',
]);

const staffChangeSchema = z
  .object({
    action: z.enum(['created', 'updated']),
    staffCode: z.string(),
    fullName: z.string(),
    unit: z.string(),
    fields: z.array(
      z.object({ field: staffFieldSchema, oldValue: z.string(), newValue: z.string() }),
    ),
  })
  .meta({ id: 'StaffImportChange' });

export const staffImportReportSchema = reportSchema
  .extend({
    changes: z.array(staffChangeSchema),
    newUnits: z.array(z.object({ name: z.string(), staffCount: z.int() })),
  })
  .meta({ id: 'StaffImportReport' });

const timetableChangeSchema = changeCountsSchema
  .extend({
    lecturerName: z.string(),
    course: z.string(),
    sectionCode: z.string().nullable(),
    startsAt: instantSchema.describe('Of the earliest affected session'),
    endsAt: instantSchema,
    room: z.string(),
  })
  .meta({ id: 'TimetableImportChange' });

export const timetableImportReportSchema = reportSchema
  .extend({
    changes: z.array(timetableChangeSchema),
    changeCount: z.int().describe('The length of `changes` before truncation'),
    lecturerCount: z.int().describe('Lecturers whose sessions change'),
    ignoredPastCount: z.int().describe('Past sessions of the file that differ from those stored'),
  })
  .meta({ id: 'TimetableImportReport' });

export type Answers = z.infer<typeof answersSchema>;
export type StaffImportQuery = z.infer<typeof staffImportQuerySchema>;
export type TimetableImportQuery = z.infer<typeof timetableImportQuerySchema>;
export type ImportKind = z.infer<typeof templateParamsSchema>['kind'];
export type CellLocation = z.infer<typeof locationSchema>;
export type IssueDetails = z.infer<typeof issueDetailsSchema>;
export type Issue = z.infer<typeof issueSchema>;
export type Question = z.infer<typeof questionSchema>;
export type Findings = z.infer<typeof findingsSchema>;
export type StaffField = z.infer<typeof staffFieldSchema>;
export type StaffChange = z.infer<typeof staffChangeSchema>;
export type StaffImportReport = z.infer<typeof staffImportReportSchema>;
export type TimetableChange = z.infer<typeof timetableChangeSchema>;
export type TimetableImportReport = z.infer<typeof timetableImportReportSchema>;

export function listChoices(name: Exclude<keyof Answers, 'firstWeekNumber'>): string[] {
  return answersSchema.shape[name].unwrap().options;
}
