import type { ServerTrip } from '../api/types';
import { indexItems } from '../domain/collections';
import { getLocationDayKey, type LocationDay } from '../domain/locationDay';
import { DEFAULT_SETTINGS, type Settings, type Thresholds } from '../domain/settings';
import type { AbroadPeriod } from '../domain/travelLog';

/** The device's copy of what the server holds. */
export interface ServerRecords {
  /** Includes tombstones, because restoring a trip needs its tombstone's revision. */
  trips: ReadonlyMap<string, ServerTrip>;
  locationDays: ReadonlyMap<string, LocationDay>;
  abroadPeriods: ReadonlyMap<string, AbroadPeriod>;
  settings: Settings;
  thresholds: Thresholds;
  /** null until the first pull completes. */
  cursor: number | null;
}

export interface ServerUpdate {
  trips?: readonly ServerTrip[];
  locationDays?: readonly LocationDay[];
  abroadPeriods?: readonly AbroadPeriod[];
  removedAbroadPeriodIds?: readonly string[];
  settings?: Settings;
  thresholds?: Thresholds;
  cursor?: number;
}

export const EMPTY_SERVER_RECORDS: ServerRecords = {
  trips: new Map(),
  locationDays: new Map(),
  abroadPeriods: new Map(),
  settings: DEFAULT_SETTINGS,
  thresholds: {},
  cursor: null,
};

function mergeItems<Item>(
  itemsByKey: ReadonlyMap<string, Item>,
  newItems: readonly Item[] = [],
  getKey: (item: Item) => string,
): Map<string, Item> {
  return new Map([...itemsByKey, ...indexItems(newItems, getKey)]);
}

export function mergeServerUpdate(records: ServerRecords, update: ServerUpdate): ServerRecords {
  const abroadPeriods = mergeItems(records.abroadPeriods, update.abroadPeriods, ({ id }) => id);
  update.removedAbroadPeriodIds?.forEach(periodId => abroadPeriods.delete(periodId));
  return {
    trips: mergeItems(records.trips, update.trips, ({ id }) => id),
    locationDays: mergeItems(records.locationDays, update.locationDays, getLocationDayKey),
    abroadPeriods,
    settings: update.settings ?? records.settings,
    thresholds: update.thresholds ?? records.thresholds,
    cursor: update.cursor ?? records.cursor,
  };
}
