const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';
const SEPARATOR = ' · ';
/** The length of the longest Vietnamese date. A longer part can exceed a line of a narrow row. */
const MAX_UNBROKEN_LENGTH = 16;

/** Makes metadata break after a middle dot, and not inside a short part such as a date. */
export function joinShortParts(text: string): string {
  if (!text.includes(SEPARATOR)) return text;
  return text
    .split(SEPARATOR)
    .map((part) =>
      part.length > MAX_UNBROKEN_LENGTH ? part : part.replaceAll(' ', NO_BREAK_SPACE),
    )
    .join(`${NO_BREAK_SPACE}· `);
}

/** Prevents a break after the dash of a room, a section code or a time range. */
export function joinAtDashes(text: string): string {
  return text.replace(/\d[-–](?=\w)/g, `$&${WORD_JOINER}`);
}
