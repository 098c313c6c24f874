/** A Date holds the cell's calendar date and clock time in its UTC fields. */
export type RawValue = string | number | boolean | Date | null;

/** A spreadsheet stores a date as the number of days since this one. */
export const SERIAL_NUMBER_EPOCH = '1899-12-30';

const FULL_WIDTH_PATTERN = /[\uFF01-\uFF5E]/g;
export const FORMULA_ERROR_PATTERN = /^#(N\/A|NAME\?|DIV\/0!|GETTING_DATA|[A-Z]+!)$/i;
const CLEAN_ASCII_PATTERN = /^[\w@.:/-]*$/;

/** Returns NFC text with single spaces, without invisible characters and text markers. */
export function convertToText(rawValue: RawValue): string {
  if (rawValue instanceof Date) {
    return Number.isNaN(rawValue.getTime()) ? '#####' : rawValue.toISOString().slice(0, 10);
  }
  const text = String(rawValue ?? '');
  if (CLEAN_ASCII_PATTERN.test(text)) return text;
  return (
    text
      // The two joiners are part of the spelling in some scripts.
      .replace(/(?!\p{Join_Control})[\p{Format}\p{Surrogate}]/gu, '')
      .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
      .replace(/[\s\p{Control}]+/gu, ' ')
      .trim()
      .replace(FORMULA_ERROR_PATTERN, '')
      // Exports write '0123 or ="0123" to keep a leading zero.
      .replace(/^'(?=[\d+])|^="(.*)"$/, '$1')
      .normalize('NFC')
  );
}

/** Removes letter case and accents, for comparison. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .replace(/[đð]/g, 'd');
}

/** Removes letter case, and the leading zeros and thousands points of a number, for comparison. */
export function foldCode(code: string): string {
  const ungroupedCode = /^\d{1,3}(\.\d{3})+$/.test(code) ? code.replaceAll('.', '') : code;
  return ungroupedCode.toLowerCase().replace(/^0+(?=[1-9]\d*$)/, '');
}
