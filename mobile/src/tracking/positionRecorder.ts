import type { CalendarDate } from '../domain/calendarDate';
import { getLocalDate } from '../domain/clock';
import { indexItems } from '../domain/collections';
import type { Position } from '../platform/services';
import type { JsonStorage } from '../stores/jsonStorage';
import { ignoreError } from '../stores/taskQueue';
import type { RecordActions } from '../sync/recordActions';
import { findStateCode } from './geocoder';
import type { TrackingStore } from './trackingStore';

const STORAGE_KEY = 'heldPositions';
// Faster than any train. Flying over a state is not a day in it.
const MAX_GROUND_SPEED_METERS_PER_SECOND = 130;

/** A position that is not yet a LocationDay. It never leaves the device. */
interface DatedPosition extends Omit<Position, 'speedMetersPerSecond'> {
  /** Fixed on arrival, because the phone may be in another time zone by the next attempt. */
  date: CalendarDate;
}

/** Turns positions into LocationDays. Calls must not overlap. */
interface PositionRecorder {
  /** Holds a position that cannot be geocoded or saved, and retries those held earlier. */
  recordPosition(position: Position): Promise<void>;
  retryHeldPositions(): Promise<void>;
}

/** Four decimals are about 10 m, so a phone at rest does not add a held position on each report. */
function getDuplicateKey({ date, latitude, longitude }: DatedPosition): string {
  return `${date}:${latitude.toFixed(4)}:${longitude.toFixed(4)}`;
}

export async function loadPositionRecorder(
  storage: JsonStorage,
  store: TrackingStore,
  addLocationDay: RecordActions['addLocationDay'],
): Promise<PositionRecorder> {
  let heldPositions = (await storage.readItem<DatedPosition[]>(STORAGE_KEY)) ?? [];

  async function savePosition(position: DatedPosition): Promise<void> {
    const { latitude, longitude, date, timestampMs } = position;
    const state = findStateCode(latitude, longitude);
    if (state) {
      await addLocationDay({ date, state });
    }
    // A watch can report a cached position after a newer one.
    if (timestampMs >= (store.getState().lastCheck?.timestampMs ?? 0)) {
      await store.saveState({ lastCheck: { timestampMs, state } });
    }
  }

  async function saveOrHoldPositions(positions: readonly DatedPosition[]): Promise<void> {
    const failedPositions: DatedPosition[] = [];
    for (const position of indexItems(positions, getDuplicateKey).values()) {
      await savePosition(position).catch(() => failedPositions.push(position));
    }
    if (heldPositions.length > 0 || failedPositions.length > 0) {
      // When storage is what failed, the copy in memory is the only one.
      heldPositions = failedPositions;
      await storage.writeItems([[STORAGE_KEY, heldPositions]]).catch(ignoreError);
    }
  }

  return {
    async recordPosition({ speedMetersPerSecond, ...position }) {
      if ((speedMetersPerSecond ?? 0) <= MAX_GROUND_SPEED_METERS_PER_SECOND) {
        const date = getLocalDate(position.timestampMs);
        await saveOrHoldPositions([...heldPositions, { ...position, date }]);
      }
    },
    retryHeldPositions: () => saveOrHoldPositions(heldPositions),
  };
}
