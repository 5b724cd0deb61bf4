import type { DateRange } from './dateRange';
import type { Thresholds } from './settings';
import type { StateCode } from './states';
import type { Trip } from './trip';

/** Days outside the 50 states and DC. They are logged, and count for no state. */
export interface AbroadPeriod extends DateRange {
  id: string;
}

/** Everything that one person's counts depend on: the traveler's own, or a client's. */
export interface TravelLog {
  trips: readonly Trip[];
  abroadPeriods: readonly AbroadPeriod[];
  thresholds: Thresholds;
  warnMarginDays: number;
  homeState: StateCode | null;
}
