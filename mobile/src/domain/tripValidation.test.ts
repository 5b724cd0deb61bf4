import { buildTripFields } from '../../test/builders';
import { type TripDraft, validateTrip } from './tripValidation';

function validateDraft(overrides: Partial<TripDraft>) {
  return validateTrip({ ...buildTripFields(), ...overrides }, '2026-09-24');
}

test.each<[string, Partial<TripDraft>]>([
  ['a single day', { startDate: '2026-03-03', endDate: '2026-03-03' }],
  ['366 days', { startDate: '2025-01-01', endDate: '2026-01-01' }],
  ['a date exactly one year ahead', { startDate: '2027-09-24', endDate: '2027-09-24' }],
  ['an income of zero', { incomeCents: 0 }],
  ['the maximum income', { incomeCents: 10_000_000_000 }],
  ['a note of 500 emoji', { notes: '🗽'.repeat(500) }],
])('accepts %s', (_description, overrides) => {
  expect(validateDraft(overrides)).toEqual({});
});

test.each<[string, Partial<TripDraft>, keyof TripDraft, RegExp]>([
  ['a missing state', { state: null }, 'state', /Choose a state/],
  ['an end before the start', { endDate: '2026-03-02' }, 'endDate', /on or after the start/],
  ['367 days', { startDate: '2025-01-01', endDate: '2026-01-02' }, 'endDate', /at most 366 days/],
  [
    'a date over one year ahead',
    { startDate: '2027-09-24', endDate: '2027-09-25' },
    'endDate',
    /1 year/,
  ],
  ['a date before 1970', { startDate: '1969-12-31', endDate: '1970-01-01' }, 'startDate', /1970/],
  ['a nonexistent date', { startDate: '2026-02-30' }, 'startDate', /Choose a date/],
  ['a negative income', { incomeCents: -1 }, 'incomeCents', /from \$0/],
  ['an income over the maximum', { incomeCents: 10_000_000_001 }, 'incomeCents', /100,000,000/],
  ['a note of 501 characters', { notes: 'a'.repeat(501) }, 'notes', /at most 500/],
  ['a city of 101 characters', { city: 'a'.repeat(101) }, 'city', /at most 100/],
  ['a NUL character', { notes: 'a\0' }, 'notes', /can't be saved/],
  ['a lone surrogate', { city: '\uD83D' }, 'city', /can't be saved/],
])('rejects %s', (_description, overrides, fieldName, expectedMessage) => {
  expect(validateDraft(overrides)).toEqual({ [fieldName]: expect.stringMatching(expectedMessage) });
});
