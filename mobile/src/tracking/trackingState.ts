import type { CalendarDate } from '../domain/calendarDate';
import type { StateCode } from '../domain/states';
import type { LocationPermission } from '../platform/services';

/** A position that is not yet a LocationDay. It never leaves the device. */
export interface HeldPosition {
  latitude: number;
  longitude: number;
  timestampMs: number;
  /** Fixed on arrival, because the phone may be in another time zone by the next attempt. */
  date: CalendarDate;
}

/** Stored on the device and never synced: a tablet left at home must not start tracking. */
export interface StoredTrackingState {
  /** null while tracking is off on this device. */
  enabledAtMs: number | null;
  /** `state` is null for a position outside the 50 states and DC. */
  lastCheck: { timestampMs: number; state: StateCode | null } | null;
  heldPositions: HeldPosition[];
}

export interface TrackingState extends StoredTrackingState {
  /** null until it is first read. */
  permission: LocationPermission | null;
}

export const INITIAL_TRACKING_STATE: TrackingState = {
  enabledAtMs: null,
  lastCheck: null,
  heldPositions: [],
  permission: null,
};
