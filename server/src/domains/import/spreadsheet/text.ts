/** A Date holds the cell's calendar date and clock time in its UTC fields. */
export type RawValue = string | number | boolean | Date | null;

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
      .replace(/[\p{Format}\p{Surrogate}]/gu, '')
      .replace(/[\s\p{Control}]+/gu, ' ')
      .trim()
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

/** Removes letter case, and the leading zeros that a numeric cell loses, for comparison. */
export function foldCode(code: string): string {
  return code.toLowerCase().replace(/^0+(?=[1-9]\d*$)/, '');
}
