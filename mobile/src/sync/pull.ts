import type { AuthorizedApi } from '../api/apiClient';
import type { Schemas, ServerTrip } from '../api/types';
import { getLocationDayKey } from '../domain/locationDay';
import { indexThresholds } from '../domain/settings';
import type { RecordStore } from '../stores/recordStore';
import type { ServerRecords, ServerUpdate } from '../stores/serverRecords';

function hasChanged(value: unknown, cachedValue: unknown): boolean {
  return JSON.stringify(value) !== JSON.stringify(cachedValue);
}

function omitIfUnchanged<Value>(value: Value, cachedValue: unknown): Value | undefined {
  return hasChanged(value, cachedValue) ? value : undefined;
}

function isEmptyUpdate(update: ServerUpdate): boolean {
  return Object.values(update)
    .flat()
    .every(value => value === undefined);
}

async function fetchChangedTrips(
  api: AuthorizedApi,
  since: number,
): Promise<{ trips: ServerTrip[]; cursor: number }> {
  let page: Schemas['TripPage'] = await api.trips.listChangedTrips(since);
  const trips = [...page.trips];
  while (page.hasMore) {
    page = await api.trips.listChangedTrips(page.cursor);
    trips.push(...page.trips);
  }
  return { trips, cursor: page.cursor };
}

async function fetchServerUpdate(api: AuthorizedApi, cached: ServerRecords): Promise<ServerUpdate> {
  const [{ trips, cursor }, { thresholds }, { locationDays }, { abroadPeriods }] =
    await Promise.all([
      fetchChangedTrips(api, cached.cursor ?? 0),
      api.settings.getThresholds(),
      api.locationDays.listLocationDays(),
      api.abroadPeriods.listAbroadPeriods(),
    ]);
  // Fetched last, so that lastAlertByState is never older than the records that raised an alert.
  const settings = await api.settings.getSettings();
  const abroadPeriodIds = new Set(abroadPeriods.map(({ id }) => id));
  return {
    // The pull after a push returns the trips that the push has just stored.
    trips: trips.filter(trip => trip.revision !== cached.trips.get(trip.id)?.revision),
    locationDays: locationDays.filter(day =>
      hasChanged(day, cached.locationDays.get(getLocationDayKey(day))),
    ),
    abroadPeriods: abroadPeriods.filter(period =>
      hasChanged(period, cached.abroadPeriods.get(period.id)),
    ),
    removedAbroadPeriodIds: [...cached.abroadPeriods.keys()].filter(id => !abroadPeriodIds.has(id)),
    settings: omitIfUnchanged(settings, cached.settings),
    thresholds: omitIfUnchanged(indexThresholds(thresholds), cached.thresholds),
    cursor: omitIfUnchanged(cursor, cached.cursor),
  };
}

/** Saves the whole pull in one update, so that no screen counts from half of it. */
export async function pullRecords(api: AuthorizedApi, store: RecordStore): Promise<void> {
  // The update holds only what differs from memory, so memory must match storage.
  await store.updateRecords(writer => writer.reloadAfterFailedUpdate());
  const update = await fetchServerUpdate(api, store.getState().server);
  if (!isEmptyUpdate(update)) {
    await store.updateRecords(writer => writer.saveServerUpdate(update));
  }
}
