import { mergeRanges, sumDays } from '../dateRange';
import { formatCount, formatInteger } from '../text';
import type { ImportPlan } from './planImport';

// The server refuses every trip past this count.
const MAX_ACCOUNT_TRIP_COUNT = 20_000;

/** An import is saved in chunks of this many records, so that its progress can be shown. */
export const SAVE_CHUNK_SIZE = 250;

export type ImportAdditions = Pick<ImportPlan, 'tripsToAdd' | 'abroadPeriodsToAdd'>;

export function countAdditions({ tripsToAdd, abroadPeriodsToAdd }: ImportAdditions): number {
  return tripsToAdd.length + abroadPeriodsToAdd.length;
}

/** "3 trips", "6 days abroad" or "3 trips and 6 days abroad" */
export function describeAdditions({ tripsToAdd, abroadPeriodsToAdd }: ImportAdditions): string {
  const abroadDayCount = sumDays(mergeRanges(abroadPeriodsToAdd));
  return [
    tripsToAdd.length > 0 && formatCount(tripsToAdd.length, 'trip'),
    abroadDayCount > 0 && `${formatCount(abroadDayCount, 'day')} abroad`,
  ]
    .filter(Boolean)
    .join(' and ');
}

export function findTripLimitError(
  savedTripCount: number,
  newTripCount: number,
): string | undefined {
  const availableCount = Math.max(MAX_ACCOUNT_TRIP_COUNT - savedTripCount, 0);
  return newTripCount > availableCount
    ? `An account holds up to ${formatInteger(MAX_ACCOUNT_TRIP_COUNT)} trips, and yours has room for ${formatInteger(availableCount)} more. Remove rows from the file, or delete old trips.`
    : undefined;
}
