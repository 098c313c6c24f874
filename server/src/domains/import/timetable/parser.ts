import type { UniversityRow } from '../../../database/schema/calendar.ts';
import type { SemesterRow } from '../../../database/schema/teaching.ts';
import type { StaffIdentity } from '../../staff/import-repository.ts';
import { newSessionSchema } from '../../teaching/timetable-schemas.ts';
import { forEachYielding } from '../collections.ts';
import { createIssue, type IssueLog } from '../issue-log.ts';
import {
  type Cell,
  memoizeParser,
  parseCode,
  parseText,
  requireNoFormulaError,
  requireValue,
} from '../spreadsheet/cell.ts';
import { createDateParser } from '../spreadsheet/dates.ts';
import type { TimetableRow } from './format.ts';
import { createLecturerReader } from './lecturers.ts';
import { DATE_FIELDS, DateReader } from './session-dates.ts';
import { createTimeReader, TIME_FIELDS } from './session-times.ts';
import { Timetable } from './timetable.ts';

const fieldSchemas = newSessionSchema.shape;

interface ParserContext {
  university: Pick<UniversityRow, 'timeZone' | 'periods'>;
  semester: SemesterRow;
  members: StaffIdentity[];
  now: Date;
  log: IssueLog;
}

/** Beside a column of codes or addresses, a plain "Lecturer" column holds names. */
function getLecturerCell(row: TimetableRow): Cell {
  const field = row.getPreferredField('lecturerCode', 'lecturerEmail');
  return row.getCell(row.hasColumn(field) ? field : 'lecturer');
}

/** Returns the cells that say when the class meets. */
function listScheduleCells(row: TimetableRow): Cell[] {
  const dateField = row.getPreferredField(...DATE_FIELDS);
  const cells = [row.getCell(dateField), row.getCell(row.getPreferredField(...TIME_FIELDS))];
  return dateField === 'date' ? cells : [row.getCell('weekday'), ...cells];
}

/** A class is unscheduled if a cell says so, or if both its day and its time are blank. */
function findUnscheduledCell(scheduleCells: Cell[]): Cell | undefined {
  const [dayCell] = scheduleCells;
  const isBlank = dayCell?.value === '' && scheduleCells.at(-1)?.value === '';
  return isBlank ? dayCell : scheduleCells.find((cell) => cell.isPlaceholder);
}

/** Tells a class, even an incomplete one, from a group heading, a total or a signature. */
function isClassRow(row: TimetableRow, scheduleCells: Cell[]): boolean {
  if (scheduleCells.every((cell) => cell.value !== '')) return true;
  const otherCells = [getLecturerCell(row), row.getCell('section'), ...scheduleCells];
  return row.getCell('course').value !== '' && otherCells.some((cell) => cell.value !== '');
}

export async function parseTimetable(
  rows: TimetableRow[],
  { university, semester, members, now, log }: ParserContext,
): Promise<Timetable> {
  const readLecturerIds = createLecturerReader(members, log);
  const readSectionCode = memoizeParser((cell) =>
    parseCode(requireNoFormulaError(cell), fieldSchemas.sectionCode.unwrap().unwrap()),
  );
  const parseDate = await createDateParser(rows, ['date', 'firstDate', 'lastDate'], now, log);
  const dateReader = new DateReader(semester, parseDate, log);
  const readTimes = await createTimeReader(rows, university.periods, log);
  const timetable = new Timetable(university.timeZone, log);

  function parseRow(row: TimetableRow): void {
    const scheduleCells = listScheduleCells(row);
    if (!isClassRow(row, scheduleCells)) {
      return log.skippedRows.addIssue(createIssue('not_a_record', row.getFirstFilledCell()));
    }
    const courseCell = row.getCell('course');
    const course = parseText(requireValue(courseCell), fieldSchemas.course);
    const sectionCode = readSectionCode(row.getCell('section')) || null;

    const unscheduledCell = findUnscheduledCell(scheduleCells);
    if (unscheduledCell) {
      if (sectionCode) timetable.namedClasses.addClass({ staffId: '', course, sectionCode });
      return log.skippedRows.addIssue(
        createIssue('unscheduled', { ...unscheduledCell, value: course }),
      );
    }

    const lecturerCell = getLecturerCell(row);
    if (lecturerCell.value === '') {
      log.skippedRows.addIssue(createIssue('no_lecturer', { ...lecturerCell, value: course }));
    }
    const staffIds = lecturerCell.value === '' ? [] : readLecturerIds(lecturerCell);
    if (staffIds.length === 0) {
      const cell = row.getCell('section');
      if (sectionCode)
        timetable.unassignedSections.push({ staffId: '', course, sectionCode, cell });
      return;
    }

    const dates = log.catchCellError(() => dateReader.listDates(row));
    const times = log.catchCellError(() => readTimes(row));
    const room = parseText(requireNoFormulaError(row.getCell('room')), fieldSchemas.room.unwrap());
    if (!dates || !times) return;
    const { start, end } = times;
    for (const staffId of staffIds) {
      const entry = {
        staffId,
        course,
        sectionCode,
        room,
        dates,
        start,
        end,
        rowNumber: courseCell.row,
      };
      timetable.addEntry(entry, courseCell);
    }
  }

  await forEachYielding(rows, (row) => log.catchCellError(() => parseRow(row)));
  dateReader.askFirstWeekNumber();
  return timetable;
}
