import { addDays } from '../src/domain/calendarDate';

const STATES = ['NY', 'FL', 'NJ', 'CA', 'TX'];

/** Returns a file of distinct one-day trips, five on each date from January 1, 2022. */
export function generateTripsCsv(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const date = addDays('2022-01-01', Math.floor(index / STATES.length));
    return `${date},${date},${STATES[index % STATES.length]}`;
  });
  return ['Start,End,State', ...rows].join('\n');
}
