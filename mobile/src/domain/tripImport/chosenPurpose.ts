import type { TravelLog } from '../travelLog';
import type { TripPurpose } from '../trip';
import { type ImportPlan, planImport } from './planImport';
import type { ParsedImport } from './types';

/**
 * Gives `purpose` to the trips of a file that has no purpose column. Such a trip is a duplicate
 * of a saved one with any purpose, because an earlier import may have chosen another.
 */
export function planImportWithPurpose(
  parsed: Pick<ParsedImport, 'trips' | 'abroadPeriods' | 'hasPurposeColumn'>,
  travelLog: TravelLog,
  purpose: TripPurpose,
): ImportPlan {
  if (parsed.hasPurposeColumn) {
    return planImport(parsed, travelLog);
  }
  return planImport(
    { ...parsed, trips: parsed.trips.map(trip => ({ ...trip, purpose })) },
    { ...travelLog, trips: travelLog.trips.map(trip => ({ ...trip, purpose })) },
  );
}
