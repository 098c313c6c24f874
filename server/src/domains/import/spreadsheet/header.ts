import type { Language } from '../../../core/language.ts';
import { createIssue } from '../issue-log.ts';
import type { Issue } from '../schemas.ts';
import { locateCell } from './cell.ts';
import { listTexts, type Sheet, type SheetRow } from './sheet.ts';
import { foldText } from './text.ts';
import { findWeekdayByName } from './weekdays.ts';

/** The header is among this many non-blank rows at the top of a sheet. */
const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_HEADER_LENGTH = 100;

/** A column's headers in each language. The template uses the first; an earlier one is preferred. */
export type ColumnHeaders = Record<Language, [string, ...string[]]>;

export interface TableFormat<Field extends string> {
  columns: Record<Field, ColumnHeaders>;
  listMissingFields: (hasColumn: (field: Field) => boolean) => Field[];
}

interface Column {
  index: number;
  header: string;
  rank: number;
  /** Of a second column with the same header. */
  duplicateIndex?: number;
}

export interface Header<Field> {
  row: SheetRow;
  columns: Map<Field, Column>;
}

/** `Mã_GV`, `MÃ GV (*)` and `ma gv` have the same key. */
function getHeaderKey(header: string): string {
  return foldText(header.slice(0, MAX_HEADER_LENGTH)).replace(/\(.*\)|[^a-z0-9]/g, '');
}

function findPrintedGrid(sheetName: string, rows: SheetRow[]): Issue | undefined {
  for (const row of rows) {
    const weekdays = listTexts(row).map(findWeekdayByName);
    if (new Set(weekdays.filter(Boolean)).size >= 3) {
      return createIssue('printed_grid', locateCell(sheetName, row, weekdays.findIndex(Boolean)));
    }
  }
  return undefined;
}

export class HeaderMatcher<Field extends string> {
  private readonly fieldsByKey = new Map<string, { field: Field; rank: number }>();

  constructor(private readonly format: TableFormat<Field>) {
    for (const field in format.columns) {
      for (const headers of Object.values(format.columns[field])) {
        headers.forEach((header, rank) =>
          this.fieldsByKey.set(getHeaderKey(header), { field, rank }),
        );
      }
    }
  }

  matchColumns(headers: string[]): Map<Field, Column> {
    const columns = new Map<Field, Column>();
    for (const [index, header] of headers.entries()) {
      const match = header === '' ? undefined : this.fieldsByKey.get(getHeaderKey(header));
      if (!match) continue;
      const column = columns.get(match.field);
      if (!column || match.rank < column.rank) {
        columns.set(match.field, { index, header, rank: match.rank });
      } else if (foldText(header) === foldText(column.header)) {
        column.duplicateIndex = index;
      }
    }
    return columns;
  }

  /** Returns the sheet's header, or the issue that explains why it has none. */
  findHeader({ name, rows }: Sheet, language: Language): Header<Field> | Issue {
    const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
    let issue = createIssue(
      'header_not_found',
      locateCell(name, rows[0] ?? { number: 1, cells: [] }, 0),
    );
    let bestColumnCount = 1;
    for (const row of topRows) {
      const columns = this.matchColumns(listTexts(row));
      const [missingField] = this.format.listMissingFields((field) => columns.has(field));
      if (missingField === undefined) return { row, columns };
      if (columns.size <= bestColumnCount) continue;
      bestColumnCount = columns.size;
      const [value] = this.format.columns[missingField][language];
      issue = createIssue('column_missing', { ...locateCell(name, row, row.cells.length), value });
    }
    return findPrintedGrid(name, topRows) ?? issue;
  }
}
