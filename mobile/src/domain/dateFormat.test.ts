import {
  formatDate,
  formatDateRange,
  formatDateRangeWithYear,
  formatWeekdayDate,
} from './dateFormat';

test('formats a date with its year', () => {
  expect(formatDate('2027-09-04')).toBe('Sep 4, 2027');
});

test('formats a date with its weekday', () => {
  expect(formatWeekdayDate('2027-09-24')).toBe('Fri, Sep 24');
});

test.each([
  ['2027-10-04', 'Oct 4'],
  ['2027-10-29', 'Oct 4 – 29'],
  ['2027-11-03', 'Oct 4 – Nov 3'],
  ['2028-10-01', 'Oct 4, 2027 – Oct 1, 2028'],
])('formats the range from 2027-10-04 to %s as %s', (endDate, expectedText) => {
  expect(formatDateRange({ startDate: '2027-10-04', endDate })).toBe(expectedText);
});

test.each([
  ['2027-10-29', 'Oct 4 – 29, 2027'],
  ['2028-01-02', 'Oct 4, 2027 – Jan 2, 2028'],
])('names each year once in the range from 2027-10-04 to %s', (endDate, expectedText) => {
  expect(formatDateRangeWithYear({ startDate: '2027-10-04', endDate })).toBe(expectedText);
});
