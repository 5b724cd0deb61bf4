import { addDays, getEarlierDate, getLaterDate } from './calendarDate';
import { groupItems } from './collections';
import { countDays, type DateRange } from './dateRange';
import type { StateCode } from './states';
import type { Stay, TripPurpose } from './trip';
import { MAX_TRIP_DAYS } from './tripValidation';

export interface TripExtension<TripType> {
  trip: TripType;
  /** The trip's dates once `stays` are added. */
  range: DateRange;
  stays: Stay[];
}

export interface ConfirmationPlan<TripType> {
  extensions: TripExtension<TripType>[];
  /** Each becomes a trip of its own. */
  newStays: Stay[];
}

export function getDefaultPurpose(state: StateCode, homeState: StateCode | null): TripPurpose {
  return state === homeState ? 'personal' : 'business';
}

function joinRanges(first: DateRange, second: DateRange): DateRange {
  return {
    startDate: getEarlierDate(first.startDate, second.startDate),
    endDate: getLaterDate(first.endDate, second.endDate),
  };
}

/**
 * A stay extends the trip in its state that ends the day before it, or else the one that starts the
 * day after it, unless that trip would exceed MAX_TRIP_DAYS. A trip can be extended at both ends.
 */
export function planStayConfirmation<TripType extends Stay>(
  stays: readonly Stay[],
  trips: readonly TripType[],
): ConfirmationPlan<TripType> {
  const tripsByEndDate = groupItems(trips, trip => trip.endDate);
  const tripsByStartDate = groupItems(trips, trip => trip.startDate);
  const extensions = new Map<TripType, TripExtension<TripType>>();
  const newStays: Stay[] = [];

  function buildExtension(trip: TripType, stay: Stay): TripExtension<TripType> {
    const previous = extensions.get(trip) ?? { range: trip, stays: [] };
    return { trip, range: joinRanges(previous.range, stay), stays: [...previous.stays, stay] };
  }

  for (const stay of stays) {
    const adjacentTrips = [
      ...(tripsByEndDate.get(addDays(stay.startDate, -1)) ?? []),
      ...(tripsByStartDate.get(addDays(stay.endDate, 1)) ?? []),
    ];
    const extension = adjacentTrips
      .filter(trip => trip.state === stay.state)
      .map(trip => buildExtension(trip, stay))
      .find(({ range }) => countDays(range) <= MAX_TRIP_DAYS);
    if (extension) {
      extensions.set(extension.trip, extension);
    } else {
      newStays.push(stay);
    }
  }
  return { extensions: [...extensions.values()], newStays };
}
