import { buildRowError, parseLines, TODAY } from '../../../test/fixtures/import/parseLines';
import { parseTripsCsvInChunks } from './parseTripsCsv';

const HEADER = 'Start,End,State,Income,Notes';
const NY_ROW = '2026-03-03,2026-03-07,NY,100,';
const TX_ROW = '2026-04-01,2026-04-02,TX,,"Audit, day 1"';
const INVALID_ROW = '2026-05-01,2026-05-02,XX,,';

test.each([
  ['a sep= line', ['\uFEFFsep=,', HEADER, NY_ROW, TX_ROW]],
  ['CR line endings', [[HEADER, NY_ROW, TX_ROW].join('\r')]],
  ['mixed line endings', [`${HEADER}\r`, NY_ROW, `${TX_ROW}\r`]],
  ['a title with dates', ['From,1/1/2026,To,12/31/2026', HEADER, NY_ROW, TX_ROW]],
  ['total rows', [HEADER, NY_ROW, 'March total,,,100,', TX_ROW, ',,Total:,100,']],
  ['a repeated header', [HEADER, NY_ROW, HEADER, TX_ROW]],
  [
    'a second table',
    [HEADER, NY_ROW, 'Notes,State,From,To', '"Audit, day 1",TX,2026-04-01,2026-04-02'],
  ],
  ['the header sorted to the bottom', [NY_ROW, TX_ROW, HEADER]],
  ['trailing delimiters', [HEADER, `${NY_ROW},,`, `${TX_ROW},`]],
  ['unused template rows', [`${HEADER},Days,No.`, NY_ROW, TX_ROW, ',,,,,1,3']],
])('reads a file with %s like a clean one', (_description, lines) => {
  const parsed = parseLines(lines);

  expect(parsed.trips).toHaveLength(2);
  expect(parsed).toEqual(parseLines([HEADER, NY_ROW, TX_ROW]));
});

test.each(['Departure,Return', 'Check-in,Check-out', 'START DATE (m/d/y),End_Date'])(
  'reads the headings %j',
  headings => {
    const { trips } = parseLines([`${headings},State`, '2026-03-03,2026-03-07,NY']);

    expect(trips).toMatchObject([{ startDate: '2026-03-03', endDate: '2026-03-07' }]);
  },
);

test.each([
  ['counts title and empty rows', ['Travel log', '', HEADER, ',,,,', INVALID_ROW], 5],
  ['counts a cell of several lines once', [HEADER, `${NY_ROW}"a\nb\nc"`, INVALID_ROW], 3],
  ['omits the sep= line', ['sep=,', HEADER, INVALID_ROW], 2],
])('a row number %s', (_description, lines, rowNumber) => {
  expect(parseLines(lines).errors).toEqual([buildRowError(rowNumber, '“XX”')]);
});

test.each([
  ['an unclosed quote', `${NY_ROW}"Site visit`, 'quotation mark'],
  ['an unquoted comma in a note', `${NY_ROW}Lunch, dinner`, 'has 6 cells'],
  ['an unquoted comma in an amount', '2026-03-03,2026-03-07,NY,$5,755.00,', 'has 6 cells'],
  ['no dates and a note that names a column', 'TBD,TBD,NY,,Arrival', '“TBD”'],
  ['no dates and a note about a total', ',,NY,,Total eclipse', 'start date is empty'],
])('reports a row with %s and reads the rows after it', (_description, row, messagePart) => {
  const { trips, errors } = parseLines([HEADER, row, INVALID_ROW, TX_ROW]);

  expect(errors).toEqual([buildRowError(2, messagePart), buildRowError(3, '“XX”')]);
  expect(trips).toMatchObject([{ state: 'TX', notes: 'Audit, day 1' }]);
});

test.each([
  ['no header', [NY_ROW], 'no row of column names'],
  ['no known end column', ['Start,Home again,State,Income,Notes', NY_ROW], 'none for end dates'],
  ['two state columns', ['Start,End,State,Income,State', NY_ROW], 'two columns named “State”'],
  ['many unclosed quotes', [HEADER, ...Array(300).fill(`${NY_ROW}"a`)], 'such as row 2'],
])('refuses a file with %s', (_description, lines, messagePart) => {
  expect(parseLines(lines)).toMatchObject({
    trips: [],
    fileError: expect.stringContaining(messagePart),
  });
});

describe('parseTripsCsvInChunks', () => {
  const lines = [HEADER, ...Array(600).fill(NY_ROW), INVALID_ROW];

  function parseInChunks(onProgress: (fraction: number) => void) {
    return parseTripsCsvInChunks(lines.join('\n'), { today: TODAY }, onProgress);
  }

  test('gives the same result as a single pass', async () => {
    expect(await parseInChunks(jest.fn())).toEqual(parseLines(lines));
  });

  test('reports progress that rises toward 1', async () => {
    const fractions: number[] = [];

    await parseInChunks(fraction => fractions.push(fraction));

    expect(fractions.length).toBeGreaterThan(2);
    expect([...fractions, 1]).toEqual([...new Set([...fractions, 1])].sort());
  });
});
