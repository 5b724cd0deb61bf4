import { countDistinctDays, type DateRange, getYearRange } from './dateRange';
import type { Gap } from './gaps';
import { getResidencyStatus, type ResidencyStatus } from './residencyStatus';
import { getThresholdDays } from './settings';
import type { StateCode } from './states';
import type { TravelLog } from './travelLog';
import type { TripFields } from './trip';

const SUGGESTION_REASONS = ['before', 'after', 'home'] as const;

export type SuggestionReason = (typeof SUGGESTION_REASONS)[number];

interface FillSuggestion {
  state: StateCode;
  reasons: SuggestionReason[];
}

interface FillForecast {
  dayCount: number;
  thresholdDays: number;
  status: ResidencyStatus;
}

/** Returns the states before `gap`, the states after it and `homeState`, each state once. */
export function listFillSuggestions(gap: Gap, homeState: StateCode | null): FillSuggestion[] {
  const statesByReason: Record<SuggestionReason, StateCode[]> = {
    before: gap.statesBefore,
    after: gap.statesAfter,
    home: homeState ? [homeState] : [],
  };
  const states = new Set(SUGGESTION_REASONS.flatMap(reason => statesByReason[reason]));
  return Array.from(states, state => ({
    state,
    reasons: SUGGESTION_REASONS.filter(reason => statesByReason[reason].includes(state)),
  }));
}

export function buildFillTrips(ranges: readonly DateRange[], state: StateCode): TripFields[] {
  return ranges.map(({ startDate, endDate }) => ({
    state,
    startDate,
    endDate,
    city: null,
    purpose: 'personal',
    incomeCents: null,
    notes: null,
    source: 'manual',
  }));
}

/** Returns the count and status that `state` has in `year` once `ranges` are logged there. */
export function forecastFill(
  { trips, thresholds, warnMarginDays }: TravelLog,
  ranges: readonly DateRange[],
  state: StateCode,
  year: number,
): FillForecast {
  const stateTrips = trips.filter(trip => trip.state === state);
  const dayCount = countDistinctDays([...stateTrips, ...ranges], getYearRange(year));
  const thresholdDays = getThresholdDays(thresholds, state);
  const status = getResidencyStatus(dayCount, thresholdDays, warnMarginDays);
  return { dayCount, thresholdDays, status };
}
