import { parseLines } from '../../../test/fixtures/import/parseLines';
import { findImportFileError, UNREADABLE_FILE_MESSAGE } from './importFile';

const MAX_BYTES = 2 * 1024 * 1024;

function buildLines(rowCount: number) {
  return ['Travel log', 'Start,End,State', ...Array(rowCount).fill('2026-03-03,2026-03-07,NY')];
}

test('accepts a file of exactly 2 MB', () => {
  expect(findImportFileError({ fileName: 'trips.csv', sizeBytes: MAX_BYTES })).toBeUndefined();
});

test('refuses a larger file by its size', () => {
  expect(findImportFileError({ fileName: 'trips.csv', sizeBytes: MAX_BYTES + 1 })).toContain(
    '2 MB',
  );
});

test('refuses text past the size limit', () => {
  expect(parseLines(['a'.repeat(MAX_BYTES + 1)]).fileError).toContain('2 MB');
});

test.each(['Trips.XLSX', 'trips.xls', 'trips.numbers'])('refuses the workbook %s', fileName => {
  expect(findImportFileError({ fileName, sizeBytes: 100 })).toContain('CSV UTF-8');
});

test.each([
  ['a renamed workbook', 'PK\x03\x04[Content_Types].xml'],
  ['UTF-16', Buffer.from('Date,State', 'utf16le').toString()],
  ['Windows-1252', Buffer.from('Date,City\n2026-03-03,Española', 'latin1').toString()],
])('refuses %s as unreadable', (_description, text) => {
  expect(parseLines([text])).toMatchObject({
    fileError: UNREADABLE_FILE_MESSAGE,
    errors: [{ rowNumber: 1, message: UNREADABLE_FILE_MESSAGE }],
  });
});

test('reads 5,000 rows below a title and a header', () => {
  expect(parseLines(buildLines(5000)).trips).toHaveLength(5000);
});

test.each([5001, 50_000])('refuses %i rows', rowCount => {
  expect(parseLines(buildLines(rowCount)).fileError).toContain('more than 5,000 rows');
});
