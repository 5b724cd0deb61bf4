import type { CalendarDate } from './calendarDate';
import { groupItems } from './collections';
import type { DateRange } from './dateRange';
import type { Gap } from './gaps';
import type { StateCode } from './states';
import type { TravelLog } from './travelLog';
import { findUnloggedRanges } from './unloggedDays';

const MIN_COMMUTE_GAP_COUNT = 2;

interface Commute {
  state: StateCode;
  /** The gaps joined with the dates in `state`, up to today, that the home state does not have. */
  homeRanges: DateRange[];
}

/** Returns the state, other than `homeState`, that is on both sides of the most gaps. */
function findCommuteState(
  gaps: readonly Gap[],
  homeState: StateCode | null,
): StateCode | undefined {
  const states = gaps.flatMap(gap =>
    gap.statesBefore.filter(state => state !== homeState && gap.statesAfter.includes(state)),
  );
  return [...groupItems(states, state => state).values()]
    .filter(group => group.length >= MIN_COMMUTE_GAP_COUNT)
    .sort((first, second) => second.length - first.length)
    .at(0)?.[0];
}

/** A commuter is at home on each workday too, so filling only `gaps` undercounts the home state. */
export function findCommute(
  { trips, homeState }: TravelLog,
  gaps: readonly Gap[],
  year: number,
  today: CalendarDate,
): Commute | undefined {
  const state = findCommuteState(gaps, homeState);
  if (!state) {
    return undefined;
  }
  const commuteTrips = trips.filter(trip => trip.state === state);
  const homeTrips = trips.filter(trip => trip.state === homeState);
  const otherRanges = findUnloggedRanges([...gaps, ...commuteTrips], year, today);
  return { state, homeRanges: findUnloggedRanges([...otherRanges, ...homeTrips], year, today) };
}
