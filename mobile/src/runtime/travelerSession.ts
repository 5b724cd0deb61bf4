import { type AlertNotifier, createAlertNotifier } from '../alerts/alertNotifier';
import type { AuthorizedApi } from '../api/apiClient';
import { createDeviceStorage, createUserStorage } from '../stores/jsonStorage';
import { loadRecordStore, type RecordStore } from '../stores/recordStore';
import { ignoreError } from '../stores/taskQueue';
import { clearFailures, createQueueEditor } from '../sync/queueEdit';
import { createRecordActions, type RecordActions } from '../sync/recordActions';
import { createSyncWorker, type SyncWorker } from '../sync/syncWorker';
import { createTripActions, type TripActions } from '../sync/tripActions';
import { loadTracker, type Tracker } from '../tracking/tracker';
import type { Services } from './services';

/** A traveler's records and the work that runs on them, with or without a mounted screen. */
export interface TravelerSession {
  recordStore: RecordStore;
  actions: TripActions & RecordActions;
  syncWorker: SyncWorker;
  alertNotifier: AlertNotifier;
  tracker: Tracker;
  retryFailedOperations(): Promise<void>;
  /** Runs at launch and on each return to the foreground. */
  resume(): void;
  stop(): Promise<void>;
}

export async function loadTravelerSession(
  services: Services,
  api: AuthorizedApi,
  userId: string,
): Promise<TravelerSession> {
  const { location, notifications } = services;
  const storage = createUserStorage(services.storage, userId);
  const deviceStorage = createDeviceStorage(services.storage);
  const recordStore = await loadRecordStore(storage);
  const syncWorker = createSyncWorker(api, recordStore);
  const backgroundActions = createRecordActions(
    createQueueEditor(recordStore, syncWorker.requestSync),
  );
  const tracker = await loadTracker({
    location,
    notifications,
    storage,
    actions: backgroundActions,
  });
  const alertNotifier = createAlertNotifier({
    notifications,
    deviceStorage,
    recordStore,
    actions: backgroundActions,
  });
  const unsubscribeAlerts = recordStore.subscribe(({ local }, previous) => {
    if (local !== previous.local) {
      alertNotifier.checkAlerts().catch(ignoreError);
    }
  });
  const editQueueAsUser = createQueueEditor(recordStore, () => {
    syncWorker.requestSync();
    alertNotifier.requestPermissionOnce().catch(ignoreError);
  });

  return {
    recordStore,
    actions: { ...createTripActions(editQueueAsUser), ...createRecordActions(editQueueAsUser) },
    syncWorker,
    alertNotifier,
    tracker,
    async retryFailedOperations() {
      await clearFailures(recordStore);
      await syncWorker.syncNow();
    },
    resume() {
      syncWorker.requestSync();
      tracker.checkPosition().catch(ignoreError);
      alertNotifier.checkAlerts().catch(ignoreError);
    },
    async stop() {
      syncWorker.stop();
      unsubscribeAlerts();
      await tracker.stop().catch(ignoreError);
      await storage.close();
    },
  };
}
