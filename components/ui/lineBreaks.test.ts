import { joinAtDashes, joinShortParts } from './lineBreaks';

test.each([
  ['Fri 19 Mar · 1 day', 'Fri_19_Mar_· 1_day'],
  ['Faculty of Mathematics · Fri 19 Mar', 'Faculty of Mathematics_· Fri_19_Mar'],
  ['No tasks', 'No tasks'],
])('joinShortParts turns "%s" into "%s"', (text, expectedText) => {
  expect(joinShortParts(text).replaceAll('\u00A0', '_')).toBe(expectedText);
});

test('joinAtDashes joins codes and time ranges, and not words', () => {
  expect(joinAtDashes('Make-up 17:30–20:00 B2-207').replaceAll('\u2060', '_')).toBe(
    'Make-up 17:30–_20:00 B2-_207',
  );
});
