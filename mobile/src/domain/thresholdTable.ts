import { DEFAULT_THRESHOLD_DAYS, getThresholdDays, type Thresholds } from './settings';
import { STATE_CODES, type StateCode } from './states';
import type { TravelLog } from './travelLog';

/** Returns the states whose threshold differs from the default, ordered by name. */
export function listCustomizedStates(thresholds: Thresholds): StateCode[] {
  return STATE_CODES.filter(
    state => getThresholdDays(thresholds, state) !== DEFAULT_THRESHOLD_DAYS,
  );
}

/** Returns the home state and the states that have a trip, ordered by name. */
export function listOwnStates({
  trips,
  homeState,
}: Pick<TravelLog, 'trips' | 'homeState'>): StateCode[] {
  const visitedStates = new Set(trips.map(trip => trip.state));
  return STATE_CODES.filter(state => state === homeState || visitedStates.has(state));
}
