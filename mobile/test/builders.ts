import { nanoid } from 'nanoid';
import { addDays } from '../src/domain/calendarDate';
import type { StateCode } from '../src/domain/states';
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

export function buildTripOfLength(state: StateCode, dayCount: number, startDate = '2026-01-01') {
  return buildTrip({ state, startDate, endDate: addDays(startDate, dayCount - 1) });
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
