import { buildTrip } from '../../test/builders';
import { listCustomizedStates, listOwnStates } from './thresholdTable';

test('does not list a stored threshold that equals the default as customized', () => {
  expect(listCustomizedStates({ OR: 200, NY: 183, AZ: 270 })).toEqual(['AZ', 'OR']);
});

test('lists the home state and each visited state once, by name', () => {
  const trips = [
    buildTrip({ state: 'NY' }),
    buildTrip({ state: 'CA' }),
    buildTrip({ state: 'NY' }),
  ];

  expect(listOwnStates({ trips, homeState: 'FL' })).toEqual(['CA', 'FL', 'NY']);
});
