import { countCharacters, formatCount } from './text';

test.each([
  [0, '0 days'],
  [1, '1 day'],
  [5000, '5,000 days'],
])('formats a count of %i as %s', (count, expectedText) => {
  expect(formatCount(count, 'day')).toBe(expectedText);
});

test('uses an irregular plural', () => {
  expect(formatCount(2, 'city', 'cities')).toBe('2 cities');
});

test.each([
  ['abc', 3],
  ['🗽', 1],
  ['🇺🇸', 2],
])('counts %s as %i code points', (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});
