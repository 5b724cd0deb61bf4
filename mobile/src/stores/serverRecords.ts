import type { ServerTrip } from '../api/types';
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

/** Returns `itemsByKey` itself when there are no `newItems`. */
function mergeItems<Item>(
  itemsByKey: ReadonlyMap<string, Item>,
  newItems: readonly Item[] = [],
  getKey: (item: Item) => string,
): ReadonlyMap<string, Item> {
  if (newItems.length === 0) {
    return itemsByKey;
  }
  const mergedItems = new Map(itemsByKey);
  newItems.forEach(item => mergedItems.set(getKey(item), item));
  return mergedItems;
}

export function mergeServerUpdate(records: ServerRecords, update: ServerUpdate): ServerRecords {
  const abroadPeriods = new Map(
    mergeItems(records.abroadPeriods, update.abroadPeriods, ({ id }) => id),
  );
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

/** `updates` are of one type, oldest first. The last one has the current settings or thresholds. */
export function combineUpdates(updates: readonly ServerUpdate[]): ServerUpdate {
  return {
    ...updates.at(-1),
    trips: updates.flatMap(update => update.trips ?? []),
    locationDays: updates.flatMap(update => update.locationDays ?? []),
    abroadPeriods: updates.flatMap(update => update.abroadPeriods ?? []),
    removedAbroadPeriodIds: updates.flatMap(update => update.removedAbroadPeriodIds ?? []),
  };
}
