import { buildAnswer, buildFormField } from '@/testing/fixtures/process';

import { buildAnswersSchema, buildAnswerValues } from './answerForm';

function parseAnswer(field, value) {
  return buildAnswersSchema([buildFormField(field)]).safeParse({ formData: { item: value } });
}

test.each([
  ['number', '7,25', 7.25],
  ['boolean', false, false],
  ['file', { id: 'file-1', name: 'quote.pdf' }, 'file-1'],
  ['staff', { id: 'staff-1', fullName: 'Yến' }, 'staff-1'],
])('a %s value %j is sent as %j', (type, value, expected) => {
  expect(parseAnswer({ type }, value).data).toEqual({ formData: { item: expected } });
});

test.each(['150.000', '1,500'])('%s is refused instead of being read as a decimal', (text) => {
  expect(parseAnswer({ type: 'number' }, text).success).toBe(false);
});

test('a blank optional number is sent as null', () => {
  const { data } = parseAnswer({ type: 'number', required: false }, ' ');
  expect(data).toEqual({ formData: { item: null } });
});

test('a previous answer is dropped when the type of its field has changed', () => {
  const values = buildAnswerValues([buildFormField({ type: 'date' })], [buildAnswer()]);
  expect(values.formData).toEqual({ item: '' });
});

test('a previous choice is dropped when it is no longer an option', () => {
  const field = buildFormField({ type: 'select', options: ['Laptop'] });
  const values = buildAnswerValues([field], [buildAnswer({ type: 'select' })]);
  expect(values.formData).toEqual({ item: '' });
});
