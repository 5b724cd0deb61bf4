import { getLocationDayKey, type LocationDay } from '../domain/locationDay';
import { indexThresholds, mergeSettings, type Settings } from '../domain/settings';
import type { TravelLog } from '../domain/travelLog';
import { applyTripOperations, isVisibleTrip, type LocalTrip } from './localTrips';
import type { Operation } from './operations';
import type { ServerRecords } from './serverRecords';

/** What the traveler sees: the server's records with the queued operations applied on top. */
export interface LocalRecords extends TravelLog {
  /** The trips that are listed and counted, in no particular order. */
  trips: readonly LocalTrip[];
  /** Includes deleted trips. */
  tripsById: ReadonlyMap<string, LocalTrip>;
  locationDays: readonly LocationDay[];
  settings: Settings;
  /** Until this is true, the server may hold records that are missing here. */
  hasCompletedFirstSync: boolean;
}

export function buildLocalRecords(
  server: ServerRecords,
  operations: readonly Operation[],
): LocalRecords {
  const tripsById = applyTripOperations(server.trips, operations);
  const locationDays = new Map(server.locationDays);
  const abroadPeriods = new Map(server.abroadPeriods);
  let { settings, thresholds } = server;

  for (const operation of operations) {
    switch (operation.type) {
      case 'updateSettings':
        settings = mergeSettings(settings, operation.settings);
        break;
      case 'updateThresholds':
        thresholds = { ...thresholds, ...indexThresholds(operation.thresholds) };
        break;
      case 'saveLocationDays':
        operation.locationDays
          .filter(day => !locationDays.get(getLocationDayKey(day))?.confirmed)
          .forEach(day => locationDays.set(getLocationDayKey(day), day));
        break;
      case 'saveAbroadPeriod':
        abroadPeriods.set(operation.period.id, operation.period);
        break;
      case 'deleteAbroadPeriod':
        abroadPeriods.delete(operation.periodId);
        break;
    }
  }

  return {
    trips: [...tripsById.values()].filter(isVisibleTrip),
    tripsById,
    locationDays: [...locationDays.values()],
    abroadPeriods: [...abroadPeriods.values()],
    settings,
    thresholds,
    warnMarginDays: settings.warnMarginDays,
    homeState: settings.homeState,
    hasCompletedFirstSync: server.cursor !== null,
  };
}

export function findVisibleTrip(records: LocalRecords, tripId: string): LocalTrip | undefined {
  const trip = records.tripsById.get(tripId);
  return trip && isVisibleTrip(trip) ? trip : undefined;
}
