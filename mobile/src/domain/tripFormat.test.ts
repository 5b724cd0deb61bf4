import { buildTripFields } from '../../test/builders';
import { compareTripDetails } from './tripFormat';

test('a comparison lists the state, the dates and each difference', () => {
  const trip = buildTripFields({ city: 'Albany', incomeCents: 0 });

  expect(compareTripDetails(trip, { ...trip, incomeCents: null })).toEqual([
    { label: 'State', value: 'New York', isDifferent: false },
    { label: 'Dates', value: 'Mar 3 – 7, 2026', isDifferent: false },
    { label: 'Income', value: '$0', isDifferent: true },
  ]);
});
