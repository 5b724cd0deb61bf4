import Papa from 'papaparse';
import { compareDates } from './calendarDate';
import { clipRanges, getYearRange, sumDays } from './dateRange';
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

/** Orders by start date, end date, state and id. State codes have a fixed length. */
function compareTrips(first: Trip, second: Trip): number {
  return (
    compareDates(first.startDate, second.startDate) ||
    compareDates(first.endDate, second.endDate) ||
    (first.state + first.id < second.state + second.id ? -1 : 1)
  );
}

/** The server writes the same bytes; `contract/csv_export_expected.csv` holds both to them. */
export function buildTripsCsv(travelLog: TravelLog, year: number): string {
  const yearRange = getYearRange(year);
  const tripRows = filterByYear(travelLog.trips, year)
    .sort(compareTrips)
    .map(trip => [...formatTripCells(trip), sumDays(clipRanges([trip], yearRange))]);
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
