import fc from 'fast-check';
import { formatAmount, formatDollars, parseCents } from './money';

test.each([
  ['1,234.5', 123_450],
  ['$1234.50', 123_450],
  [' 1234.50 ', 123_450],
  ['19.99', 1999],
  ['.5', 50],
  ['12.', 1200],
  ['0', 0],
])('parses %j as %i cents', (text, expectedCents) => {
  expect(parseCents(text)).toBe(expectedCents);
});

test.each(['12.345', 'abc', '12,50', '1,2345', '1e3', '-5', '$', '.', ''])('rejects %j', text => {
  expect(parseCents(text)).toBeNull();
});

test('parses every formatted amount back to its cents', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 10_000_000_000 }), cents => {
      expect(parseCents(formatAmount(cents))).toBe(cents);
    }),
  );
});

test.each([
  [825_000, '$8,250'],
  [825_005, '$8,250.05'],
  [0, '$0'],
])('formats %i cents as %s', (cents, expectedText) => {
  expect(formatDollars(cents)).toBe(expectedText);
});
