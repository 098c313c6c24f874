import { emailSchema } from '../../../core/schemas.ts';
import { staffFieldsSchema } from '../../staff/schemas.ts';
import { unitSchema } from '../../unit/schemas.ts';
import { forEachYielding } from '../collections.ts';
import { CellError, createIssue, type IssueLog } from '../issue-log.ts';
import type { StaffField } from '../schemas.ts';
import {
  type Cell,
  getIntegerText,
  parseCode,
  parseText,
  requireValue,
} from '../spreadsheet/cell.ts';
import { createDateParser, type DateParser } from '../spreadsheet/dates.ts';
import type { TableRow } from '../spreadsheet/table.ts';
import type { StaffColumn } from './format.ts';

const fieldSchemas = staffFieldsSchema.shape;

const VIETNAM_TIME_ZONES = ['Asia/Ho_Chi_Minh', 'Asia/Saigon'];
/** A Vietnamese mobile or landline number without the 0 that always precedes it. */
const UNPREFIXED_VIETNAM_PHONE_PATTERN = /^([35789]\d{8}|2\d{9})$/;

/** An empty string is a blank cell. `unit` is the unit's name. */
export type StaffValues = Record<StaffField, string>;

export interface StaffRecord {
  row: TableRow<StaffColumn>;
  values: StaffValues;
  startDate: string;
}

interface ParserContext {
  log: IssueLog;
  timeZone: string;
  parseDate: DateParser;
}

function getNameCell(row: TableRow<StaffColumn>): Cell {
  const cell = row.getCell(row.getPreferredField('fullName', 'leadingName'));
  const trailingName = row.getCell('trailingName').value;
  // Lists that are sorted by given name repeat it beside the full name.
  const isComplete = row.getCell('fullName').value.endsWith(trailingName);
  return isComplete ? cell : { ...cell, value: `${cell.value} ${trailingName}`.trim() };
}

/** Tells a person, even an incomplete one, from a group heading, a total or a signature. */
function isStaffRow(row: TableRow<StaffColumn>): boolean {
  if (row.getCell('email').value.includes('@')) return true;
  const code = row.getCell('staffCode').value;
  const hasCode = /\d/.test(code) && !code.includes(' ');
  const hasName = /\p{Letter}/u.test(getNameCell(row).value);
  const hasUnit = /\p{Letter}/u.test(row.getCell('unit').value);
  return (hasCode && (hasName || hasUnit)) || (code !== '' && hasName && hasUnit);
}

function parseName(cell: Cell, row: TableRow<StaffColumn>, log: IssueLog): string {
  const nextCell = row.findUnnamedCellAfter('fullName');
  const isContinued =
    nextCell?.value && log.requireAnswer('unnamedColumn', nextCell) === 'given_name';
  const value = isContinued ? `${cell.value} ${nextCell.value}` : cell.value;
  return parseText({ ...cell, value }, fieldSchemas.fullName);
}

function parseEmail(cell: Cell): string {
  const result = emailSchema.safeParse(requireValue(cell).value);
  if (!result.success) throw new CellError('invalid_email', cell);
  return result.data;
}

function parsePhone(cell: Cell, { log, timeZone }: ParserContext): string {
  const phone = parseText({ ...cell, value: getIntegerText(cell) }, fieldSchemas.phone.unwrap());
  const hasLostZero = VIETNAM_TIME_ZONES.includes(timeZone)
    ? UNPREFIXED_VIETNAM_PHONE_PATTERN.test(phone)
    : typeof cell.rawValue === 'number' && log.requireAnswer('phoneZero', cell) === 'restore';
  return hasLostZero ? `0${phone}` : phone;
}

/** Logs the error of every invalid cell, and returns undefined if there is one. */
function parseRecord(row: TableRow<StaffColumn>, context: ParserContext): StaffRecord | undefined {
  let isValid = true;
  const parseCell = (cell: Cell, parseValue: (cell: Cell) => string): string => {
    const value = context.log.catchCellError(() => parseValue(requireValue(cell)));
    isValid &&= value !== undefined;
    return value ?? '';
  };
  const parseOptional = (field: StaffColumn, parseValue: (cell: Cell) => string): string => {
    const cell = row.getCell(field);
    return cell.value === '' ? '' : parseCell(cell, parseValue);
  };
  const values = {
    staffCode: parseCell(row.getCell('staffCode'), (cell) =>
      parseCode(cell, fieldSchemas.staffCode),
    ),
    fullName: parseCell(getNameCell(row), (cell) => parseName(cell, row, context.log)),
    email: parseCell(row.getCell('email'), parseEmail),
    unit: parseCell(row.getCell('unit'), (cell) => parseText(cell, unitSchema.shape.name)),
    title: parseOptional('title', (cell) => parseText(cell, fieldSchemas.title.unwrap())),
    degree: parseOptional('degree', (cell) => parseText(cell, fieldSchemas.degree.unwrap())),
    phone: parseOptional('phone', (cell) => parsePhone(cell, context)),
    dateOfBirth: parseOptional('dateOfBirth', context.parseDate),
    address: parseOptional('address', (cell) =>
      parseText(cell, fieldSchemas.address.unwrap().unwrap()),
    ),
  };
  const startDate = parseOptional('startDate', context.parseDate);
  return isValid ? { row, values, startDate } : undefined;
}

export async function parseStaffRecords(
  rows: TableRow<StaffColumn>[],
  timeZone: string,
  now: Date,
  log: IssueLog,
): Promise<StaffRecord[]> {
  const staffRows: TableRow<StaffColumn>[] = [];
  await forEachYielding(rows, (row) => {
    if (isStaffRow(row)) staffRows.push(row);
    else log.skippedRows.addIssue(createIssue('not_a_record', row.getFirstFilledCell()));
  });
  const parseDate = await createDateParser(staffRows, ['dateOfBirth', 'startDate'], now, log);
  const records: StaffRecord[] = [];
  await forEachYielding(staffRows, (row) => {
    const record = parseRecord(row, { log, timeZone, parseDate });
    if (record) records.push(record);
  });
  return records;
}
