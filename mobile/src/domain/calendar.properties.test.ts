import fc from 'fast-check';
import { buildTravelLog, buildTrip } from '../../test/builders';
import { expandRange, listDistinctDates, listYearDates } from '../../test/dateSetReference';
import { addDays, getMonth } from './calendarDate';
import { buildCalendarDays } from './calendarMonth';
import type { DateRange } from './dateRange';
import { buildFillTrips, forecastFill } from './gapFill';
import { getLogCoverage, listGaps } from './gaps';
import { summarizeStates } from './stateSummary';
import type { TravelLog } from './travelLog';
import { validateTrip } from './tripValidation';

const PROPERTY_OPTIONS = { seed: 183, numRuns: 150 };
const LEAP_YEAR = 2028;
const HOME_STATE = 'FL';

const dateArbitrary = fc
  .integer({ min: -40, max: 410 })
  .map(dayIndex => addDays(`${LEAP_YEAR}-01-01`, dayIndex));
const rangeArbitrary = fc
  .tuple(dateArbitrary, fc.nat(45))
  .map(([startDate, extraDayCount]) => ({ startDate, endDate: addDays(startDate, extraDayCount) }));
const stayArbitrary = fc
  .tuple(fc.constantFrom('NY', 'NJ', HOME_STATE), rangeArbitrary)
  .map(([state, range]) => ({ state, ...range }));
const calendarArbitrary = fc
  .record({
    trips: fc.array(stayArbitrary.map(buildTrip)),
    abroadPeriods: fc.array(
      rangeArbitrary.map(range => ({ id: range.startDate, ...range })),
      { maxLength: 3 },
    ),
    detectedStays: fc.array(stayArbitrary, { maxLength: 3 }),
    today: dateArbitrary,
  })
  .map(({ detectedStays, today, ...records }) => {
    const travelLog = buildTravelLog(records);
    return {
      travelLog,
      detectedStays,
      today,
      gaps: listGaps(travelLog, detectedStays, LEAP_YEAR, today),
    };
  });

function listUncoveredDates(
  { trips, abroadPeriods }: TravelLog,
  today: string,
  otherRanges: DateRange[] = [],
) {
  const coveredDates = new Set([...trips, ...abroadPeriods, ...otherRanges].flatMap(expandRange));
  return listYearDates(LEAP_YEAR).filter(date => date <= today && !coveredDates.has(date));
}

function findStatesOnDate({ trips }: TravelLog, date: string) {
  return new Set(trips.filter(trip => expandRange(trip).includes(date)).map(trip => trip.state));
}

function fillGaps(travelLog: TravelLog, gaps: DateRange[]) {
  return {
    ...travelLog,
    trips: [...travelLog.trips, ...buildFillTrips(gaps, HOME_STATE).map(buildTrip)],
  };
}

test('gaps hold exactly the elapsed dates that are neither logged nor detected', () => {
  fc.assert(
    fc.property(calendarArbitrary, ({ travelLog, detectedStays, today, gaps }) => {
      expect(gaps.flatMap(expandRange)).toEqual(
        listUncoveredDates(travelLog, today, detectedStays),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('each gap has the states of its two adjacent dates', () => {
  fc.assert(
    fc.property(calendarArbitrary, ({ travelLog, gaps }) => {
      const expectedStates = gaps.map(gap => [
        findStatesOnDate(travelLog, addDays(gap.startDate, -1)),
        findStatesOnDate(travelLog, addDays(gap.endDate, 1)),
      ]);

      expect(gaps.map(gap => [new Set(gap.statesBefore), new Set(gap.statesAfter)])).toEqual(
        expectedStates,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('coverage counts the elapsed dates and the unlogged ones among them', () => {
  fc.assert(
    fc.property(calendarArbitrary, ({ travelLog, today }) => {
      expect(getLogCoverage(travelLog, LEAP_YEAR, today)).toEqual({
        elapsedDayCount: listYearDates(LEAP_YEAR).filter(date => date <= today).length,
        unloggedDayCount: listUncoveredDates(travelLog, today).length,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('filling all gaps leaves exactly the detected dates unlogged', () => {
  fc.assert(
    fc.property(calendarArbitrary, ({ travelLog, detectedStays, today, gaps }) => {
      const detectedDates = new Set(detectedStays.flatMap(expandRange));

      const filledLog = fillGaps(travelLog, gaps);

      expect(listUncoveredDates(filledLog, today)).toEqual(
        listUncoveredDates(travelLog, today).filter(date => detectedDates.has(date)),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('every trip that fills a gap is valid', () => {
  fc.assert(
    fc.property(calendarArbitrary, ({ today, gaps }) => {
      const trips = buildFillTrips(gaps, HOME_STATE);

      expect(trips.flatMap(trip => Object.values(validateTrip(trip, today)))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an empty leap year is filled by one valid trip', () => {
  const today = `${LEAP_YEAR + 1}-03-01`;

  const trips = buildFillTrips(listGaps(buildTravelLog(), [], LEAP_YEAR, today), HOME_STATE);

  expect(trips.map(trip => validateTrip(trip, today))).toEqual([{}]);
});

test('the forecast equals the count and status after filling', () => {
  fc.assert(
    fc.property(calendarArbitrary, ({ travelLog, today, gaps }) => {
      fc.pre(gaps.length > 0);
      const filledLog = fillGaps(travelLog, gaps);
      const homeTrips = filledLog.trips.filter(trip => trip.state === HOME_STATE);

      const forecast = forecastFill(travelLog, gaps, HOME_STATE, LEAP_YEAR);

      expect(forecast.dayCount).toBe(listDistinctDates(homeTrips, LEAP_YEAR).length);
      expect(summarizeStates(filledLog, LEAP_YEAR, today)).toContainEqual(
        expect.objectContaining({ state: HOME_STATE, ...forecast }),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('each date of a month has the states of the trips that contain it', () => {
  fc.assert(
    fc.property(calendarArbitrary, fc.integer({ min: 1, max: 12 }), (calendar, month) => {
      const monthDates = listYearDates(LEAP_YEAR).filter(date => getMonth(date) === month);

      const days = buildCalendarDays(calendar, LEAP_YEAR, month, calendar.today);

      expect(days.map(day => [day.date, new Set(day.states.map(({ state }) => state))])).toEqual(
        monthDates.map(date => [date, findStatesOnDate(calendar.travelLog, date)]),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
