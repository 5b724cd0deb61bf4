import { formatDateRangeWithYear } from '../../domain/dateFormat';
import type { Settings } from '../../domain/settings';
import { STATE_NAMES } from '../../domain/states';
import { formatCount } from '../../domain/text';
import { formatStay } from '../../domain/tripFormat';
import type { LocalTrip } from '../../stores/localTrips';
import { isTripOperation, type Operation } from '../../stores/operations';
import type { RecordState } from '../../stores/recordStore';

const OPERATION_TITLES: Record<Operation['type'], string> = {
  createTrip: 'New trip',
  updateTrip: 'Edited trip',
  deleteTrip: 'Deleted trip',
  updateSettings: 'Changed settings',
  updateThresholds: 'Changed thresholds',
  saveLocationDays: 'Detected days',
  saveAbroadPeriod: 'Added days abroad',
  deleteAbroadPeriod: 'Removed days abroad',
};

const SETTING_LABELS: Record<keyof Settings, string> = {
  trackingOn: 'Location tracking',
  remindersOn: 'Weekly reminder',
  reminderWeekday: 'Reminder day',
  warnMarginDays: 'Warning margin',
  timeZone: 'Time zone',
  homeState: 'Home state',
  lastAlertByState: 'Alerts already shown',
};

type Records = Pick<RecordState, 'local' | 'server' | 'operations'>;

/** An operation that the server rejected, described for the user. */
export interface FailedChange {
  operation: Operation;
  title: string;
  /** Identifies the record. Absent when the record is no longer on the device. */
  subject?: string;
  reason: string;
  /** The local version, for an operation on a trip. */
  trip?: LocalTrip;
}

function formatSubject(operation: Operation, { local, server }: Records): string | undefined {
  switch (operation.type) {
    case 'createTrip':
    case 'updateTrip':
    case 'deleteTrip': {
      const trip = local.tripsById.get(operation.tripId);
      return trip && formatStay(trip);
    }
    case 'updateSettings':
      return Object.entries(SETTING_LABELS)
        .filter(([name]) => name in operation.settings)
        .map(([, label]) => label)
        .join(', ');
    case 'updateThresholds':
      return operation.thresholds
        .map(({ state, days }) => `${STATE_NAMES[state]}: ${formatCount(days, 'day')}`)
        .join(', ');
    case 'saveLocationDays': {
      const stateNames = new Set(operation.locationDays.map(day => STATE_NAMES[day.state]));
      return `${formatCount(operation.locationDays.length, 'day')} in ${[...stateNames].join(', ')}`;
    }
    case 'saveAbroadPeriod':
      return formatDateRangeWithYear(operation.period);
    case 'deleteAbroadPeriod': {
      const period = server.abroadPeriods.get(operation.periodId);
      return period && formatDateRangeWithYear(period);
    }
  }
}

export function listFailedChanges(records: Records): FailedChange[] {
  return records.operations.flatMap(operation =>
    operation.failure
      ? {
          operation,
          title: OPERATION_TITLES[operation.type],
          subject: formatSubject(operation, records),
          reason: operation.failure.message,
          trip: isTripOperation(operation)
            ? records.local.tripsById.get(operation.tripId)
            : undefined,
        }
      : [],
  );
}
