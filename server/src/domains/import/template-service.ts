import { Readable } from 'node:stream';

import type { Language } from '../../core/language.ts';
import { XLSX_MIME_TYPE } from '../file/file-types.ts';
import type { Download } from '../file/transfer.ts';
import { getOrInsert } from './collections.ts';
import { type ImportKind, staffFieldSchema } from './schemas.ts';
import type { ColumnHeaders, TableFormat } from './spreadsheet/header.ts';
import { staffFormat } from './staff/format.ts';
import { timetableFormat } from './timetable/format.ts';

const COLUMN_WIDTH = 22;

/** These rows are formatted as text, so that `2-9` and `0912…` stay as they are typed. */
const TEXT_ROW_COUNT = 300;

interface TemplateSheet {
  names: Record<Language, string>;
  columns: ColumnHeaders[];
}

function pickColumns<Field extends string>(
  format: TableFormat<Field>,
  fields: NoInfer<Field>[],
): ColumnHeaders[] {
  return fields.map((field) => format.columns[field]);
}

const CLASS_FIELDS = ['lecturerCode', 'course', 'section', 'room'] as const;

const TEMPLATE_SHEETS: Record<ImportKind, TemplateSheet[]> = {
  staff: [
    {
      names: { en: 'Staff', vi: 'Cán bộ' },
      columns: pickColumns(staffFormat, [...staffFieldSchema.options, 'startDate']),
    },
  ],
  timetable: [
    {
      names: { en: 'Weekly classes', vi: 'Lớp hằng tuần' },
      columns: pickColumns(timetableFormat, [
        ...CLASS_FIELDS,
        'weekday',
        'startTime',
        'endTime',
        'weeks',
      ]),
    },
    {
      names: { en: 'Single classes', vi: 'Buổi lẻ' },
      columns: pickColumns(timetableFormat, [...CLASS_FIELDS, 'date', 'startTime', 'endTime']),
    },
  ],
};

/** Writing a workbook starts worker threads, so each template is written once. */
const bytesByTemplate = new Map<string, Promise<Buffer>>();

async function writeTemplate(kind: ImportKind, language: Language): Promise<Buffer> {
  // Loaded on demand: the module takes 8 MiB, and most processes never write a template.
  const { default: writeXlsxFile } = await import('write-excel-file/node');
  const sheets = TEMPLATE_SHEETS[kind].map(({ names, columns }) => ({
    sheet: names[language],
    stickyRowsCount: 1,
    columns: columns.map(() => ({ width: COLUMN_WIDTH })),
    data: [
      columns.map((headers) => ({ value: headers[language][0], fontWeight: 'bold' as const })),
      ...Array.from({ length: TEXT_ROW_COUNT }, () =>
        columns.map(() => ({ type: String, format: '@' })),
      ),
    ],
  }));
  return writeXlsxFile(sheets).toBuffer();
}

export async function buildTemplate(kind: ImportKind, language: Language): Promise<Download> {
  const bytes = await getOrInsert(bytesByTemplate, `${kind} ${language}`, () =>
    writeTemplate(kind, language),
  );
  return {
    file: { name: `${kind}-template.xlsx`, mimeType: XLSX_MIME_TYPE, sizeBytes: bytes.length },
    content: Readable.from(bytes),
  };
}
