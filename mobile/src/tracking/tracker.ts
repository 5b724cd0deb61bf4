import type { StoreApi } from 'zustand/vanilla';
import { SETTINGS_LINK } from '../domain/appLinks';
import type { LocationPermission, PlatformServices, Position } from '../platform/services';
import type { JsonStorage } from '../stores/jsonStorage';
import { createTaskQueue, ignoreError } from '../stores/taskQueue';
import type { RecordActions } from '../sync/recordActions';
import { loadPositionRecorder } from './positionRecorder';
import { describeTimeout, getTimeoutStartMs } from './trackingStatus';
import { loadTrackingStore, type TrackingState } from './trackingStore';

const TIMEOUT_NOTIFICATION_ID = 'tracking-timeout';
const CHECK_INTERVAL_MS = 4 * 60 * 60_000;

/** Decides when the phone takes a position, and reports when none arrives. */
export interface Tracker {
  store: StoreApi<TrackingState>;
  /** Asks for the permission. Tracking stays off when it is denied. */
  enableTracking(): Promise<LocationPermission>;
  disableTracking(): Promise<void>;
  /** Turns tracking off without queuing a settings change. */
  disableTrackingOnDevice(): Promise<void>;
  /** If tracking is on: checks the permission, restarts the watch and takes a position. */
  checkPosition(): Promise<void>;
  /** Stops the watch at the end of a sign-in, and keeps the stored state. */
  stop(): Promise<void>;
}

interface TrackerOptions extends Pick<PlatformServices, 'location' | 'notifications'> {
  storage: JsonStorage;
  actions: Pick<RecordActions, 'addLocationDay' | 'updateSettings'>;
}

export async function loadTracker({
  location,
  notifications,
  storage,
  actions,
}: TrackerOptions): Promise<Tracker> {
  const store = await loadTrackingStore(storage);
  const recorder = await loadPositionRecorder(storage, store, actions.addLocationDay);
  const runExclusive = createTaskQueue();
  let checkTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  const isTracking = (): boolean => !isStopped && store.getState().enabledAtMs !== null;

  /** Tracking can stop while `task` waits in the queue. */
  function runIfTracking(task: () => Promise<void>): Promise<void> {
    return runExclusive(async () => (isTracking() ? task() : undefined));
  }

  /** The system delivers a scheduled notification also after it has ended the app's process. */
  async function updateTimeout(): Promise<void> {
    const deadlineMs = getTimeoutStartMs(store.getState()) + location.positionTimeoutMs;
    const hasTimedOut = deadlineMs <= Date.now();
    store.setState({ hasTimedOut });
    if (!hasTimedOut) {
      const notification = {
        id: TIMEOUT_NOTIFICATION_ID,
        title: describeTimeout(store.getState()),
        body: 'Open Stayline to restart tracking, so that no day is missed.',
        link: SETTINGS_LINK,
      };
      await notifications.scheduleNotification(notification, deadlineMs).catch(ignoreError);
    }
  }

  function handlePosition(position: Position): Promise<void> {
    return runIfTracking(async () => {
      await recorder.recordPosition(position);
      await updateTimeout();
    });
  }

  async function restartWatch(): Promise<void> {
    clearTimeout(checkTimer);
    checkTimer = setTimeout(checkPosition, CHECK_INTERVAL_MS);
    const permission = await location.getPermission();
    store.setState({ permission });
    await (permission === 'denied'
      ? location.stopWatching()
      : location.startWatching(handlePosition));
  }

  async function stopWatch(): Promise<void> {
    clearTimeout(checkTimer);
    await Promise.all([
      location.stopWatching(),
      notifications.cancelNotification(TIMEOUT_NOTIFICATION_ID),
    ]);
  }

  /** Never rejects: the next check repeats a failed step, and the timeout reports a lasting one. */
  async function checkPosition(): Promise<void> {
    await runExclusive(recorder.retryHeldPositions);
    await runIfTracking(restartWatch).catch(ignoreError);
    if (isTracking() && store.getState().permission !== 'denied') {
      await location.getCurrentPosition().then(handlePosition).catch(ignoreError);
    }
    await runIfTracking(updateTimeout);
  }

  function disableTrackingOnDevice(): Promise<void> {
    return runExclusive(async () => {
      await store.saveState({ enabledAtMs: null, lastCheck: null });
      await stopWatch();
    });
  }

  return {
    store,
    checkPosition,
    async enableTracking() {
      const permission = await location.requestPermission();
      store.setState({ permission, hasTimedOut: false });
      if (permission !== 'denied') {
        await actions.updateSettings({ trackingOn: true });
        await runExclusive(() => store.saveState({ enabledAtMs: Date.now() }));
        // The first check can outlast the process, so the timeout is scheduled before it.
        await runIfTracking(updateTimeout);
        checkPosition();
      }
      return permission;
    },
    disableTrackingOnDevice,
    async disableTracking() {
      await disableTrackingOnDevice();
      await actions.updateSettings({ trackingOn: false });
    },
    stop() {
      isStopped = true;
      return runExclusive(stopWatch);
    },
  };
}
