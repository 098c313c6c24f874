import { addDays, getWeekday, getWeekRange, listDates } from '../../../core/dates.ts';
import type { SemesterRow } from '../../../database/schema/teaching.ts';
import { listIntegers } from '../collections.ts';
import { CellError, type IssueLog } from '../issue-log.ts';
import { type Cell, parsePositiveInteger } from '../spreadsheet/cell.ts';
import type { DateParser } from '../spreadsheet/dates.ts';
import { parseWeekdays } from '../spreadsheet/weekdays.ts';
import type { TimetableRow } from './format.ts';
import { parseNumberList } from './number-list.ts';

const MAX_WEEK_INTERVAL = 52;

/** The columns that can give a row's dates, in order of preference. */
export const DATE_FIELDS = ['date', 'weeks', 'firstDate'] as const;

/** Lists the dates of a row: one date, or a weekday with a list of weeks or a date range. */
export class DateReader {
  /** Every date of the semester's weeks, from the first Monday. */
  private readonly weekDates: string[];
  private readonly weekCount: number;
  private readonly cellsByWeekNumber = new Map<number, Cell>();

  constructor(
    private readonly semester: SemesterRow,
    private readonly parseDate: DateParser,
    private readonly log: IssueLog,
  ) {
    this.weekDates = listDates({
      from: getWeekRange(semester.start).from,
      to: getWeekRange(semester.end).to,
    });
    this.weekCount = this.weekDates.length / 7;
  }

  listDates(row: TimetableRow): string[] {
    const field = row.getPreferredField(...DATE_FIELDS);
    const cell = row.getCell(field);
    if (field === 'date') return [this.requireInSemester(this.parseDate(cell), cell)];
    const weekdays = parseWeekdays(row.getCell('weekday'), this.log);
    return field === 'weeks'
      ? this.listWeekDates(cell, weekdays)
      : this.listRangeDates(row, weekdays);
  }

  /**
   * Some registrars number weeks through the academic year. Once every row is read, this asks for
   * the first week's number if the file's weeks fit the semester only under another numbering.
   */
  askFirstWeekNumber(): void {
    const weekNumbers = [...this.cellsByWeekNumber.keys()];
    const [lowest, highest] = [Math.min(...weekNumbers), Math.max(...weekNumbers)];
    const cell = this.cellsByWeekNumber.get(highest);
    if (!cell || highest <= this.weekCount || highest - lowest >= this.weekCount) return;
    const choices = listIntegers(highest - this.weekCount + 1, lowest).map(String);
    this.log.addQuestion('firstWeekNumber', cell, choices);
  }

  private requireInSemester(date: string, cell: Cell): string {
    if (date < this.semester.start || date > this.semester.end) {
      throw new CellError('date_outside_semester', cell, { date });
    }
    return date;
  }

  private listWeekDates(cell: Cell, weekdays: number[]): string[] {
    const weekNumbers = parseNumberList(cell, 'invalid_weeks');
    for (const weekNumber of weekNumbers) this.cellsByWeekNumber.set(weekNumber, cell);
    const firstWeekNumber = Number(this.log.answers.firstWeekNumber ?? 1);
    return weekdays.flatMap((weekday) =>
      weekNumbers.map((weekNumber) => {
        const date = this.weekDates[(weekNumber - firstWeekNumber) * 7 + weekday - 1];
        if (date !== undefined) return this.requireInSemester(date, cell);
        const weekCell = { ...cell, value: String(weekNumber) };
        throw new CellError('week_outside_semester', weekCell, { limit: this.weekCount });
      }),
    );
  }

  /** The interval counts from the first date of the range that falls on the weekday. */
  private listRangeDates(row: TimetableRow, weekdays: number[]): string[] {
    const [firstCell, lastCell] = [row.getCell('firstDate'), row.getCell('lastDate')];
    const [firstDate, lastDate] = [this.parseDate(firstCell), this.parseDate(lastCell)];
    if (lastDate < firstDate) throw new CellError('end_before_start', lastCell);
    const intervalCell = row.getCell('weekInterval');
    const weekInterval =
      intervalCell.value === '' ? 1 : parsePositiveInteger(intervalCell, MAX_WEEK_INTERVAL);

    const dates: string[] = [];
    for (const weekday of weekdays) {
      let date = addDays(firstDate, (weekday - getWeekday(firstDate) + 7) % 7);
      for (; date <= lastDate; date = addDays(date, weekInterval * 7)) {
        dates.push(this.requireInSemester(date, date < this.semester.start ? firstCell : lastCell));
      }
    }
    if (dates.length === 0) throw new CellError('no_matching_date', row.getCell('weekday'));
    return dates;
  }
}
