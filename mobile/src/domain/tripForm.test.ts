import { buildTripFields } from '../../test/builders';
import { buildTripFormValues, parseTripForm, type TripFormValues } from './tripForm';

const TODAY = '2026-09-24';

function parseValues(overrides: Partial<TripFormValues>) {
  return parseTripForm({ ...buildTripFormValues(buildTripFields(), TODAY), ...overrides }, TODAY);
}

test('a new trip starts and ends today, with no state', () => {
  expect(buildTripFormValues({}, TODAY)).toMatchObject({
    state: null,
    startDate: TODAY,
    endDate: TODAY,
  });
});

test('the end date defaults to a prefilled start date', () => {
  expect(buildTripFormValues({ startDate: '2026-03-03' }, TODAY).endDate).toBe('2026-03-03');
});

test('an unchanged form yields the fields that it was built from', () => {
  const fields = buildTripFields({
    city: 'Albany',
    incomeCents: 0,
    notes: 'Audit',
    source: 'location',
  });

  expect(parseTripForm(buildTripFormValues(fields, TODAY), TODAY)).toEqual({ fields });
});

test('blank optional fields become null', () => {
  expect(parseValues({ city: ' ', income: ' ', notes: '\n' }).fields).toMatchObject({
    city: null,
    incomeCents: null,
    notes: null,
  });
});

test.each([
  ['12.345', /dollars and cents/],
  ['abc', /dollars and cents/],
  ['-5', /can't be negative/],
  ['-$1,200.50', /can't be negative/],
  ['$-5', /can't be negative/],
  ['100,000,000.01', /to \$100,000,000\.00/],
])('rejects the income %j with %s', (income, expectedMessage) => {
  expect(parseValues({ income })).toEqual({
    errors: { income: expect.stringMatching(expectedMessage) },
  });
});

test('reports every invalid field at once', () => {
  const { errors = {} } = parseValues({ state: null, endDate: '2026-03-01', income: 'abc' });

  expect(Object.keys(errors)).toEqual(['state', 'endDate', 'income']);
});
