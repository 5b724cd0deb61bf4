import { buildRowError, parseLines } from '../../../test/fixtures/import/parseLines';
import { listDates } from '../dateRange';

test('merges unsorted dates and starts a new trip after a gap', () => {
  const { trips } = parseLines(['Date,State', '2026-06-04,NJ', '2026-06-02,NJ', '2026-06-01,NJ']);

  expect(trips).toMatchObject([
    { startDate: '2026-06-01', endDate: '2026-06-02' },
    { startDate: '2026-06-04', endDate: '2026-06-04' },
  ]);
});

test('sums the income and keeps each distinct note', () => {
  const { trips } = parseLines([
    'Date,State,Income,Notes',
    '2026-06-01,NJ,100,Audit',
    '2026-06-02,NJ,,Audit',
    '2026-06-03,NJ,50.25,Review',
  ]);

  expect(trips).toMatchObject([{ incomeCents: 15_025, notes: 'Audit\nReview' }]);
});

test.each([
  ['purposes differ', 'Purpose', 'business', 'personal'],
  ['cities differ', 'City', 'Newark', 'Trenton'],
  ['notes together pass the limit', 'Notes', 'a'.repeat(300), 'b'.repeat(300)],
  ['incomes together pass the limit', 'Income', '60000000', '60000000'],
])('keeps two days apart when their %s', (_description, heading, firstCell, secondCell) => {
  const lines = [
    `Date,State,${heading}`,
    `2026-06-01,NJ,${firstCell}`,
    `2026-06-02,NJ,${secondCell}`,
  ];

  expect(parseLines(lines).trips).toHaveLength(2);
});

test('splits a stay of more than 366 days without losing a date', () => {
  const dates = listDates({ startDate: '2025-01-01', endDate: '2026-06-30' });

  const { trips } = parseLines(['Date', ...dates], { defaultState: 'FL' });

  expect(trips).toHaveLength(2);
  expect(trips.flatMap(listDates)).toEqual(dates);
});

test('merges consecutive days abroad', () => {
  const parsed = parseLines(['Date,State,Country', '2026-06-01,,France', '2026-06-02,,Spain']);

  expect(parsed.abroadPeriods).toEqual([{ startDate: '2026-06-01', endDate: '2026-06-02' }]);
});

test('reports one date with a length of several days', () => {
  const { errors } = parseLines(['Date,State,Days', '2026-06-01,NJ,5']);

  expect(errors).toEqual([buildRowError(2, 'Add an “End date” column')]);
});
