import { useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Unsubscribe } from '../platform/services';
import type { TravelerSession } from '../runtime/travelerSession';
import type { LocalRecords } from '../stores/localRecords';
import { countUnsyncedChanges } from '../stores/operations';
import type { SyncStatus } from '../sync/syncWorker';
import { SessionContext, useSession } from './useSession';

export function useTraveler(): TravelerSession {
  const { traveler, user } = useSession();
  if (!traveler) {
    throw new Error(`useTraveler requires the role traveler, got ${user.role}`);
  }
  return traveler;
}

export function useRecords(): LocalRecords {
  return useStore(useTraveler().recordStore, state => state.local);
}

export function useSyncStatus(): SyncStatus {
  return useStore(useTraveler().syncWorker.store);
}

function subscribeToNothing(): Unsubscribe {
  return () => {};
}

/** Returns 0 for a professional and while signed out. */
export function useUnsyncedChangeCount(): number {
  const recordStore = useContext(SessionContext)?.traveler?.recordStore;
  return useSyncExternalStore(recordStore?.subscribe ?? subscribeToNothing, () =>
    countUnsyncedChanges(recordStore?.getState().operations ?? []),
  );
}
