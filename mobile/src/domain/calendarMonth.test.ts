import { buildTravelLog, buildTrip } from '../../test/builders';
import { buildCalendarDays, type CalendarRecords, splitIntoWeeks } from './calendarMonth';
import { describeDay, formatDayStates } from './calendarText';
import type { StateCode } from './states';

const FIRST_DAY = { startDate: '2026-09-01', endDate: '2026-09-01' };
const NO_RECORDS = { travelLog: buildTravelLog(), detectedStays: [], gaps: [] };

function buildFirstDay(records: Partial<CalendarRecords>, today = '2026-09-24') {
  return buildCalendarDays({ ...NO_RECORDS, ...records }, 2026, 9, today)[0];
}

/** New York is Approaching from its first day; every other state is Safe. */
function buildLogWithStates(states: StateCode[]) {
  const trips = states.map(state => buildTrip({ state, ...FIRST_DAY }));
  return buildTravelLog({ trips, thresholds: { NY: 10 } });
}

test.each<[StateCode[], string]>([
  [[], ''],
  [['FL', 'FL'], 'FL'],
  [['FL', 'NY'], 'NY·FL'],
  [['CT', 'NJ', 'NY'], 'NY+2'],
])('abbreviates trips in %j as "%s", highest status first', (states, expectedText) => {
  const day = buildFirstDay({ travelLog: buildLogWithStates(states) });

  expect(formatDayStates(day)).toBe(expectedText);
});

test('lists the home state last, whatever its status', () => {
  const day = buildFirstDay({
    travelLog: { ...buildLogWithStates(['FL', 'NY']), homeState: 'NY' },
  });

  expect(formatDayStates(day)).toBe('FL·NY');
});

test('marks a detected state with a question mark', () => {
  const day = buildFirstDay({ detectedStays: [{ state: 'CO', ...FIRST_DAY }] });

  expect(formatDayStates(day)).toBe('CO?');
});

test.each<[string, Partial<CalendarRecords>]>([
  ['not logged', { gaps: [FIRST_DAY] }],
  ['New York (Approaching), Florida (Safe)', { travelLog: buildLogWithStates(['FL', 'NY']) }],
  [
    'Outside the US',
    { travelLog: buildTravelLog({ abroadPeriods: [{ id: 'abroad', ...FIRST_DAY }] }) },
  ],
  [
    'Florida (Safe), detected in Colorado but not logged',
    { travelLog: buildLogWithStates(['FL']), detectedStays: [{ state: 'CO', ...FIRST_DAY }] },
  ],
])('describes a date as "%s"', (expectedText, records) => {
  expect(describeDay(buildFirstDay(records))).toBe(`Tuesday, September 1, 2026, ${expectedText}`);
});

test.each([
  ['today', '2026-09-01'],
  ['planned', '2026-08-31'],
])('describes a trip on September 1 as "%s" on %s', (expectedWord, today) => {
  const day = buildFirstDay({ travelLog: buildLogWithStates(['FL']) }, today);

  expect(describeDay(day)).toBe(`Tuesday, September 1, 2026, ${expectedWord}, Florida (Safe)`);
});

test.each([
  { month: 2, expectedWeekCount: 4, expectedColumn: 0 },
  { month: 9, expectedWeekCount: 5, expectedColumn: 2 },
  { month: 8, expectedWeekCount: 6, expectedColumn: 6 },
])(
  'splits month $month of 2026 into $expectedWeekCount full weeks',
  ({ month, expectedWeekCount, expectedColumn }) => {
    const days = buildCalendarDays(NO_RECORDS, 2026, month, '2026-09-24');

    const weeks = splitIntoWeeks(days);

    expect(weeks.map(week => week.length)).toEqual(Array(expectedWeekCount).fill(7));
    expect(weeks[0].indexOf(days[0])).toBe(expectedColumn);
  },
);
