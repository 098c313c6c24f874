import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import escapeHtml from 'escape-html';
import { Zip, ZipDeflate } from 'fflate';

import {
  getColumnName,
  getSheetPath,
  MAIN_NAMESPACE,
  renderPackageParts,
  renderSheetStart,
  SHARED_STRINGS_PATH,
  SHEET_END,
  type SheetLayout,
} from './xlsx-parts.ts';
import { type CellStyle, getStyleIndex } from './xlsx-styles.ts';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const COMPRESSION_LEVEL = 1;
const DEFAULT_ROW_HEIGHT_PT = 20;

export interface Cell {
  /** A string is always stored as text, never as a formula or a number. */
  value: string | number;
  style: CellStyle;
}

/** Replaces what XML cannot hold, and protects `_xHHHH_`, which a reader would decode. */
function escapeCellText(text: string): string {
  return escapeHtml(text)
    .replace(/(?!\n)[\p{Control}\p{Noncharacter_Code_Point}]/gu, ' ')
    .replace(/_(?=x[\dA-Fa-f]{4}_)/g, '_x005F_');
}

/**
 * Compresses rows as they are appended. write-excel-file serializes a whole workbook in one
 * synchronous call, which for a university's timesheet would block the event loop for seconds.
 */
export class XlsxWriter {
  private readonly output = new PassThrough();
  private readonly zip = new Zip((error, chunk, isFinal) => {
    if (error) throw error;
    this.output.write(chunk);
    if (isFinal) this.output.end();
  });
  private readonly sheets = new Map<string, { part: ZipDeflate; rowCount: number }>();
  private readonly stringsPart: ZipDeflate;
  private readonly stringIndexes = new Map<string, number>();
  private unwrittenStringsXml = '';

  constructor(layouts: SheetLayout[]) {
    for (const [path, xml] of Object.entries(renderPackageParts(layouts))) {
      this.startPart(path, '').push(Buffer.from(xml), true);
    }
    for (const [index, layout] of layouts.entries()) {
      const part = this.startPart(getSheetPath(index), renderSheetStart(layout));
      this.sheets.set(layout.name, { part, rowCount: 0 });
    }
    this.stringsPart = this.startPart(SHARED_STRINGS_PATH, `<sst xmlns="${MAIN_NAMESPACE}">`);
  }

  appendRows(sheetName: string, rows: Cell[][], heightPt = DEFAULT_ROW_HEIGHT_PT): void {
    const sheet = this.sheets.get(sheetName);
    if (!sheet) throw new Error(`sheetName ${sheetName} is not in layouts`);
    let xml = '';
    for (const cells of rows) {
      sheet.rowCount += 1;
      const cellsXml = this.renderCells(cells, sheet.rowCount);
      xml += `<row r="${sheet.rowCount}" ht="${heightPt}" customHeight="1">${cellsXml}</row>`;
    }
    sheet.part.push(Buffer.from(xml));
    this.stringsPart.push(Buffer.from(this.unwrittenStringsXml));
    this.unwrittenStringsXml = '';
  }

  finishFile(): Promise<Buffer> {
    for (const { part } of this.sheets.values()) part.push(Buffer.from(SHEET_END), true);
    this.stringsPart.push(Buffer.from('</sst>'), true);
    this.zip.end();
    return buffer(this.output);
  }

  private startPart(path: string, xml: string): ZipDeflate {
    const part = new ZipDeflate(path, { level: COMPRESSION_LEVEL });
    this.zip.add(part);
    part.push(Buffer.from(XML_DECLARATION + xml));
    return part;
  }

  private internString(text: string): number {
    let index = this.stringIndexes.get(text);
    if (index === undefined) {
      index = this.stringIndexes.size;
      this.stringIndexes.set(text, index);
      this.unwrittenStringsXml += `<si><t xml:space="preserve">${escapeCellText(text)}</t></si>`;
    }
    return index;
  }

  private renderCells(cells: Cell[], rowNumber: number): string {
    const elements = cells.map(({ value, style }, index) => {
      const attributes = `r="${getColumnName(index)}${rowNumber}" s="${getStyleIndex(style)}"`;
      return typeof value === 'number'
        ? `<c ${attributes}><v>${value}</v></c>`
        : `<c ${attributes} t="s"><v>${this.internString(value)}</v></c>`;
    });
    return elements.join('');
  }
}
