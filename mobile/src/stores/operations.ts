import { getLocationDayKey, type LocationDay } from '../domain/locationDay';
import type { Settings, StateThreshold } from '../domain/settings';
import type { AbroadPeriod } from '../domain/travelLog';
import type { TripFields } from '../domain/trip';

export type TripChange =
  | { type: 'createTrip'; tripId: string; fields: TripFields }
  | { type: 'updateTrip'; tripId: string; fields: TripFields; baseRevision: number }
  | { type: 'deleteTrip'; tripId: string; baseRevision: number };

export type Change =
  | TripChange
  | { type: 'updateSettings'; settings: Partial<Settings> }
  | { type: 'updateThresholds'; thresholds: StateThreshold[] }
  | { type: 'saveLocationDays'; locationDays: LocationDay[] }
  | { type: 'saveAbroadPeriod'; period: AbroadPeriod }
  | { type: 'deleteAbroadPeriod'; periodId: string };

/** A queued change. Operations are sent in `sequence` order. */
export type Operation = Change & {
  sequence: number;
  /** Set when the server rejected the operation. It then waits for the user. */
  failure?: { code: string; message: string };
};

export type TripOperation = Extract<Operation, TripChange>;

export interface QueueEdit {
  changes?: readonly Change[];
  obsoleteOperations?: readonly Operation[];
}

export function omitOperations(
  operations: readonly Operation[],
  omittedOperations: readonly Operation[],
): Operation[] {
  const omittedSequences = new Set(omittedOperations.map(({ sequence }) => sequence));
  return operations.filter(({ sequence }) => !omittedSequences.has(sequence));
}

export function isTripOperation(operation: Operation): operation is TripOperation {
  return 'tripId' in operation;
}

export function listTripOperations(
  operations: readonly Operation[],
  tripId: string,
): TripOperation[] {
  return operations.filter(isTripOperation).filter(operation => operation.tripId === tripId);
}

/** Identifies the records that `change` writes. */
export function getRecordKeys(change: Change): string[] {
  switch (change.type) {
    case 'createTrip':
    case 'updateTrip':
    case 'deleteTrip':
      return [`trip:${change.tripId}`];
    case 'updateSettings': {
      // The server merges lastAlertByState, so each of its entries is a record of its own.
      const { lastAlertByState, ...settings } = change.settings;
      return Object.keys({ ...settings, ...lastAlertByState }).map(name => `setting:${name}`);
    }
    case 'updateThresholds':
      return change.thresholds.map(({ state }) => `threshold:${state}`);
    case 'saveLocationDays':
      return change.locationDays.map(day => `locationDay:${getLocationDayKey(day)}`);
    case 'saveAbroadPeriod':
      return [`abroadPeriod:${change.period.id}`];
    case 'deleteAbroadPeriod':
      return [`abroadPeriod:${change.periodId}`];
  }
}

/** Leaves out the record of shown alerts, which the user did not enter and would not miss. */
export function countUnsyncedChanges(operations: readonly Operation[]): number {
  return operations.filter(
    operation => !(operation.type === 'updateSettings' && operation.settings.lastAlertByState),
  ).length;
}
