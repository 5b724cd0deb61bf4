// One key per record: a save writes the same bytes however many trips exist, and Android cannot
// read a value larger than about 2 MB.

import type { ServerTrip } from '../api/types';
import { getLocationDayKey, type LocationDay } from '../domain/locationDay';
import type { Settings, Thresholds } from '../domain/settings';
import type { AbroadPeriod } from '../domain/travelLog';
import type { JsonEntry, JsonStorage } from './jsonStorage';
import {
  EMPTY_SERVER_RECORDS,
  mergeServerUpdate,
  type ServerRecords,
  type ServerUpdate,
} from './serverRecords';

const TRIP_PREFIX = 'trip:';
const LOCATION_DAY_PREFIX = 'locationDay:';
const ABROAD_PERIOD_PREFIX = 'abroadPeriod:';
const SETTINGS_KEY = 'settings';
const THRESHOLDS_KEY = 'thresholds';
const CURSOR_KEY = 'cursor';

export async function readServerRecords(storage: JsonStorage): Promise<ServerRecords> {
  return mergeServerUpdate(EMPTY_SERVER_RECORDS, {
    trips: await storage.readItems<ServerTrip>(TRIP_PREFIX),
    locationDays: await storage.readItems<LocationDay>(LOCATION_DAY_PREFIX),
    abroadPeriods: await storage.readItems<AbroadPeriod>(ABROAD_PERIOD_PREFIX),
    settings: await storage.readItem<Settings>(SETTINGS_KEY),
    thresholds: await storage.readItem<Thresholds>(THRESHOLDS_KEY),
    cursor: await storage.readItem<number>(CURSOR_KEY),
  });
}

export async function writeServerUpdate(storage: JsonStorage, update: ServerUpdate): Promise<void> {
  const { trips = [], locationDays = [], abroadPeriods = [], removedAbroadPeriodIds = [] } = update;
  const entries: JsonEntry[] = [
    ...trips.map<JsonEntry>(trip => [TRIP_PREFIX + trip.id, trip]),
    ...locationDays.map<JsonEntry>(day => [LOCATION_DAY_PREFIX + getLocationDayKey(day), day]),
    ...abroadPeriods.map<JsonEntry>(period => [ABROAD_PERIOD_PREFIX + period.id, period]),
    [SETTINGS_KEY, update.settings],
    [THRESHOLDS_KEY, update.thresholds],
  ];
  await storage.removeItems(removedAbroadPeriodIds.map(id => ABROAD_PERIOD_PREFIX + id));
  await storage.writeItems(entries.filter(([, value]) => value !== undefined));
  // The cursor is written last, so that an interrupted pull is repeated and skips no trip.
  if (update.cursor !== undefined) {
    await storage.writeItems([[CURSOR_KEY, update.cursor]]);
  }
}

/** Makes the next pull download every trip. */
export function deleteCursor(storage: JsonStorage): Promise<void> {
  return storage.removeItems([CURSOR_KEY]);
}
