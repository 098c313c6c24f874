import { suggestNextPeriod } from './periods';

test('the next period repeats the length and the shortest break', () => {
  const periods = [
    { number: 1, start: '10:00', end: '10:50' },
    { number: 2, start: '10:55', end: '11:45' },
    { number: 3, start: '13:00', end: '13:50' },
  ];
  expect(suggestNextPeriod(periods)).toEqual({ number: 4, start: '13:55', end: '14:45' });
});

test('a suggestion ends within the day', () => {
  expect(suggestNextPeriod([{ number: 1, start: '22:30', end: '23:30' }]).end).toBe('23:59');
});
