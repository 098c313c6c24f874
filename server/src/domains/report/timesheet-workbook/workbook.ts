import { DateTime } from 'luxon';

import { getWeekday } from '../../../core/dates.ts';
import type { CalendarDay } from '../../calendar/schemas.ts';
import type { StaffMonth, TimesheetMonth } from '../timesheet-rules.ts';
import type { TimesheetEntry } from '../timesheet-schemas.ts';
import { buildDayCell, buildLegendRows } from './day-codes.ts';
import { WORKBOOK_TEXTS, type WorkbookTexts } from './texts.ts';
import type { CellStyle } from './xlsx-styles.ts';
import { type Cell, XlsxWriter } from './xlsx-writer.ts';

const PERSON_FIELDS = ['staffCode', 'fullName', 'unitName'] as const;
const ATTENDANCE_FIELDS = [
  'requiredDays',
  'workedDays',
  'absentDays',
  'incompleteDays',
  'lateCount',
  'extraDays',
] as const;
const OVERTIME_DAY_TYPES = ['working', 'rest', 'holiday'] as const;
const FINAL_FIELDS = [
  'addedHours',
  'teachingHours',
  'unexplainedDayCount',
  'pendingRequestCount',
] as const;

const COLUMN_WIDTHS = {
  staffCode: 12,
  fullName: 30,
  unitName: 32,
  day: 5.5,
  total: 13,
  meaning: 80,
};
const DAY_HEADER_STYLES = {
  working: 'header',
  rest: 'restHeader',
  holiday: 'holidayHeader',
} as const;
const LOCALES = { en: 'en-GB', vi: 'vi-VN' };
/** The staff code and the name. */
const FROZEN_COLUMN_COUNT = 2;
/** Fits three lines. */
const HEADER_HEIGHT_PT = 44;

interface WorkbookHeading {
  universityName: string;
  unitName: string | undefined;
  now: Date;
  timeZone: string;
}

interface Column {
  header: string;
  width: number;
  headerStyle?: CellStyle;
}

interface TotalColumn {
  header: string;
  getValue: (entry: TimesheetEntry) => number;
}

function buildHeadingRows(
  { range, language }: TimesheetMonth,
  { universityName, unitName, now, timeZone }: WorkbookHeading,
): Cell[][] {
  const { title, exportedAt } = WORKBOOK_TEXTS[language];
  const options = { locale: LOCALES[language], zone: timeZone };
  const monthName = DateTime.fromISO(range.from, options).toLocaleString({
    month: 'long',
    year: 'numeric',
  });
  const exportTime = DateTime.fromJSDate(now, options).toLocaleString(DateTime.DATETIME_MED);
  const details = [universityName, unitName, `${exportedAt} ${exportTime}`];
  return [
    [{ value: `${title} ${monthName}`, style: 'title' }],
    [{ value: details.filter(Boolean).join(' · '), style: 'plain' }],
  ];
}

function buildDayColumn({ date, dayType }: CalendarDay, { weekdays }: WorkbookTexts): Column {
  return {
    header: `${Number(date.slice(8))}\n${weekdays[getWeekday(date) - 1]}`,
    width: COLUMN_WIDTHS.day,
    headerStyle: DAY_HEADER_STYLES[dayType],
  };
}

function listTotalColumns({ leaveTypes, language }: TimesheetMonth): TotalColumn[] {
  const { headers, overtimeHeaders } = WORKBOOK_TEXTS[language];
  const buildFieldColumn = (
    field: (typeof ATTENDANCE_FIELDS | typeof FINAL_FIELDS)[number],
  ): TotalColumn => ({ header: headers[field], getValue: (entry) => entry[field] });
  return [
    ...ATTENDANCE_FIELDS.map(buildFieldColumn),
    ...leaveTypes.map<TotalColumn>(({ code, names }) => ({
      header: names[language],
      getValue: ({ leaves }) => leaves.find(({ leaveType }) => leaveType === code)?.dayCount ?? 0,
    })),
    ...OVERTIME_DAY_TYPES.map<TotalColumn>((dayType) => ({
      header: overtimeHeaders[dayType],
      getValue: ({ overtimeHours }) => overtimeHours[dayType],
    })),
    ...FINAL_FIELDS.map(buildFieldColumn),
  ];
}

function buildPersonCells(entry: TimesheetEntry): Cell[] {
  return PERSON_FIELDS.map((field) => ({ value: entry[field], style: 'text' }));
}

function buildTotalCell(total: number): Cell {
  return { value: Math.round(total * 100) / 100, style: 'number' };
}

/** The Days, Summary and Legend sheets of one month. */
export class TimesheetWorkbook {
  private readonly writer: XlsxWriter;
  private readonly totalColumns: TotalColumn[];

  constructor(
    private readonly month: TimesheetMonth,
    heading: WorkbookHeading,
  ) {
    this.totalColumns = listTotalColumns(month);
    const sheets = this.listSheets();
    const headingRows = buildHeadingRows(month, heading);
    this.writer = new XlsxWriter(
      sheets.map(({ name, columns }) => ({
        name,
        columnWidths: columns.map(({ width }) => width),
        frozenRowCount: headingRows.length + 1,
        frozenColumnCount: Math.min(FROZEN_COLUMN_COUNT, columns.length - 1),
      })),
    );
    for (const { name, columns } of sheets) {
      const headerRow = columns.map(({ header, headerStyle = 'header' }) => ({
        value: header,
        style: headerStyle,
      }));
      this.writer.appendRows(name, headingRows);
      this.writer.appendRows(name, [headerRow], HEADER_HEIGHT_PT);
    }
    this.writer.appendRows(WORKBOOK_TEXTS[month.language].sheets.legend, buildLegendRows(month));
  }

  appendStaff(staffMonths: StaffMonth[]): void {
    const { sheets } = WORKBOOK_TEXTS[this.month.language];
    const dayRows = staffMonths.map(({ entry, days }) => [
      ...buildPersonCells(entry),
      ...days.map((day) => buildDayCell(day, this.month)),
    ]);
    const totalRows = staffMonths.map(({ entry }) => [
      ...buildPersonCells(entry),
      ...this.totalColumns.map(({ getValue }) => buildTotalCell(getValue(entry))),
    ]);
    this.writer.appendRows(sheets.days, dayRows);
    this.writer.appendRows(sheets.summary, totalRows);
  }

  finishFile(): Promise<Buffer> {
    return this.writer.finishFile();
  }

  private listSheets(): { name: string; columns: Column[] }[] {
    const texts = WORKBOOK_TEXTS[this.month.language];
    const { sheets, headers } = texts;
    const personColumns = PERSON_FIELDS.map((field) => ({
      header: headers[field],
      width: COLUMN_WIDTHS[field],
    }));
    const dayColumns = this.month.calendarDays.map((day) => buildDayColumn(day, texts));
    const totalColumns = this.totalColumns.map(({ header }) => ({
      header,
      width: COLUMN_WIDTHS.total,
    }));
    const legendColumns = [
      { header: headers.code, width: COLUMN_WIDTHS.total },
      { header: headers.meaning, width: COLUMN_WIDTHS.meaning },
    ];
    return [
      { name: sheets.days, columns: [...personColumns, ...dayColumns] },
      { name: sheets.summary, columns: [...personColumns, ...totalColumns] },
      { name: sheets.legend, columns: legendColumns },
    ];
  }
}
