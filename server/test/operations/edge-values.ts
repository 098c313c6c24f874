export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const NUL_TEXT = 'a\0b';
const HUGE_TEXT = 'a'.repeat(100_000);
const IMPOSSIBLE_DATES = ['2027-02-30', '0000-01-01'];

export const TEXTS = [NUL_TEXT, HUGE_TEXT, '', ' ', '\ud800', '\u0301', `'"\\%_;--`, '__proto__'];
export const NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 15, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
export const DATES = [
  ...IMPOSSIBLE_DATES,
  '1900-01-01',
  '2027-02-28',
  '2027-03-01',
  '2028-02-29',
  '2099-12-31',
  '9999-12-31',
];
export const INSTANTS = DATES.flatMap((date) => [
  `${date}T00:00:00Z`,
  `${date}T23:59:59.999-23:59`,
]);
export const MONTHS_AND_TIMES = [...DATES.map((date) => date.slice(0, 7)), '00:00', '23:59'];
export const MISTYPED_VALUES = [undefined, null, NUL_TEXT, [[]]];

/** Each is tried in every field of its type, whatever the seed. */
export const MANDATORY_VALUES = [
  NUL_TEXT,
  HUGE_TEXT,
  UNKNOWN_ID,
  Number.MAX_SAFE_INTEGER,
  ...IMPOSSIBLE_DATES.flatMap((date) => [date, `${date}T00:00:00Z`]),
];

/** Sort keys of the shapes that the lists use. */
export const CURSORS = [
  ...NUMBERS.flatMap((number) => [[number], ['2027-03-01T00:00:00Z', number]]),
  ...TEXTS.flatMap((text) => [
    [text, UNKNOWN_ID],
    [true, text, text, UNKNOWN_ID],
  ]),
  ...DATES.map((date) => [date, UNKNOWN_ID]),
  ...INSTANTS.flatMap((instant) => [
    [instant, UNKNOWN_ID],
    [true, instant, UNKNOWN_ID],
  ]),
].map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

/** Distinct multi-byte characters, which PostgreSQL cannot compress to fit an index row. */
export function buildIncompressibleText(length: number) {
  const codePoints = Array.from({ length }, (_item, index) => 0x4e00 + ((index * 7919) % 20_000));
  return String.fromCodePoint(...codePoints);
}
