import { getResidencyStatus, isHigherStatus } from './residencyStatus';

test.each([
  [152, 'safe'],
  [153, 'approaching'],
  [182, 'approaching'],
  [183, 'reached'],
])('%i of 183 days with a margin of 30 is %s', (dayCount, expectedStatus) => {
  expect(getResidencyStatus(dayCount, 183, 30)).toBe(expectedStatus);
});

test('a margin above the threshold makes the first day approaching', () => {
  expect(getResidencyStatus(1, 10, 30)).toBe('approaching');
});

test.each([
  ['approaching', 'safe', true],
  ['reached', 'approaching', true],
  ['reached', 'reached', false],
  ['safe', 'reached', false],
] as const)('%s is higher than %s: %s', (status, otherStatus, expected) => {
  expect(isHigherStatus(status, otherStatus)).toBe(expected);
});
