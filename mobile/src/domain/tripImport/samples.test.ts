import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseTripsCsv } from '.';

function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, '../../../test/fixtures/import', fileName), 'utf8');
}

const expectedResults = JSON.parse(readFixture('expected.json'));

test.each(Object.keys(expectedResults))('reads %s', fileName => {
  const expected = expectedResults[expectedResults[fileName].sameAs ?? fileName];

  const parsed = parseTripsCsv(readFixture(fileName), { today: '2026-12-31' });

  expect(parsed.trips).toMatchObject(expected.trips ?? []);
  expect(parsed.abroadPeriods).toEqual(expected.abroadPeriods ?? []);
  expect(parsed.errors.map(error => error.rowNumber)).toEqual(expected.errorRowNumbers ?? []);
  expect(parsed.requiredOption).toBe(expected.requiredOption);
});
