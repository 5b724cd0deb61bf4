import { groupItems, indexItems } from '../collections';
import {
  countDays,
  countDistinctDays,
  type DateRange,
  getYearRange,
  hasOverlap,
  listYears,
} from '../dateRange';
import { countDaysByState } from '../dayCounts';
import { type StateSummary, summarizeStates } from '../stateSummary';
import type { TravelLog } from '../travelLog';
import type { TripFields } from '../trip';
import { formatTripCells } from '../tripExport';
import type { ParsedImport } from './types';

export interface StateDayCount extends Pick<
  StateSummary,
  'state' | 'dayCount' | 'thresholdDays' | 'status'
> {
  year: number;
  /** The part of `dayCount` that the import adds. */
  addedDayCount: number;
}

export interface ImportPlan {
  tripsToAdd: TripFields[];
  abroadPeriodsToAdd: DateRange[];
  duplicateTrips: TripFields[];
  duplicateAbroadPeriods: DateRange[];
  /** The counts afterwards for each year that gains a trip: newest year, then most days. */
  dayCounts: StateDayCount[];
}

function getTripKey(trip: TripFields): string {
  return JSON.stringify(formatTripCells(trip));
}

function isCovered(period: DateRange, savedPeriods: readonly DateRange[]): boolean {
  const overlappingPeriods = savedPeriods.filter(savedPeriod => hasOverlap(savedPeriod, period));
  return countDistinctDays(overlappingPeriods, period) === countDays(period);
}

function listDayCounts(tripsToAdd: readonly TripFields[], travelLog: TravelLog): StateDayCount[] {
  const updatedLog = { ...travelLog, trips: [...travelLog.trips, ...tripsToAdd] };
  return listYears(tripsToAdd).flatMap(year => {
    const previousCounts = countDaysByState(travelLog.trips, year);
    return summarizeStates(updatedLog, year, getYearRange(year).endDate).map(
      ({ state, dayCount, thresholdDays, status }) => {
        const addedDayCount = dayCount - (previousCounts.get(state) ?? 0);
        return { year, state, dayCount, addedDayCount, thresholdDays, status };
      },
    );
  });
}

export function planImport(
  parsed: Pick<ParsedImport, 'trips' | 'abroadPeriods'>,
  travelLog: TravelLog,
): ImportPlan {
  // Each saved trip matches one row, so an export with two identical trips restores both.
  const unmatchedTrips = groupItems(travelLog.trips, getTripKey);
  const trips = groupItems(parsed.trips, trip =>
    unmatchedTrips.get(getTripKey(trip))?.pop() ? 'duplicate' : 'new',
  );
  const distinctPeriods = indexItems(
    parsed.abroadPeriods,
    range => range.startDate + range.endDate,
  );
  const periods = groupItems(distinctPeriods.values(), period =>
    isCovered(period, travelLog.abroadPeriods) ? 'duplicate' : 'new',
  );
  const tripsToAdd = trips.get('new') ?? [];
  return {
    tripsToAdd,
    abroadPeriodsToAdd: periods.get('new') ?? [],
    duplicateTrips: trips.get('duplicate') ?? [],
    duplicateAbroadPeriods: periods.get('duplicate') ?? [],
    dayCounts: listDayCounts(tripsToAdd, travelLog),
  };
}
