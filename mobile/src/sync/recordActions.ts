import { nanoid } from 'nanoid';
import { MAX_BATCH_SIZE } from '../api/trips';
import { splitIntoChunks } from '../domain/collections';
import { containsDate, type DateRange } from '../domain/dateRange';
import { getLocationDayKey, type LocationDay } from '../domain/locationDay';
import type { Settings, StateThreshold } from '../domain/settings';
import type { AbroadPeriod } from '../domain/travelLog';
import type { Stay } from '../domain/trip';
import type { Change, Operation } from '../stores/operations';
import { planChanges } from './operationQueue';
import type { EditQueue } from './queueEdit';

/** Writes every synced record other than a trip. A write replaces its record's failed operations. */
export interface RecordActions {
  updateSettings(changes: Partial<Settings>): Promise<void>;
  updateThresholds(thresholds: StateThreshold[]): Promise<void>;
  addAbroadPeriods(ranges: readonly DateRange[]): Promise<AbroadPeriod[]>;
  removeAbroadPeriod(periodId: string): Promise<void>;
  /** Does nothing when that date and state already have a LocationDay. */
  addLocationDay(day: Pick<LocationDay, 'date' | 'state'>): Promise<void>;
  /** Marks the location days inside `stays` as turned into a trip, or dismissed. */
  confirmLocationDays(stays: readonly Stay[]): Promise<void>;
  discardFailedOperation(operation: Operation): Promise<void>;
}

function planConfirmation(allDays: readonly LocationDay[], stay: Stay): Change[] {
  const locationDays = allDays
    .filter(day => !day.confirmed && day.state === stay.state && containsDate(stay, day.date))
    .map(day => ({ ...day, confirmed: true }));
  return splitIntoChunks(locationDays, MAX_BATCH_SIZE).map(chunk => ({
    type: 'saveLocationDays',
    locationDays: chunk,
  }));
}

export function createRecordActions(editQueue: EditQueue): RecordActions {
  const appendChanges = (changes: Change[]): Promise<void> =>
    editQueue(({ operations }) => planChanges(operations, changes));

  return {
    updateSettings: settings => appendChanges([{ type: 'updateSettings', settings }]),
    updateThresholds: thresholds => appendChanges([{ type: 'updateThresholds', thresholds }]),
    async addAbroadPeriods(ranges) {
      const periods = ranges.map(({ startDate, endDate }) => ({
        id: nanoid(),
        startDate,
        endDate,
      }));
      await appendChanges(periods.map(period => ({ type: 'saveAbroadPeriod', period })));
      return periods;
    },
    removeAbroadPeriod: periodId => appendChanges([{ type: 'deleteAbroadPeriod', periodId }]),
    addLocationDay: ({ date, state }) =>
      editQueue(({ local }) => {
        const newDay = { id: nanoid(), date, state, confirmed: false };
        const isKnown = local.locationDays.some(
          day => getLocationDayKey(day) === getLocationDayKey(newDay),
        );
        return isKnown ? {} : { changes: [{ type: 'saveLocationDays', locationDays: [newDay] }] };
      }),
    confirmLocationDays: stays =>
      editQueue(({ local, operations }) =>
        planChanges(
          operations,
          stays.flatMap(stay => planConfirmation(local.locationDays, stay)),
        ),
      ),
    discardFailedOperation: ({ sequence }) =>
      editQueue(({ operations }) => ({
        // After a retry the operation may be in flight.
        obsoleteOperations: operations.filter(
          operation => operation.sequence === sequence && operation.failure,
        ),
      })),
  };
}
