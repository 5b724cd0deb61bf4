import { shallow } from 'zustand/vanilla/shallow';
import { getLocationDayKey, type LocationDay } from '../domain/locationDay';
import { indexThresholds, mergeSettings, type Settings } from '../domain/settings';
import type { TravelLog } from '../domain/travelLog';
import { applyTripOperations, isVisibleTrip, type LocalTrip } from './localTrips';
import { isTripOperation, type Operation } from './operations';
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

export interface RecordState {
  server: ServerRecords;
  operations: readonly Operation[];
  local: LocalRecords;
}

function reuseIfEqual<Value>(value: Value, previousValue?: Value): Value {
  return previousValue && shallow(value, previousValue) ? previousValue : value;
}

function buildLocalTrips(
  server: ServerRecords,
  operations: readonly Operation[],
  previous?: RecordState,
): Pick<LocalRecords, 'trips' | 'tripsById'> {
  if (
    previous?.server.trips === server.trips &&
    shallow(previous.operations.filter(isTripOperation), operations.filter(isTripOperation))
  ) {
    return previous.local;
  }
  const tripsById = applyTripOperations(server.trips, operations);
  return { trips: [...tripsById.values()].filter(isVisibleTrip), tripsById };
}

/** What has not changed since `previous` keeps its identity, so memoized results stay valid. */
export function buildLocalRecords(
  server: ServerRecords,
  operations: readonly Operation[],
  previous?: RecordState,
): LocalRecords {
  const { trips, tripsById } = buildLocalTrips(server, operations, previous);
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

  const records = {
    trips,
    tripsById,
    locationDays: reuseIfEqual([...locationDays.values()], previous?.local.locationDays),
    abroadPeriods: reuseIfEqual([...abroadPeriods.values()], previous?.local.abroadPeriods),
    settings,
    thresholds,
    warnMarginDays: settings.warnMarginDays,
    homeState: settings.homeState,
    hasCompletedFirstSync: server.cursor !== null,
  };
  return reuseIfEqual(records, previous?.local);
}

export function findVisibleTrip(records: LocalRecords, tripId: string): LocalTrip | undefined {
  const trip = records.tripsById.get(tripId);
  return trip && isVisibleTrip(trip) ? trip : undefined;
}
