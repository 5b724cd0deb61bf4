import { buildTravelLog } from '../../test/builders';
import { readContractFile } from '../../test/contract';
import { buildTripsCsv, getTripsCsvFileName } from './tripExport';

test('writes the same text as the server, byte order mark included', () => {
  const { year, ...logFields } = JSON.parse(readContractFile('csv_export_case.json'));

  const csvText = buildTripsCsv(buildTravelLog(logFields), year);

  expect(csvText).toBe(readContractFile('csv_export_expected.csv'));
});

test('writes both headers for a year with no trips', () => {
  expect(buildTripsCsv(buildTravelLog(), 2026).split('\r\n')).toEqual([
    '\uFEFF"start_date","end_date","state","city","purpose","income_usd","notes","days_in_year"',
    '',
    '"state","days","threshold","status"',
    '',
  ]);
});

test('names the file after the year', () => {
  expect(getTripsCsvFileName(2026)).toBe('trips_2026.csv');
});
