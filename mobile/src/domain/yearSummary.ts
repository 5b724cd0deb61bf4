import { countDistinctDays, getYearRange, mergeRanges, sumDays } from './dateRange';
import { countPlannedDays, filterByYear, groupStaysByState } from './dayCounts';
import { compareStatuses, type ResidencyStatus } from './residencyStatus';
import { getStateProgress, type StateProgress, type YearQuery } from './stateProgress';
import { findUnloggedRanges } from './unloggedDays';

export interface YearSummary {
  /** Each state that has a day or a `detectedIncrease`, by highest status and then most days. */
  states: StateProgress[];
  /** Never the home state. */
  closestState: StateProgress | undefined;
  plannedDayCount: number;
  abroadDayCount: number;
  unloggedDayCount: number;
}

function countProjectedDays({ dayCount, detectedIncrease }: StateProgress): number {
  return dayCount + (detectedIncrease?.addedDayCount ?? 0);
}

function getProjectedStatus({ status, detectedIncrease }: StateProgress): ResidencyStatus {
  return detectedIncrease?.status ?? status;
}

function compareRows(first: StateProgress, second: StateProgress): number {
  return (
    compareStatuses(getProjectedStatus(first), getProjectedStatus(second)) ||
    countProjectedDays(second) - countProjectedDays(first) ||
    (first.state < second.state ? -1 : 1)
  );
}

/** Status comes first, so that detected days never put a Safe state ahead of a Reached one. */
function compareByThresholdDistance(first: StateProgress, second: StateProgress): number {
  const getDistance = (progress: StateProgress): number =>
    progress.thresholdDays - countProjectedDays(progress);
  return compareStatuses(first.status, second.status) || getDistance(first) - getDistance(second);
}

function listStateProgress({
  travelLog,
  year,
  today,
  detectedStays = [],
}: YearQuery): StateProgress[] {
  const tripsByState = groupStaysByState(travelLog.trips, year);
  const detectedStaysByState = groupStaysByState(detectedStays, year);
  const states = new Set([...tripsByState.keys(), ...detectedStaysByState.keys()]);
  return Array.from(states, state => {
    const stateLog = { ...travelLog, trips: tripsByState.get(state) ?? [] };
    return getStateProgress(
      { travelLog: stateLog, year, today, detectedStays: detectedStaysByState.get(state) },
      state,
    );
  })
    .filter(({ dayCount, detectedIncrease }) => dayCount > 0 || detectedIncrease !== null)
    .sort(compareRows);
}

/** Computes every figure of the Dashboard from ranges, without expanding a trip into its dates. */
export function summarizeYear(query: YearQuery): YearSummary {
  const { year, today } = query;
  const travelLog = { ...query.travelLog, trips: filterByYear(query.travelLog.trips, year) };
  const states = listStateProgress({ ...query, travelLog });
  const tripRanges = mergeRanges(travelLog.trips);
  const { abroadPeriods } = travelLog;
  return {
    states,
    closestState: states
      .filter(({ isHomeState }) => !isHomeState)
      .sort(compareByThresholdDistance)
      .at(0),
    plannedDayCount: countPlannedDays(tripRanges, year, today),
    abroadDayCount: countDistinctDays(abroadPeriods, getYearRange(year)),
    unloggedDayCount: sumDays(findUnloggedRanges([...tripRanges, ...abroadPeriods], year, today)),
  };
}
