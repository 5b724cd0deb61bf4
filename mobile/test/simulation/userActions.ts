import { addDays } from '../../src/domain/calendarDate';
import type { TravelerSession } from '../../src/runtime/travelerSession';
import type { LocalRecords } from '../../src/stores/localRecords';
import { hasSyncFailure, type LocalTrip } from '../../src/stores/localTrips';
import { getRecordKeys, isTripOperation, type Operation } from '../../src/stores/operations';
import { ignoreError } from '../../src/stores/taskQueue';
import { buildTripFields } from '../builders';
import {
  getDayKey,
  getTripKey,
  getTripVersion,
  THRESHOLD_STATES,
  type Version,
} from './recordVersions';
import type { SimulatedDevice } from './simulatedDevice';

const FIRST_DATE = '2025-01-01';

interface ActionContext extends Pick<TravelerSession, 'actions' | 'retryFailedOperations'> {
  device: SimulatedDevice;
  records: LocalRecords;
  /** Differs for each event of a run, and is a valid threshold and warning margin. */
  uniqueNumber: number;
  /** Returns up to `count` of `items`, as the event's selector chooses. */
  selectItems<Item>(items: readonly Item[], count?: number): Item[];
}

/** The server rejects a trip that is not valid, here for its negative income. */
function buildFields(notes: string, isValid: boolean) {
  return buildTripFields({ notes, incomeCents: isValid ? null : -1 });
}

function buildTripWrite(seenTrip: LocalTrip, version: Version) {
  return { key: getTripKey(seenTrip), version, seenVersions: [getTripVersion(seenTrip)] };
}

function createTrips({ device, actions, uniqueNumber }: ActionContext, validities: boolean[]) {
  const trips = validities.map((isValid, index) =>
    buildFields(`${uniqueNumber}.${index}`, isValid),
  );
  device.recordSave(
    trips.map(({ notes }) => ({ version: notes })),
    actions.createTrips(trips),
  );
}

function openEditor({ device, records, selectItems }: ActionContext) {
  device.screen.tripInEditor ??= selectItems(records.trips).at(0);
}

/** Saves the editor that an earlier event opened, whose trip may have changed since. */
function editTrip(context: ActionContext, isValid = true) {
  openEditor(context);
  const { device, actions, uniqueNumber } = context;
  const trip = device.screen.tripInEditor;
  if (trip) {
    const fields = buildFields(String(uniqueNumber), isValid);
    device.recordSave([buildTripWrite(trip, fields.notes)], actions.updateTrip(trip, fields));
    device.screen.tripInEditor = undefined;
  }
}

function deleteTrips({ device, actions, records, selectItems }: ActionContext, count: number) {
  const trips = selectItems(records.trips, count);
  const result = actions.deleteTrips(trips).then(() => (device.screen.tripInUndoToast = trips[0]));
  device.recordSave(
    trips.map(trip => buildTripWrite(trip, undefined)),
    result,
  );
}

export function discardOperation(actions: ActionContext['actions'], operation: Operation) {
  return isTripOperation(operation)
    ? actions.discardTripChanges(operation.tripId)
    : actions.discardFailedOperation(operation);
}

export const USER_ACTIONS = {
  createTrip: context => createTrips(context, [true]),
  importTrips: context => createTrips(context, [true, true, true]),
  importRejectedTrip: context => createTrips(context, [false, true]),
  openEditor,
  editTrip,
  editTripInvalidly: context => editTrip(context, false),
  editFailedTrip(context) {
    const trips = context.records.trips.filter(hasSyncFailure);
    editTrip({ ...context, records: { ...context.records, trips } });
  },
  deleteTrip: context => deleteTrips(context, 1),
  deleteTwoTrips: context => deleteTrips(context, 2),
  undoDeletion({ device, actions }) {
    const trip = device.screen.tripInUndoToast;
    if (trip) {
      const write = buildTripWrite({ ...trip, deleted: true }, trip.notes);
      device.recordSave([write], actions.restoreTrip(trip));
      device.screen.tripInUndoToast = undefined;
    }
  },
  keepLocalVersion({ device, actions, records, selectItems }) {
    const trip = selectItems(records.trips.filter(({ sync }) => sync?.status === 'conflict')).at(0);
    if (trip?.sync?.status === 'conflict') {
      const { serverTrip } = trip.sync;
      const write = buildTripWrite(serverTrip, getTripVersion(trip));
      device.recordSave([write], actions.keepLocalVersion(trip, serverTrip));
    }
  },
  discardFailedChange({ device, actions, selectItems }) {
    const failedOperations = device.recordState.operations.filter(({ failure }) => failure);
    for (const operation of selectItems(failedOperations)) {
      const writes = getRecordKeys(operation).map(key => ({ key, isDiscard: true }));
      device.recordSave(writes, discardOperation(actions, operation));
    }
  },
  retryFailedChanges: ({ retryFailedOperations }) => retryFailedOperations().catch(ignoreError),
  changeWarningMargin({ device, actions, uniqueNumber }) {
    const write = { key: 'setting:warnMarginDays', version: uniqueNumber };
    device.recordSave([write], actions.updateSettings({ warnMarginDays: uniqueNumber }));
  },
  changeThreshold({ device, actions, uniqueNumber, selectItems }) {
    const [state] = selectItems(THRESHOLD_STATES);
    const write = { key: `threshold:${state}`, version: uniqueNumber };
    device.recordSave([write], actions.updateThresholds([{ state, days: uniqueNumber }]));
  },
  addAbroadPeriod({ device, actions, uniqueNumber }) {
    const range = { startDate: FIRST_DATE, endDate: addDays(FIRST_DATE, uniqueNumber) };
    device.recordSave([{ version: range.endDate }], actions.addAbroadPeriods([range]));
  },
  removeAbroadPeriod({ device, actions, records, selectItems }) {
    for (const { id } of selectItems(records.abroadPeriods)) {
      device.recordSave([{ key: `abroadPeriod:${id}` }], actions.removeAbroadPeriod(id));
    }
  },
  detectDay({ device, actions, uniqueNumber }) {
    const day = { date: addDays(FIRST_DATE, uniqueNumber), state: 'NJ' } as const;
    device.recordSave([{ key: getDayKey(day), version: false }], actions.addLocationDay(day));
  },
  confirmDay({ device, actions, records, selectItems }) {
    for (const day of selectItems(records.locationDays.filter(({ confirmed }) => !confirmed))) {
      const stays = [{ state: day.state, startDate: day.date, endDate: day.date }];
      const write = { key: getDayKey(day), version: true };
      device.recordSave([write], actions.confirmLocationDays(stays));
    }
  },
  foregroundApp: ({ device }) => device.phone.foregroundEvents.emit(),
  signOut({ device }) {
    device.isSignOutExpected = true;
    device.screen = { isSigningOut: true };
    device.oracle.recordSignOut(device.index);
    device.auth.signOut().then(() => (device.screen = {}));
  },
} satisfies Record<string, (context: ActionContext) => void>;
