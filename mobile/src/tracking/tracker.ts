import { createStore, type StoreApi } from 'zustand/vanilla';
import { SETTINGS_LINK } from '../domain/appLinks';
import { getLocalDate } from '../domain/clock';
import { formatWeekdayDate } from '../domain/dateFormat';
import type { LocationPermission, PlatformServices, Position } from '../platform/services';
import type { JsonStorage } from '../stores/jsonStorage';
import { createTaskQueue, ignoreError } from '../stores/taskQueue';
import type { RecordActions } from '../sync/recordActions';
import { findStateCode } from './geocoder';
import {
  type HeldPosition,
  INITIAL_TRACKING_STATE,
  type StoredTrackingState,
  type TrackingState,
} from './trackingState';

const STORAGE_KEY = 'tracking';
const TIMEOUT_NOTIFICATION_ID = 'tracking-timeout';
const CHECK_INTERVAL_MS = 4 * 60 * 60_000;
// Faster than any train. Flying over a state is not a day in it.
const MAX_GROUND_SPEED_METERS_PER_SECOND = 130;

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
  const storedState = await storage.readItem<StoredTrackingState>(STORAGE_KEY);
  const store = createStore<TrackingState>(() => ({ ...INITIAL_TRACKING_STATE, ...storedState }));
  const runExclusive = createTaskQueue();
  let checkTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  const isTracking = (): boolean => !isStopped && store.getState().enabledAtMs !== null;

  async function saveState(changes: Partial<StoredTrackingState>): Promise<void> {
    const { enabledAtMs, lastCheck, heldPositions } = { ...store.getState(), ...changes };
    await storage.writeItems([[STORAGE_KEY, { enabledAtMs, lastCheck, heldPositions }]]);
    store.setState(changes);
  }

  async function savePositions(newPositions: HeldPosition[]): Promise<void> {
    const heldPositions: HeldPosition[] = [];
    let { lastCheck } = store.getState();
    for (const position of [...store.getState().heldPositions, ...newPositions]) {
      try {
        const state = findStateCode(position.latitude, position.longitude);
        if (state) {
          await actions.addLocationDay({ date: position.date, state });
        }
        lastCheck = { timestampMs: position.timestampMs, state };
      } catch {
        heldPositions.push(position);
      }
    }
    await saveState({ heldPositions, lastCheck });
  }

  function postponeTimeoutNotification(timestampMs: number): Promise<void> {
    const notification = {
      id: TIMEOUT_NOTIFICATION_ID,
      title: `No location since ${formatWeekdayDate(getLocalDate(timestampMs))}`,
      body: 'Open Stayline to restart tracking, so that no day is missed.',
      link: SETTINGS_LINK,
    };
    return notifications.scheduleNotification(
      notification,
      Date.now() + location.positionTimeoutMs,
    );
  }

  function recordPosition({ speedMetersPerSecond, ...position }: Position): Promise<void> {
    return runExclusive(async () => {
      if (isTracking() && (speedMetersPerSecond ?? 0) <= MAX_GROUND_SPEED_METERS_PER_SECOND) {
        await savePositions([{ ...position, date: getLocalDate(position.timestampMs) }]);
        await postponeTimeoutNotification(position.timestampMs);
      }
    });
  }

  async function restartWatch(): Promise<boolean> {
    if (!isTracking()) {
      return false;
    }
    clearTimeout(checkTimer);
    checkTimer = setTimeout(() => checkPosition().catch(ignoreError), CHECK_INTERVAL_MS);
    const permission = await location.getPermission();
    store.setState({ permission });
    if (permission === 'denied') {
      await location.stopWatching();
      return false;
    }
    await location.startWatching(position => recordPosition(position).catch(ignoreError));
    return true;
  }

  async function stopWatch(): Promise<void> {
    clearTimeout(checkTimer);
    await location.stopWatching();
    await notifications.cancelNotification(TIMEOUT_NOTIFICATION_ID);
  }

  async function checkPosition(): Promise<void> {
    if (store.getState().heldPositions.length > 0) {
      await runExclusive(() => savePositions([])).catch(ignoreError);
    }
    const isWatching = await runExclusive(restartWatch);
    if (isWatching) {
      await recordPosition(await location.getCurrentPosition());
    }
  }

  function disableTrackingOnDevice(): Promise<void> {
    return runExclusive(async () => {
      await saveState({ enabledAtMs: null });
      await stopWatch();
    });
  }

  return {
    store,
    checkPosition,
    async enableTracking() {
      const permission = await location.requestPermission();
      store.setState({ permission });
      if (permission !== 'denied') {
        await runExclusive(() => saveState({ enabledAtMs: Date.now(), lastCheck: null }));
        checkPosition().catch(ignoreError);
        await actions.updateSettings({ trackingOn: true });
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
