import fc from 'fast-check';
import { buildTravelLog, buildTrip } from '../../test/builders';
import { listDistinctDates } from '../../test/dateSetReference';
import { addDays } from './calendarDate';
import { summarizeStates } from './stateSummary';
import type { Trip } from './trip';
import {
  findOverlappingTrips,
  forecastTrip,
  formatForecastChange,
  formatOverlapWarning,
} from './tripForecast';

const TODAY = '2026-09-24';
const SAVED_TRIP = buildTrip({ state: 'NY', startDate: '2026-03-03', endDate: '2026-03-07' });
const TRAVEL_LOG = buildTravelLog({
  trips: [SAVED_TRIP],
  thresholds: { NY: 10 },
  warnMarginDays: 3,
});

test('adds only the days that no other trip covers', () => {
  const stay = buildTrip({ startDate: '2026-03-06', endDate: '2026-03-09' });

  expect(forecastTrip(TRAVEL_LOG, [stay], TODAY)).toMatchObject([
    { addedDayCount: 2, dayCount: 7, previousStatus: 'safe', status: 'approaching' },
  ]);
});

test('splits a trip that crosses New Year', () => {
  const stay = buildTrip({ startDate: '2026-12-30', endDate: '2027-01-03' });

  expect(forecastTrip(TRAVEL_LOG, [stay], TODAY)).toMatchObject([
    { year: 2026, addedDayCount: 2 },
    { year: 2027, addedDayCount: 3 },
  ]);
});

test.each<[Partial<Trip>, string[]]>([
  [{}, ['No change to New York']],
  [{ endDate: '2026-03-06' }, ['Removes 1 day from New York']],
  [{ state: 'TX' }, ['Adds 5 days to Texas', 'Removes 5 days from New York']],
])('describes the edit %j as %j', (changes, expectedTexts) => {
  const forecasts = forecastTrip(TRAVEL_LOG, [{ ...SAVED_TRIP, ...changes }], TODAY, SAVED_TRIP.id);

  expect(forecasts.map(formatForecastChange)).toEqual(expectedTexts);
});

test('an edited trip does not overlap itself', () => {
  expect(findOverlappingTrips([SAVED_TRIP], [SAVED_TRIP], SAVED_TRIP.id)).toEqual([]);
});

test('trips in different states do not overlap', () => {
  expect(findOverlappingTrips([SAVED_TRIP], [{ ...SAVED_TRIP, state: 'NJ' }])).toEqual([]);
});

test('the overlap warning names the first trip and counts the others', () => {
  expect(formatOverlapWarning([SAVED_TRIP, buildTrip(), buildTrip()])).toBe(
    'Overlaps your New York trip of Mar 3 – 7 and 2 others. Days are not double counted.',
  );
});

describe('for any new or edited trip', () => {
  const STATES = ['NY', 'FL', 'CA'] as const;
  const YEARS = [2025, 2026, 2027];
  const tripArbitrary = fc
    .tuple(fc.constantFrom(...STATES), fc.nat(600), fc.nat(365))
    .map(([state, startOffset, extraDayCount]) =>
      buildTrip({
        state,
        startDate: addDays('2025-01-01', startOffset),
        endDate: addDays('2025-01-01', startOffset + extraDayCount),
      }),
    );
  const scenarioArbitrary = fc
    .tuple(
      fc.array(tripArbitrary, { maxLength: 6 }),
      tripArbitrary,
      fc.nat(6),
      fc.integer({ min: 1, max: 366 }),
    )
    .map(([trips, draft, editedIndex, thresholdDays]) => {
      const travelLog = buildTravelLog({ trips, thresholds: { NY: thresholdDays } });
      const savedTrips = [...trips.filter((_trip, index) => index !== editedIndex), draft];
      return {
        travelLog,
        savedLog: { ...travelLog, trips: savedTrips },
        forecasts: forecastTrip(travelLog, [draft], TODAY, trips.at(editedIndex)?.id),
      };
    });

  test('the forecast equals the Dashboard after saving', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ savedLog, forecasts }) => {
        expect(forecasts).not.toHaveLength(0);
        for (const forecast of forecasts) {
          const summary = summarizeStates(savedLog, forecast.year, TODAY).find(
            ({ state }) => state === forecast.state,
          );
          expect(forecast).toMatchObject(summary ?? { dayCount: 0 });
        }
      }),
    );
  });

  test('the forecast reports every count that saving changes', () => {
    fc.assert(
      fc.property(
        scenarioArbitrary,
        fc.constantFrom(...STATES),
        fc.constantFrom(...YEARS),
        ({ travelLog, savedLog, forecasts }, state, year) => {
          const countDates = (trips: readonly Trip[]) =>
            listDistinctDates(
              trips.filter(trip => trip.state === state),
              year,
            ).length;
          const forecast = forecasts.find(item => item.state === state && item.year === year);

          expect(forecast?.addedDayCount ?? 0).toBe(
            countDates(savedLog.trips) - countDates(travelLog.trips),
          );
        },
      ),
      { numRuns: 500 },
    );
  });
});
