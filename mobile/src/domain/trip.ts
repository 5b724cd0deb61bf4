import type { DateRange } from './dateRange';
import type { StateCode } from './states';

export const TRIP_PURPOSES = ['business', 'personal', 'mixed'] as const;

export type TripPurpose = (typeof TRIP_PURPOSES)[number];

export const PURPOSE_LABELS: Record<TripPurpose, string> = {
  business: 'Business',
  personal: 'Personal',
  mixed: 'Mixed',
};

export const PURPOSE_OPTIONS = TRIP_PURPOSES.map(value => ({
  value,
  label: PURPOSE_LABELS[value],
}));

export type TripSource = 'manual' | 'location';

/** Consecutive dates in one state: all that day counting reads from a trip. */
export interface Stay extends DateRange {
  state: StateCode;
}

export interface TripFields extends Stay {
  city: string | null;
  purpose: TripPurpose;
  incomeCents: number | null;
  notes: string | null;
  source: TripSource;
}

export interface Trip extends TripFields {
  id: string;
}

export function pickTripFields(trip: TripFields): TripFields {
  const { state, startDate, endDate, city, purpose, incomeCents, notes, source } = trip;
  return { state, startDate, endDate, city, purpose, incomeCents, notes, source };
}

export function hasSameFields(first: TripFields, second: TripFields): boolean {
  return JSON.stringify(pickTripFields(first)) === JSON.stringify(pickTripFields(second));
}
