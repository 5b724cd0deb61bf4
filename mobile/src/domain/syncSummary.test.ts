import { describeSyncState, type SyncState } from './syncSummary';

const SYNCED_STATE: SyncState = {
  isOnline: true,
  hasCompletedFirstSync: true,
  failedAttemptCount: 0,
  unsyncedChangeCount: 0,
  rejectedChangeCount: 0,
};

test.each([
  [{}, 'All changes synced'],
  [{ hasCompletedFirstSync: false }, 'Syncing…'],
  [{ unsyncedChangeCount: 1 }, 'Syncing…'],
  [{ unsyncedChangeCount: 1, isOnline: false }, '1 change not synced'],
  [{ unsyncedChangeCount: 2, failedAttemptCount: 1 }, '2 changes not synced'],
  [{ unsyncedChangeCount: 3, rejectedChangeCount: 1 }, "1 change didn't sync"],
  [{ failedAttemptCount: 1 }, "Can't reach Stayline"],
  [{ isOnline: false }, 'No changes waiting to sync'],
])('describes %j as "%s"', (overrides, expectedText) => {
  expect(describeSyncState({ ...SYNCED_STATE, ...overrides })).toBe(expectedText);
});
