import { useState } from 'react';
import { getYear } from '../../domain/calendarDate';
import { listYears } from '../../domain/dateRange';
import { hasSameFields, type TripFields } from '../../domain/trip';
import { findOverlappingTrips } from '../../domain/tripForecast';
import { useDeleteTrip } from '../../hooks/useDeleteTrip';
import { useShowToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { useRecords, useTraveler } from '../../hooks/useTraveler';
import { findVisibleTrip, type LocalRecords } from '../../stores/localRecords';
import { hasSyncFailure, type LocalTrip } from '../../stores/localTrips';
import { ignoreError } from '../../stores/taskQueue';
import { useCloseEditor } from './useCloseEditor';

interface TripWrites {
  /** Excludes the editor's own write, which would show as an overlap while the screen closes. */
  records: LocalRecords;
  /** True when another device deleted `seenTrip`. Saving then creates a new trip. */
  isTripMissing: boolean;
  isClosing: boolean;
  /** `tripFields` has one item for `seenTrip`, and at least one, oldest first, for a new trip. */
  saveTrips(tripFields: readonly TripFields[]): Promise<void>;
  deleteTrip(trip: LocalTrip): Promise<void>;
}

/** The editor's writes. Each one shows a toast and closes the editor when it succeeds. */
export function useTripWrites(seenTrip: LocalTrip | undefined): TripWrites {
  const { actions } = useTraveler();
  const currentYear = getYear(useToday());
  const showToast = useShowToast();
  const deleteTripWithUndo = useDeleteTrip();
  const { isClosing, closeEditor } = useCloseEditor();
  const currentRecords = useRecords();
  const [recordsSnapshot, setRecordsSnapshot] = useState<LocalRecords | null>(null);
  const records = recordsSnapshot ?? currentRecords;
  const isTripMissing = seenTrip !== undefined && !findVisibleTrip(records, seenTrip.id);

  async function writeWithSnapshot<Result>(writeRecords: () => Promise<Result>): Promise<Result> {
    setRecordsSnapshot(currentRecords);
    try {
      return await writeRecords();
    } catch (error) {
      setRecordsSnapshot(null);
      throw error;
    }
  }

  /** Returns the id of the first trip. */
  async function storeTrips(tripFields: readonly TripFields[]): Promise<string> {
    if (!seenTrip || isTripMissing) {
      const [createdTrip] = await actions.createTrips(tripFields);
      return createdTrip.id;
    }
    const [fields] = tripFields;
    if (hasSyncFailure(seenTrip) || !hasSameFields(seenTrip, fields)) {
      await actions.updateTrip(seenTrip, fields);
    }
    return seenTrip.id;
  }

  async function saveTrips(tripFields: readonly TripFields[]): Promise<void> {
    const tripId = await writeWithSnapshot(() => storeTrips(tripFields));
    // The trip is stored, so reporting this error would prompt the user to save a duplicate.
    await actions.confirmLocationDays(tripFields).catch(ignoreError);
    const hasOverlap = findOverlappingTrips(records.trips, tripFields, tripId).length > 0;
    const savedText = tripFields.length > 1 ? `${tripFields.length} trips saved` : 'Trip saved';
    showToast({ message: hasOverlap ? `${savedText}. Overlapping days count once.` : savedText });
    closeEditor({
      year: listYears(tripFields).includes(currentYear)
        ? currentYear
        : getYear(tripFields[0].startDate),
      state: null,
      scrollTarget: { tripId },
    });
  }

  async function deleteTrip(trip: LocalTrip): Promise<void> {
    await writeWithSnapshot(() => deleteTripWithUndo(trip));
    closeEditor({});
  }

  return { records, isTripMissing, isClosing, saveTrips, deleteTrip };
}
