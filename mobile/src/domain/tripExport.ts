import Papa from 'papaparse';
import { countDistinctDays, getYearRange } from './dateRange';
import { filterByYear } from './dayCounts';
import { addFormulaGuard } from './formulaGuard';
import { formatAmount } from './money';
import { summarizeStates } from './stateSummary';
import type { TravelLog } from './travelLog';
import type { Trip, TripFields } from './trip';

export const TRIPS_HEADER = [
  'start_date',
  'end_date',
  'state',
  'city',
  'purpose',
  'income_usd',
  'notes',
  'days_in_year',
];
export const SUMMARY_HEADER = ['state', 'days', 'threshold', 'status'];
const LINE_ENDING = '\r\n';

/** Returns the seven cells that describe a trip, in the order of `TRIPS_HEADER`. */
export function formatTripCells(trip: TripFields): string[] {
  return [
    trip.startDate,
    trip.endDate,
    trip.state,
    addFormulaGuard(trip.city ?? ''),
    trip.purpose,
    trip.incomeCents === null ? '' : formatAmount(trip.incomeCents).replaceAll(',', ''),
    addFormulaGuard(trip.notes ?? ''),
  ];
}

/** Every part before the id has a fixed length, so string order compares them in turn. */
function getSortKey({ startDate, endDate, state, id }: Trip): string {
  return startDate + endDate + state + id;
}

/** The server writes the same bytes; `contract/csv_export_expected.csv` holds both to them. */
export function buildTripsCsv(travelLog: TravelLog, year: number): string {
  const yearRange = getYearRange(year);
  const tripRows = filterByYear(travelLog.trips, year)
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1))
    .map(trip => [...formatTripCells(trip), countDistinctDays([trip], yearRange)]);
  const summaryRows = summarizeStates(travelLog, year, yearRange.endDate).map(
    ({ state, dayCount, thresholdDays, status }) => [state, dayCount, thresholdDays, status],
  );
  const csvText = Papa.unparse([TRIPS_HEADER, ...tripRows, [], SUMMARY_HEADER, ...summaryRows], {
    quotes: true,
    newline: LINE_ENDING,
  });
  return Papa.BYTE_ORDER_MARK + csvText + LINE_ENDING;
}

export function getTripsCsvFileName(year: number): string {
  return `trips_${year}.csv`;
}
