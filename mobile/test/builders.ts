import { nanoid } from 'nanoid';
import type { TravelLog } from '../src/domain/travelLog';
import type { Trip, TripFields } from '../src/domain/trip';

export function buildTripFields(overrides: Partial<TripFields> = {}): TripFields {
  return {
    state: 'NY',
    startDate: '2026-03-03',
    endDate: '2026-03-07',
    city: null,
    purpose: 'business',
    incomeCents: null,
    notes: null,
    source: 'manual',
    ...overrides,
  };
}

export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return { id: nanoid(), ...buildTripFields(), ...overrides };
}

export function buildTravelLog(overrides: Partial<TravelLog> = {}): TravelLog {
  return {
    trips: [],
    abroadPeriods: [],
    thresholds: {},
    warnMarginDays: 30,
    homeState: null,
    ...overrides,
  };
}
