import { DateTime } from 'luxon';

import { DAY_MS } from '../../../../core/dates.ts';
import type { RawValue } from '../text.ts';
import type { Attributes, XmlArchive } from './archive.ts';
import { RichTextBuilder, unescapeText } from './strings.ts';

const MAX_COLUMN_COUNT = 16_384;

/** What the cells of every sheet refer to. */
export interface CellContext {
  sharedStrings: string[];
  dateStyleIndexes: Set<number>;
  /** The timestamp of the serial number 0. */
  epochMs: number;
}

/** The reference `AB7` has the index 27. */
function parseColumnIndex(reference: string): number {
  let columnNumber = 0;
  for (const character of reference) {
    if (character < 'A' || character > 'Z') break;
    columnNumber = columnNumber * 26 + character.charCodeAt(0) - 'A'.charCodeAt(0) + 1;
  }
  if (columnNumber < 1 || columnNumber > MAX_COLUMN_COUNT) {
    throw new Error(`cell reference ${reference} is invalid`);
  }
  return columnNumber - 1;
}

function parseRowNumber(reference: string): number {
  if (!/^[1-9]\d{0,6}$/.test(reference)) throw new Error(`row number ${reference} is invalid`);
  return Number(reference);
}

function convertToValue(
  text: string,
  { t: type = 'n', s: styleIndex = '0' }: Attributes,
  { sharedStrings, dateStyleIndexes, epochMs }: CellContext,
): RawValue {
  if (text === '') return null;
  switch (type) {
    case 'n': {
      const number = Number(text);
      if (Number.isNaN(number)) return text;
      const isDate = dateStyleIndexes.has(Number(styleIndex));
      return isDate ? new Date(epochMs + Math.round(number * DAY_MS)) : number;
    }
    case 's': {
      const sharedString = sharedStrings[Number(text)];
      if (sharedString === undefined) throw new Error(`shared string ${text} is missing`);
      return sharedString;
    }
    case 'd':
      return DateTime.fromISO(text, { zone: 'utc' }).toJSDate();
    case 'b':
      return text === '1' || text === 'true';
    case 'str':
      return unescapeText(text);
    default:
      return text;
  }
}

/** Calls `addRow` for each row of a sheet. A row or cell without a reference follows the last. */
export function readRows(
  archive: XmlArchive,
  partPath: string,
  context: CellContext,
  addRow: (rowNumber: number, values: RawValue[]) => void,
): Promise<void> {
  const inlineString = new RichTextBuilder();
  let rowNumber = 0;
  let columnIndex = -1;
  let cellAttributes: Attributes = {};
  let values: RawValue[] = [];

  function setValue(text: string): void {
    const value = convertToValue(text, cellAttributes, context);
    if (value === null || value === '') return;
    while (values.length < columnIndex) values.push(null);
    values[columnIndex] = value;
  }

  return archive.parsePart(partPath, {
    openElement(name, getAttributes) {
      if (name === 'c') {
        cellAttributes = getAttributes();
        const { r: reference } = cellAttributes;
        columnIndex = reference ? parseColumnIndex(reference) : columnIndex + 1;
      } else if (name === 'row') {
        const { r: reference } = getAttributes();
        rowNumber = reference ? parseRowNumber(reference) : rowNumber + 1;
        columnIndex = -1;
        values = [];
      } else {
        inlineString.openElement(name);
      }
    },
    closeElement(name, text) {
      if (name === 'v') setValue(text);
      else if (name === 'is') setValue(inlineString.takeText());
      else if (name === 'row') addRow(rowNumber, values);
      else inlineString.closeElement(name, text);
    },
  });
}
