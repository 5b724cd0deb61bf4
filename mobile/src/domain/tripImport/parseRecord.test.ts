import { buildRowError, parseLines, parseRow } from '../../../test/fixtures/import/parseLines';

describe('state', () => {
  test.each(['nj', 'N.J.', 'NEW\u00A0JERSEY', 'US-NJ', 'New Jersey (NJ)'])('reads %j', text => {
    expect(parseRow({ State: text }).trips).toMatchObject([{ state: 'NJ' }]);
  });

  test.each(['Nwe York', 'NY/NJ', 'Puerto Rico'])('reports %j', text => {
    expect(parseRow({ State: text }).errors).toEqual([buildRowError(2, `“${text}” isn't one of`)]);
  });

  test('uses the default state in a file with no state column', () => {
    const { trips } = parseLines(['Date', '2026-03-03'], { defaultState: 'TX' });

    expect(trips).toMatchObject([{ state: 'TX' }]);
  });

  test('does not fill an empty cell with the default state', () => {
    const { errors } = parseLines(['Date,State', '2026-03-03,'], { defaultState: 'TX' });

    expect(errors).toEqual([buildRowError(2, 'The state is empty')]);
  });

  test('splits a location into its city and state', () => {
    const { trips } = parseLines(['Date;Destination', '2026-03-03;Austin, TX']);

    expect(trips).toMatchObject([{ state: 'TX', city: 'Austin' }]);
  });

  test.each(['NY, NJ', 'LA', 'Washington', 'Austin'])('reports the location %j', text => {
    const { errors } = parseLines(['Date;Destination', `2026-03-03;${text}`]);

    expect(errors).toEqual([buildRowError(2, "doesn't name exactly one state")]);
  });
});

describe('country', () => {
  test.each(['', '-', 'U.S.A.', 'United States of America'])('reads %j as the US', text => {
    expect(parseRow({ Country: text }).trips).toHaveLength(1);
  });

  test('reads a foreign region with the code of a US state as days abroad', () => {
    expect(parseRow({ State: 'WA', Country: 'Australia' })).toMatchObject({
      trips: [],
      abroadPeriods: [{ startDate: '2026-03-03', endDate: '2026-03-17' }],
    });
  });

  test('reports a misspelling of the US beside a state', () => {
    expect(parseRow({ Country: 'Untied States' }).errors).toEqual([
      buildRowError(2, '“Untied States”'),
    ]);
  });

  test('validates the dates of days abroad', () => {
    const { errors } = parseRow({ Country: 'France', End: '2026-03-01' });

    expect(errors).toEqual([buildRowError(2, 'on or after the start date')]);
  });
});

describe('income', () => {
  test.each([
    [' $ 5,755.50 ', 575_550],
    ['5,755', 575_500],
    ['5.755,5', 575_550],
    ['5\u00A0755,00 $', 575_500],
    ['USD 5755', 575_500],
    ['0', 0],
    ['$ -', null],
    ['N/A', null],
  ])('reads %j', (text, incomeCents) => {
    expect(parseRow({ Income: text }).trips).toMatchObject([{ incomeCents }]);
  });

  test.each(['5.755', '-20', '(20.00)', '€500', '5k', '#REF!', '100000000.01'])(
    'reports %j',
    text => {
      expect(parseRow({ Income: text }).errors).toEqual([buildRowError(2, `income “${text}”`)]);
    },
  );

  test('reads a point as thousands when another amount has a decimal comma', () => {
    const { trips } = parseLines([
      'Date;State;Income',
      '2026-03-03;NY;5.755',
      '2026-04-03;NY;1,50',
    ]);

    expect(trips.map(trip => trip.incomeCents)).toEqual([575_500, 150]);
  });
});

describe('purpose', () => {
  test('is personal in a file with no purpose column', () => {
    expect(parseRow({})).toMatchObject({
      hasPurposeColumn: false,
      trips: [{ purpose: 'personal' }],
    });
  });

  test('comes from the purpose column', () => {
    expect(parseRow({ Type: 'Both' })).toMatchObject({
      hasPurposeColumn: true,
      trips: [{ purpose: 'mixed' }],
    });
  });

  test('is not guessed from an unknown word', () => {
    expect(parseRow({ Purpose: 'Dinner' }).errors).toEqual([buildRowError(2, '“Dinner”')]);
  });
});

describe('notes', () => {
  test('lose their padding and no-break spaces', () => {
    expect(parseRow({ Notes: ' Site\u00A0visit ' }).trips).toMatchObject([{ notes: 'Site visit' }]);
  });

  test('keep an apostrophe that guards no formula', () => {
    expect(parseRow({ Notes: "'Tis May" }).trips).toMatchObject([{ notes: "'Tis May" }]);
  });

  test('are reported with an excerpt when too long', () => {
    expect(parseRow({ Notes: 'a'.repeat(501) }).errors).toEqual([
      buildRowError(2, `“${'a'.repeat(40)}…”. Use at most 500 characters.`),
    ]);
  });
});
