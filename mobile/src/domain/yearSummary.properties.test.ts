import fc from 'fast-check';
import { buildTravelLog, buildTrip } from '../../test/builders';
import { expandRange, listDistinctDates, listYearDates } from '../../test/dateSetReference';
import { addDays } from './calendarDate';
import { getStateBreakdown } from './stateBreakdown';
import { getStateProgress, type YearQuery } from './stateProgress';
import type { StateCode } from './states';
import { TRIP_PURPOSES } from './trip';
import { findUnloggedRanges, listLoggedRanges } from './unloggedDays';
import { summarizeYear } from './yearSummary';

// The dates cover the leap year 2024 and both of its boundaries.
const dateArbitrary = fc.nat(480).map(offset => addDays('2023-11-01', offset));

const rangeArbitrary = fc
  .tuple(dateArbitrary, fc.nat(90))
  .map(([startDate, offset]) => ({ startDate, endDate: addDays(startDate, offset) }));

const tripArbitrary = fc
  .record({
    range: rangeArbitrary,
    state: fc.constantFrom('NY', 'FL'),
    purpose: fc.constantFrom(...TRIP_PURPOSES),
    incomeCents: fc.option(fc.integer({ min: 0, max: 10_000_000_000 })),
  })
  .map(({ range, ...fields }) => buildTrip({ ...range, ...fields }));

const queryArbitrary = fc.record({
  travelLog: fc
    .record({
      trips: fc.array(tripArbitrary),
      abroadPeriods: fc.array(
        rangeArbitrary.map(range => ({ id: range.startDate, ...range })),
        { maxLength: 3 },
      ),
      thresholds: fc.record({ NY: fc.integer({ min: 1, max: 366 }) }),
    })
    .map(buildTravelLog),
  year: fc.constantFrom(2023, 2024, 2025),
  today: dateArbitrary,
});

function assertProperty(checkQuery: (query: YearQuery) => void) {
  fc.assert(fc.property(queryArbitrary, checkQuery), { seed: 183, numRuns: 300 });
}

function filterTrips({ travelLog }: YearQuery, state: StateCode) {
  return travelLog.trips.filter(trip => trip.state === state);
}

function listStateDates(query: YearQuery, state: StateCode) {
  return listDistinctDates(filterTrips(query, state), query.year);
}

function listLoggedDates({ travelLog, year }: YearQuery) {
  return listDistinctDates([...travelLog.trips, ...travelLog.abroadPeriods], year);
}

function findQueryGaps({ travelLog, year, today }: YearQuery) {
  return findUnloggedRanges(listLoggedRanges(travelLog), year, today);
}

function getExpectedForecast(query: YearQuery, thresholdDays: number) {
  const stateDates = listStateDates(query, 'NY');
  const date = stateDates.at(thresholdDays - 1);
  if (date) {
    return { type: date > query.today ? 'planned' : 'reached', date };
  }
  const remainingDates = listYearDates(query.year).filter(yearDate => yearDate >= query.today);
  const earliestDate = [...new Set([...stateDates, ...remainingDates])]
    .sort()
    .at(thresholdDays - 1);
  if (earliestDate) {
    return { type: 'possible', date: earliestDate, fromDate: remainingDates[0] };
  }
  return { type: remainingDates.length > 0 ? 'unreachable' : 'yearEnded' };
}

test('counts the distinct dates of each state, and those after today as planned', () => {
  assertProperty(query => {
    const expectedStates = (['FL', 'NY'] as const)
      .map(state => {
        const dates = listStateDates(query, state);
        const plannedDayCount = dates.filter(date => date > query.today).length;
        return { state, dayCount: dates.length, plannedDayCount };
      })
      .filter(({ dayCount }) => dayCount > 0);

    const states = summarizeYear(query).states.sort((first, second) =>
      first.state.localeCompare(second.state),
    );

    expect(states).toMatchObject(expectedStates);
  });
});

test('logged and unlogged days add up to the elapsed days', () => {
  assertProperty(query => {
    const countElapsed = (dates: string[]) => dates.filter(date => date <= query.today).length;

    const { unloggedDayCount } = summarizeYear(query);

    expect(countElapsed(listLoggedDates(query)) + unloggedDayCount).toBe(
      countElapsed(listYearDates(query.year)),
    );
  });
});

test('the gaps hold exactly the elapsed dates that are not logged', () => {
  assertProperty(query => {
    const loggedDates = new Set(listLoggedDates(query));

    const gaps = findQueryGaps(query);

    expect(gaps.flatMap(expandRange)).toEqual(
      listYearDates(query.year).filter(date => date <= query.today && !loggedDates.has(date)),
    );
  });
});

test('the threshold date is the date at that index of the counted dates', () => {
  assertProperty(query => {
    const { forecast, thresholdDays } = getStateProgress(query, 'NY');

    expect(forecast).toEqual(getExpectedForecast(query, thresholdDays));
  });
});

test('days by purpose add up to the day count', () => {
  assertProperty(query => {
    const { business, personal, mixed } = getStateBreakdown(query, 'NY').dayCountsByPurpose;

    expect(business + personal + mixed).toBe(listStateDates(query, 'NY').length);
  });
});

test('a date has the purpose that all its trips share, and is otherwise mixed', () => {
  assertProperty(query => {
    const expectedCounts = { business: 0, personal: 0, mixed: 0 };
    for (const date of listStateDates(query, 'NY')) {
      const purposes = filterTrips(query, 'NY')
        .filter(trip => trip.startDate <= date && date <= trip.endDate)
        .map(trip => trip.purpose);
      expectedCounts[new Set(purposes).size === 1 ? purposes[0] : 'mixed'] += 1;
    }

    expect(getStateBreakdown(query, 'NY').dayCountsByPurpose).toEqual(expectedCounts);
  });
});

test('income split between years loses no cent', () => {
  assertProperty(query => {
    const sumCents = (amounts: number[]) => amounts.reduce((total, cents) => total + cents, 0);

    const yearlyCents = [2023, 2024, 2025].map(
      year => getStateBreakdown({ ...query, year }, 'NY').incomeCents,
    );

    expect(sumCents(yearlyCents)).toBe(
      sumCents(filterTrips(query, 'NY').map(trip => trip.incomeCents ?? 0)),
    );
  });
});
