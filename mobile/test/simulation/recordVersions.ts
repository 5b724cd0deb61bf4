import { getLocationDayKey, type LocationDay } from '../../src/domain/locationDay';
import { getThresholdDays } from '../../src/domain/settings';
import type { Trip } from '../../src/domain/trip';
import type { LocalRecords } from '../../src/stores/localRecords';
import type { AccountRecord } from '../inMemoryApi/accountRecord';

/** A value that only one save writes to its record, or undefined for a deleted record. */
export type Version = string | number | boolean | null | undefined;

export type RecordVersions = Map<string, Version>;

export const THRESHOLD_STATES = ['NY', 'CA'] as const;

export function getTripKey({ id }: Pick<Trip, 'id'>) {
  return `trip:${id}`;
}

export function getDayKey(day: Pick<LocationDay, 'date' | 'state'>) {
  return `locationDay:${getLocationDayKey(day)}`;
}

export function getTripVersion(trip: Trip & { deleted: boolean }) {
  return trip.deleted ? undefined : trip.notes;
}

export function indexVersions({
  trips,
  locationDays,
  abroadPeriods,
  settings,
  thresholds,
}: Pick<LocalRecords, 'trips' | 'locationDays' | 'abroadPeriods' | 'settings' | 'thresholds'>) {
  const versions: RecordVersions = new Map([['setting:warnMarginDays', settings.warnMarginDays]]);
  trips.forEach(trip => versions.set(getTripKey(trip), getTripVersion(trip)));
  locationDays.forEach(day => versions.set(getDayKey(day), day.confirmed));
  abroadPeriods.forEach(({ id, endDate }) => versions.set(`abroadPeriod:${id}`, endDate));
  THRESHOLD_STATES.forEach(state =>
    versions.set(`threshold:${state}`, getThresholdDays(thresholds, state)),
  );
  return versions;
}

export function indexServerVersions(account: AccountRecord) {
  return indexVersions({
    trips: account.trips.listLiveTrips(),
    locationDays: [...account.locationDays.values()],
    abroadPeriods: [...account.abroadPeriods.values()],
    settings: account.settings,
    thresholds: account.thresholds,
  });
}
