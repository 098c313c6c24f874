import path from 'node:path';

import type { Language } from '../../../core/language.ts';
import type { Upload } from '../../file/transfer.ts';
import { forEachYielding } from '../collections.ts';
import { createIssue, type IssueLog } from '../issue-log.ts';
import type { Issue } from '../schemas.ts';
import { type Cell, locateCell } from './cell.ts';
import { readCsv } from './csv.ts';
import { type Header, HeaderMatcher, type TableFormat } from './header.ts';
import { listTexts, type Sheet, type SheetRow } from './sheet.ts';
import { readXlsx } from './xlsx/reader.ts';

const TEXT_EXTENSIONS = ['.csv', '.tsv', '.txt'];

/** A row below a header, whose cells are addressed by field. */
export class TableRow<Field> {
  constructor(
    private readonly sheetName: string,
    private readonly header: Header<Field>,
    private readonly row: SheetRow,
  ) {}

  hasColumn(field: Field): boolean {
    return this.header.columns.has(field);
  }

  /** A column that the sheet lacks gives an empty cell. */
  getCell(field: Field): Cell {
    const column = this.header.columns.get(field);
    return locateCell(
      this.sheetName,
      this.row,
      column?.index ?? this.row.cells.length,
      column?.header,
    );
  }

  /** Returns the first of `fields` that has a value, or else the first that has a column. */
  getPreferredField<Choice extends Field>(...fields: [Choice, ...Choice[]]): Choice {
    const presentFields = fields.filter((field) => this.hasColumn(field));
    const [firstField = fields[0]] = presentFields;
    if (presentFields.length < 2) return firstField;
    return presentFields.find((field) => this.getCell(field).value !== '') ?? firstField;
  }

  /** Returns the next cell if its column has no header, as under a header merged across both. */
  findUnnamedCellAfter(field: Field): Cell | undefined {
    const column = this.header.columns.get(field);
    if (!column || this.header.row.cells[column.index + 1]?.text) return undefined;
    return locateCell(this.sheetName, this.row, column.index + 1);
  }

  getFirstFilledCell(): Cell {
    const index = this.row.cells.findIndex(({ text }) => text !== '');
    return locateCell(this.sheetName, this.row, Math.max(index, 0));
  }

  /** Printed lists repeat the header on each page. */
  isRepeatedHeader(): boolean {
    for (const [field, { header }] of this.header.columns) {
      if (this.getCell(field).value !== header) return false;
    }
    return true;
  }
}

function logUnusedColumns<Field>(
  sheetName: string,
  { row, columns }: Header<Field>,
  log: IssueLog,
): void {
  const usedIndexes = new Set<number>();
  for (const { index, duplicateIndex } of columns.values()) {
    usedIndexes.add(index);
    if (duplicateIndex === undefined) continue;
    log.errors.addIssue(
      createIssue('column_duplicate', locateCell(sheetName, row, duplicateIndex)),
    );
  }
  for (const [index, header] of listTexts(row).entries()) {
    if (header !== '' && !usedIndexes.has(index)) log.ignoredColumns.add(header);
  }
}

/** Returns the data rows of every sheet that has the columns of `format`. */
export async function readTableRows<Field extends string>(
  upload: Upload,
  format: TableFormat<Field>,
  language: Language,
  log: IssueLog,
): Promise<TableRow<Field>[]> {
  const matcher = new HeaderMatcher(format);
  const sheets = TEXT_EXTENSIONS.includes(path.extname(upload.name).toLowerCase())
    ? await readCsv(upload, (values) => matcher.matchColumns(values).size, log)
    : await readXlsx(upload.temporaryPath);
  if (sheets.length === 0) sheets.push({ name: upload.name, rows: [] });

  const tables: (Sheet & { header: Header<Field> })[] = [];
  const sheetIssues: Issue[] = [];
  await forEachYielding(sheets, (sheet) => {
    const result = matcher.findHeader(sheet, language);
    if ('code' in result) sheetIssues.push(result);
    else tables.push({ ...sheet, header: result });
  });
  // A workbook often holds notes or summaries beside the table.
  const sheetIssueList = tables.length > 0 ? log.skippedSheets : log.errors;
  for (const issue of sheetIssues) sheetIssueList.addIssue(issue);

  const tableRows: TableRow<Field>[] = [];
  for (const { name, rows, header } of tables) {
    logUnusedColumns(name, header, log);
    await forEachYielding(rows, (row) => {
      const tableRow = new TableRow(name, header, row);
      if (row.number > header.row.number && !tableRow.isRepeatedHeader()) tableRows.push(tableRow);
    });
  }
  return tableRows;
}
