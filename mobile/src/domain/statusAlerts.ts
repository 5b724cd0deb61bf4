import { type CalendarDate, getYear } from './calendarDate';
import { groupItems } from './collections';
import { getYearRange, hasOverlap, listYears } from './dateRange';
import { findDetectedStays } from './detectedStays';
import type { LocationDay } from './locationDay';
import { isHigherStatus, type ResidencyStatus } from './residencyStatus';
import type { Settings } from './settings';
import { type StateSummary, summarizeStates } from './stateSummary';
import type { TravelLog } from './travelLog';
import type { Stay } from './trip';

export interface StatusAlert extends StateSummary {
  /** The key in `lastAlertByState` that records this alert. */
  key: string;
  year: number;
}

interface AlertInput extends TravelLog {
  locationDays: readonly LocationDay[];
  settings: Pick<Settings, 'lastAlertByState'>;
}

/** Ordered by newest year, and then by most days. */
function listStatuses(
  travelLog: TravelLog,
  stays: readonly Stay[],
  today: CalendarDate,
): StatusAlert[] {
  // This runs after every change. A stay spans at most two years, so each year reads only two groups.
  const staysByStartYear = groupItems(stays, stay => getYear(stay.startDate));
  return listYears(stays).flatMap(year => {
    const trips = [year - 1, year].flatMap(startYear => staysByStartYear.get(startYear) ?? []);
    return summarizeStates({ ...travelLog, trips }, year, today).map(summary => ({
      ...summary,
      year,
      key: `${year}:${summary.state}`,
    }));
  });
}

function filterRisen(
  alerts: readonly StatusAlert[],
  previousStatuses: Record<string, ResidencyStatus>,
): StatusAlert[] {
  return alerts.filter(({ key, status }) =>
    isHigherStatus(status, previousStatuses[key] ?? 'safe'),
  );
}

export function indexStatuses(alerts: readonly StatusAlert[]): Record<string, ResidencyStatus> {
  return Object.fromEntries(alerts.map(({ key, status }) => [key, status]));
}

/** Returns each state and year whose status is higher than the last one notified. */
export function findStatusAlerts(input: AlertInput, today: CalendarDate): StatusAlert[] {
  return filterRisen(listStatuses(input, input.trips, today), input.settings.lastAlertByState);
}

/** Returns each state and year whose status would rise if `addedStays` were trips. */
export function findStatusRises(
  travelLog: TravelLog,
  addedStays: readonly Stay[],
  today: CalendarDate,
): StatusAlert[] {
  const addedStates = new Set(addedStays.map(({ state }) => state));
  const addedYearRanges = listYears(addedStays).map(getYearRange);
  const trips = travelLog.trips.filter(
    trip => addedStates.has(trip.state) && addedYearRanges.some(range => hasOverlap(trip, range)),
  );
  return filterRisen(
    listStatuses(travelLog, [...trips, ...addedStays], today),
    indexStatuses(listStatuses(travelLog, trips, today)),
  );
}

/**
 * Returns the rises that the detected days would cause and that were not yet notified. These have
 * keys of their own, so the real alert still fires after the confirmation.
 */
export function findDetectedDayAlerts(input: AlertInput, today: CalendarDate): StatusAlert[] {
  const rises = findStatusRises(input, findDetectedStays(input.locationDays, input.trips), today);
  const alerts = rises.map(rise => ({ ...rise, key: `${rise.key}:detected` }));
  return filterRisen(alerts, input.settings.lastAlertByState);
}
