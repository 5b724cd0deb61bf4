import { createStore, type StoreApi } from 'zustand/vanilla';
import { getToday } from '../domain/clock';
import {
  findDetectedDayAlerts,
  findStatusAlerts,
  indexStatuses,
  type StatusAlert,
} from '../domain/statusAlerts';
import type { LocalNotification, Notifications } from '../platform/services';
import type { JsonStorage } from '../stores/jsonStorage';
import type { LocalRecords } from '../stores/localRecords';
import type { RecordStore } from '../stores/recordStore';
import { coalesceCalls, createTaskQueue } from '../stores/taskQueue';
import type { RecordActions } from '../sync/recordActions';
import { buildReviewNotification, buildStatusNotification } from './alertNotifications';

// Android reports "denied" before the first request too, so the app remembers having asked.
const PERMISSION_REQUESTED_KEY = 'hasRequestedNotifications';

export interface AlertState {
  permission: 'undetermined' | 'granted' | 'denied';
}

export interface AlertNotifier {
  store: StoreApi<AlertState>;
  /** Shows the alerts that are due. Without permission they stay due. */
  checkAlerts(): Promise<void>;
  /** Defers checks while `task` runs, so that its writes cause one notification. */
  batchAlerts(task: () => Promise<void>): Promise<void>;
  /** Shows the system's permission prompt, unless this device has shown it before. */
  requestPermissionOnce(): Promise<void>;
}

interface AlertNotifierOptions {
  notifications: Notifications;
  deviceStorage: JsonStorage;
  recordStore: RecordStore;
  actions: Pick<RecordActions, 'updateSettings'>;
}

/** Under the same thresholds and settings, only a state with a new or changed trip can rise. */
function omitUnchangedStates(records: LocalRecords, checkedRecords?: LocalRecords): LocalRecords {
  const { trips, thresholds, settings } = records;
  if (thresholds !== checkedRecords?.thresholds || settings !== checkedRecords.settings) {
    return records;
  }
  const changedTrips = trips.filter(trip => trip !== checkedRecords.tripsById.get(trip.id));
  const changedStates = new Set(changedTrips.map(({ state }) => state));
  return { ...records, trips: trips.filter(({ state }) => changedStates.has(state)) };
}

export function createAlertNotifier({
  notifications,
  deviceStorage,
  recordStore,
  actions,
}: AlertNotifierOptions): AlertNotifier {
  const store = createStore<AlertState>(() => ({ permission: 'undetermined' }));
  const runExclusive = createTaskQueue();
  let checkedRecords: LocalRecords | undefined;

  async function readPermission(): Promise<AlertState['permission']> {
    if (await notifications.hasPermission()) {
      return 'granted';
    }
    return (await deviceStorage.readItem(PERMISSION_REQUESTED_KEY)) ? 'denied' : 'undetermined';
  }

  async function showAlerts(
    alerts: readonly StatusAlert[],
    buildNotification: (alerts: readonly StatusAlert[]) => LocalNotification,
  ): Promise<void> {
    if (alerts.length > 0) {
      // Recorded after it is shown: an interruption then repeats a warning and never loses one.
      await notifications.showNotification(buildNotification(alerts));
      await actions.updateSettings({ lastAlertByState: indexStatuses(alerts) });
    }
  }

  async function showDueAlerts(): Promise<void> {
    const permission = await readPermission();
    store.setState({ permission });
    const records = recordStore.getState().local;
    // Before the first sync, the thresholds and the alerts of other devices are unknown.
    if (permission === 'granted' && records.hasCompletedFirstSync) {
      const changedRecords = omitUnchangedStates(records, checkedRecords);
      await showAlerts(findStatusAlerts(changedRecords, getToday()), buildStatusNotification);
      checkedRecords = records;
      await showAlerts(findDetectedDayAlerts(records, getToday()), buildReviewNotification);
    }
  }

  const checkAlerts = coalesceCalls(() => runExclusive(showDueAlerts));

  const requestPermissionOnce = coalesceCalls(async () => {
    if ((await readPermission()) === 'undetermined') {
      await notifications.requestPermission();
      await deviceStorage.writeItems([[PERMISSION_REQUESTED_KEY, true]]);
      await checkAlerts();
    }
  });

  return { store, checkAlerts, batchAlerts: runExclusive, requestPermissionOnce };
}
