import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StateCode } from '../domain/states';
import type { LocationPermission } from '../platform/services';
import type { JsonStorage } from '../stores/jsonStorage';

const STORAGE_KEY = 'tracking';

interface PositionCheck {
  timestampMs: number;
  /** null for a position outside the 50 states and DC. */
  state: StateCode | null;
}

/** Stored on the device and never synced: a tablet left at home must not start tracking. */
interface StoredTrackingState {
  /** null while tracking is off on this device. */
  enabledAtMs: number | null;
  /** The latest position that was not taken in flight. */
  lastCheck: PositionCheck | null;
}

export interface TrackingState extends StoredTrackingState {
  /** null until it is first read. */
  permission: LocationPermission | null;
  /** True when a check ended with no position within the platform's `positionTimeoutMs`. */
  hasTimedOut: boolean;
}

export interface TrackingStore extends StoreApi<TrackingState> {
  /** Changes memory only after the storage write has succeeded. */
  saveState(changes: Partial<StoredTrackingState>): Promise<void>;
}

export async function loadTrackingStore(storage: JsonStorage): Promise<TrackingStore> {
  const storedState = await storage.readItem<StoredTrackingState>(STORAGE_KEY);
  const store = createStore<TrackingState>(() => ({
    enabledAtMs: null,
    lastCheck: null,
    permission: null,
    hasTimedOut: false,
    ...storedState,
  }));
  return {
    ...store,
    async saveState(changes) {
      const { enabledAtMs, lastCheck } = { ...store.getState(), ...changes };
      await storage.writeItems([[STORAGE_KEY, { enabledAtMs, lastCheck }]]);
      store.setState(changes);
    },
  };
}
