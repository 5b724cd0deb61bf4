import { buildRowError, parseLines, parseRow } from '../../../test/fixtures/import/parseLines';

test.each([
  '2026/3/17',
  '20260317',
  '3/17/26',
  '17.03.2026',
  '17-Mar-26',
  'Mar. 17th, 2026',
  '17th of March 2026',
  'Tuesday, March 17, 2026',
  'Tue 3/17/2026',
  '3/17/2026 0:00',
  '3/17/2026 11:30:00\u202FPM',
  'March 17, 2026 at 9 AM EST',
  '2026-03-17T23:30:00.000-08:00',
  '\u00A017\u00A0Mar\u00A02026',
])('reads the date %j', text => {
  expect(parseRow({ End: text }).trips).toMatchObject([{ endDate: '2026-03-17' }]);
});

test.each([
  ['', 'The end date is empty'],
  ['2026-04-31', "“2026-04-31” isn't on the calendar"],
  ['3/17', "“3/17” isn't a full date"],
  ['March 2026', "“March 2026” isn't a full date"],
  ['46098', '“46098” was saved as a number'],
  ['2026-03-01', '“2026-03-01”. The end date must be on or after the start date.'],
  ['2062-03-17', "“2062-03-17”. Dates can't be more than 1 year in the future."],
])('reports the end date %j', (text, messagePart) => {
  expect(parseRow({ End: text }).errors).toEqual([buildRowError(2, messagePart)]);
});

test('asks for the order with both readings of a date', () => {
  expect(parseLines(['Date,State', '1/1/2026,TX', '1/2/2026,TX'])).toMatchObject({
    trips: [],
    requiredOption: 'dateOrder',
    ambiguousDate: { text: '1/2/2026', monthFirst: '2026-01-02', dayFirst: '2026-02-01' },
  });
});

test.each([
  ['monthFirst', '2026-01-02'],
  ['dayFirst', '2026-02-01'],
] as const)('applies the chosen order %s', (dateOrder, startDate) => {
  expect(parseLines(['Date,State', '1/2/2026,TX'], { dateOrder }).trips).toMatchObject([
    { startDate },
  ]);
});

test('applies the order that one date proves to the whole file', () => {
  const { trips } = parseLines(['Date,State', '1/2/2026,TX', '25/2/2026,NY']);

  expect(trips.map(trip => trip.startDate)).toEqual(['2026-02-01', '2026-02-25']);
});

test('asks for the order when dates prove both', () => {
  const parsed = parseLines(['Date,State', '1/2/2026,TX', '25/2/2026,NY', '2/26/2026,NJ']);

  expect(parsed.requiredOption).toBe('dateOrder');
});

test('reports a date in the other order than the rest of the file', () => {
  const { errors } = parseLines(['Date,State', '2/24/2026,TX', '25/2/2026,NY', '2/26/2026,NJ']);

  expect(errors).toEqual([buildRowError(3, "“25/2/2026” doesn't have the month first")]);
});
