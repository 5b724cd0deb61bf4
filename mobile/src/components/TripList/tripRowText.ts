import type { CalendarDate } from '../../domain/calendarDate';
import { countDays } from '../../domain/dateRange';
import { formatDollars } from '../../domain/money';
import { formatCount } from '../../domain/text';
import { PURPOSE_LABELS, type Trip } from '../../domain/trip';
import { formatStay } from '../../domain/tripFormat';
import type { TripSyncState } from '../../stores/localTrips';

const SYNC_LABELS: Record<TripSyncState['status'], string> = {
  pending: 'not synced',
  failed: 'sync failed',
  conflict: 'conflict',
};

/** The traveler's own trip, or a client's, which has no sync state. */
export interface ListedTrip extends Trip {
  sync?: TripSyncState;
}

export function getTripAnnotation(trip: ListedTrip, today: CalendarDate): string | undefined {
  if (trip.sync) {
    return SYNC_LABELS[trip.sync.status];
  }
  if (trip.startDate > today) {
    return 'planned';
  }
  return trip.incomeCents === null ? undefined : formatDollars(trip.incomeCents);
}

export function getTripAccessibilityLabel(trip: ListedTrip, today: CalendarDate): string {
  return [
    trip.city,
    formatStay(trip),
    formatCount(countDays(trip), 'day'),
    PURPOSE_LABELS[trip.purpose],
    getTripAnnotation(trip, today),
  ]
    .filter(Boolean)
    .join(', ');
}
