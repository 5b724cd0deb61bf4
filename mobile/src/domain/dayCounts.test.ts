import { readContractFile } from '../../test/contract';
import { runInTimeZone } from '../../test/timeZones';
import { countDaysByState } from './dayCounts';
import type { Stay } from './trip';

interface DayCountCase {
  name: string;
  year: number;
  trips: Stay[];
  expectedDays: Record<string, number>;
}

const CASES: DayCountCase[] = JSON.parse(readContractFile('day_count_cases.json'));

describe.each([
  ['UTC', 0],
  ['America/New_York', 300],
  ['Pacific/Honolulu', 600],
  ['Pacific/Auckland', -780],
])('in %s', (timeZone, expectedOffsetMinutes) => {
  test('Date uses the offset of that zone', () => {
    const offsetMinutes = runInTimeZone(timeZone, () => new Date('2026-01-15').getTimezoneOffset());

    expect(offsetMinutes).toBe(expectedOffsetMinutes);
  });

  test.each(CASES)('counts $name', ({ trips, year, expectedDays }) => {
    const dayCounts = runInTimeZone(timeZone, () => countDaysByState(trips, year));

    expect(Object.fromEntries(dayCounts)).toEqual(expectedDays);
  });
});
