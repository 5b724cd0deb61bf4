import { formatDateRangeWithYear } from './dateFormat';
import { countDays } from './dateRange';
import { formatDollars } from './money';
import { STATE_NAMES } from './states';
import { formatCount } from './text';
import { PURPOSE_LABELS, type Stay, type TripFields, type TripSource } from './trip';

const SOURCE_LABELS: Record<TripSource, string> = {
  manual: 'Entered manually',
  location: 'Detected by location',
};

interface TripDetail {
  label: string;
  value: string;
  isDifferent?: boolean;
}

/** "New York, Oct 4 – 29, 2027" */
export function formatStay(stay: Stay): string {
  return `${STATE_NAMES[stay.state]}, ${formatDateRangeWithYear(stay)}`;
}

export function listTripDetails(trip: TripFields): TripDetail[] {
  const { incomeCents } = trip;
  return [
    { label: 'State', value: STATE_NAMES[trip.state] },
    { label: 'City', value: trip.city ?? 'None' },
    { label: 'Dates', value: formatDateRangeWithYear(trip) },
    { label: 'Length', value: formatCount(countDays(trip), 'day') },
    { label: 'Purpose', value: PURPOSE_LABELS[trip.purpose] },
    { label: 'Income', value: incomeCents === null ? 'None' : formatDollars(incomeCents) },
    { label: 'Source', value: SOURCE_LABELS[trip.source] },
    { label: 'Notes', value: trip.notes ?? 'None' },
  ];
}

/** Returns the state and dates of `trip`, and each detail in which it differs from `otherTrip`. */
export function compareTripDetails(trip: TripFields, otherTrip: TripFields): TripDetail[] {
  const otherDetails = listTripDetails(otherTrip);
  return listTripDetails(trip)
    .map((detail, index) => ({
      ...detail,
      isDifferent: detail.value !== otherDetails[index].value,
    }))
    .filter(({ label, isDifferent }) => isDifferent || label === 'State' || label === 'Dates');
}
