import escapeHtml from 'escape-html';

import { renderStyles } from './xlsx-styles.ts';

// The fixed XML of an XLSX package (ECMA-376, SpreadsheetML).

const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const WORKBOOK_PATH = 'xl/workbook.xml';
const STYLES_PATH = 'xl/styles.xml';
export const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export interface SheetLayout {
  name: string;
  /** In characters. */
  columnWidths: number[];
  /** These rows stay visible while scrolling, and repeat on every printed page. */
  frozenRowCount: number;
  frozenColumnCount: number;
}

export function getSheetPath(sheetIndex: number): string {
  return `xl/worksheets/sheet${sheetIndex + 1}.xml`;
}

/** Returns `A` for 0 and `AA` for 26. `columnIndex` is at most 701. */
export function getColumnName(columnIndex: number): string {
  const prefixIndex = Math.floor(columnIndex / ALPHABET.length) - 1;
  return ALPHABET.charAt(prefixIndex) + ALPHABET.charAt(columnIndex % ALPHABET.length);
}

export function renderSheetStart({
  columnWidths,
  frozenRowCount,
  frozenColumnCount,
}: SheetLayout): string {
  const columns = columnWidths.map(
    (width, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  return `<worksheet xmlns="${MAIN_NAMESPACE}">
    <sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>
    <sheetViews><sheetView showGridLines="0" workbookViewId="0">
      <pane xSplit="${frozenColumnCount}" ySplit="${frozenRowCount}" activePane="bottomRight"
        topLeftCell="${getColumnName(frozenColumnCount)}${frozenRowCount + 1}" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${columns.join('')}</cols>
    <sheetData>`;
}

/** Prints on A4 in landscape, one page wide. */
export const SHEET_END = `</sheetData>
  <pageMargins left="0.4" right="0.4" top="0.5" bottom="0.5" header="0.3" footer="0.3"/>
  <pageSetup paperSize="9" orientation="landscape" fitToHeight="0"/></worksheet>`;

function renderRelationships(parts: { type: string; target: string }[]): string {
  const relationships = parts.map(
    ({ type, target }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${relationships.join('')}</Relationships>`;
}

function renderWorkbook(layouts: SheetLayout[]): string {
  const sheets = layouts.map(
    ({ name }, index) =>
      `<sheet name="${escapeHtml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  const printTitles = layouts.map(
    ({ name, frozenRowCount }, index) =>
      `<definedName name="_xlnm.Print_Titles" localSheetId="${index}">'${escapeHtml(name)}'!$1:$${frozenRowCount}</definedName>`,
  );
  return `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
    <bookViews><workbookView/></bookViews>
    <sheets>${sheets.join('')}</sheets>
    <definedNames>${printTitles.join('')}</definedNames></workbook>`;
}

/** Returns every part except the sheets and the shared strings, keyed by path. */
export function renderPackageParts(layouts: SheetLayout[]): Record<string, string> {
  // The sheets come first, so that their relationship ids match those in renderWorkbook.
  const parts = [
    ...layouts.map((_, index) => ({ type: 'worksheet', path: getSheetPath(index) })),
    { type: 'styles', path: STYLES_PATH },
    { type: 'sharedStrings', path: SHARED_STRINGS_PATH },
  ];
  const contentTypes = [{ type: 'sheet.main', path: WORKBOOK_PATH }, ...parts].map(
    ({ type, path }) =>
      `<Override PartName="/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  return {
    '[Content_Types].xml': `<Types xmlns="${PACKAGE_NAMESPACE}/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>${contentTypes.join('')}</Types>`,
    '_rels/.rels': renderRelationships([{ type: 'officeDocument', target: WORKBOOK_PATH }]),
    'xl/_rels/workbook.xml.rels': renderRelationships(
      parts.map(({ type, path }) => ({ type, target: path.replace('xl/', '') })),
    ),
    [WORKBOOK_PATH]: renderWorkbook(layouts),
    [STYLES_PATH]: `<styleSheet xmlns="${MAIN_NAMESPACE}">${renderStyles()}</styleSheet>`,
  };
}
