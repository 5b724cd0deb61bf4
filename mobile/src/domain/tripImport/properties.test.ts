import fc from 'fast-check';
import { buildTravelLog, buildTrip } from '../../../test/builders';
import { TODAY } from '../../../test/fixtures/import/parseLines';
import { addDays } from '../calendarDate';
import { STATE_CODES } from '../states';
import { pickTripFields, TRIP_PURPOSES, type TripFields } from '../trip';
import { buildTripsCsv } from '../tripExport';
import { validateTrip } from '../tripValidation';
import { parseTripsCsv } from './parseTripsCsv';
import { planImport } from './planImport';

const PROPERTY_OPTIONS = { seed: 183, numRuns: 300 };

const syntaxCharacterArbitrary = fc.constantFrom(...'",;|\t\r\n \'=+-@\u00A0\uFEFF\uFFFD');
const characterArbitrary = fc.string({ unit: 'binary', minLength: 1, maxLength: 1 });
const storableCharacterArbitrary = characterArbitrary.filter(character => character !== '\0');
const freeTextArbitrary = fc.option(
  fc.oneof(
    fc.string({
      unit: fc.oneof(syntaxCharacterArbitrary, storableCharacterArbitrary),
      minLength: 1,
    }),
    fc.constantFrom('Total', 'N/A', 'safe', 'start_date', 'sep=;'),
  ),
);
const tripArbitrary = fc
  .record({
    state: fc.constantFrom(...STATE_CODES),
    city: freeTextArbitrary,
    purpose: fc.constantFrom(...TRIP_PURPOSES),
    incomeCents: fc.option(fc.integer({ min: 0, max: 10_000_000_000 })),
    notes: freeTextArbitrary,
    dayIndex: fc.nat(364),
    radiusDays: fc.nat(180),
  })
  .map(({ dayIndex, radiusDays, ...fields }) =>
    buildTrip({
      ...fields,
      startDate: addDays('2026-01-01', dayIndex - radiusDays),
      endDate: addDays('2026-01-01', dayIndex + radiusDays),
    }),
  );
// The first trip occurs twice, since identical trips must both survive.
const logArbitrary = fc
  .array(tripArbitrary)
  .map(trips => buildTravelLog({ trips: [...trips, ...trips.slice(0, 1)] }));

const cellTextArbitrary = fc.oneof(
  fc.constantFrom('2026-03-03', '17/3/26', '0000-00-00', '9999-12-31', 'NY', 'Total', '5.755,00'),
  fc.string({ unit: fc.oneof(syntaxCharacterArbitrary, characterArbitrary), maxLength: 3 }),
);
const csvLikeTextArbitrary = fc
  .tuple(
    fc.constantFrom('', 'sep="\nDate', 'Date,Notes,Income', 'Start,End,Location,Country,Purpose'),
    fc.array(fc.array(cellTextArbitrary, { maxLength: 5 })),
  )
  .map(([header, rows]) => [header, ...rows.map(cells => cells.join(','))].join('\n'));

function serializeTrips(trips: readonly TripFields[]) {
  return trips.map(trip => JSON.stringify(pickTripFields(trip))).sort();
}

test('an export imports back to the same trips', () => {
  const property = fc.property(logArbitrary, travelLog => {
    const parsed = parseTripsCsv(buildTripsCsv(travelLog, 2026), { today: TODAY });

    const { tripsToAdd } = planImport(parsed, buildTravelLog());

    expect(parsed.errors).toEqual([]);
    expect(serializeTrips(tripsToAdd)).toEqual(serializeTrips(travelLog.trips));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('an export adds nothing to the log that it came from', () => {
  const property = fc.property(logArbitrary, travelLog => {
    const parsed = parseTripsCsv(buildTripsCsv(travelLog, 2026), { today: TODAY });

    expect(planImport(parsed, travelLog).tripsToAdd).toEqual([]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('no text makes the parser throw or return an invalid trip', () => {
  const property = fc.property(
    fc.oneof(csvLikeTextArbitrary, fc.string({ unit: 'binary' })),
    text => {
      const { trips } = parseTripsCsv(text, { today: TODAY, defaultState: 'TX' });

      expect(trips.flatMap(trip => Object.values(validateTrip(trip, TODAY)))).toEqual([]);
    },
  );

  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 2000 });
});
