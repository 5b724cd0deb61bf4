import { listYears } from './dateRange';
import { countDaysByState } from './dayCounts';
import type { LocationDay } from './locationDay';
import { getResidencyStatus, isHigherStatus, type ResidencyStatus } from './residencyStatus';
import { getThresholdDays, type Settings, type Thresholds } from './settings';
import type { StateCode } from './states';
import type { Stay } from './trip';

export interface StatusAlert {
  /** The key in `lastAlertByState` that records this alert. */
  key: string;
  year: number;
  state: StateCode;
  status: ResidencyStatus;
  dayCount: number;
  thresholdDays: number;
  isHomeState: boolean;
}

export interface AlertInput {
  trips: readonly Stay[];
  locationDays: readonly LocationDay[];
  thresholds: Thresholds;
  settings: Settings;
}

function listStatuses(stays: readonly Stay[], { thresholds, settings }: AlertInput): StatusAlert[] {
  return listYears(stays).flatMap(year =>
    Array.from(countDaysByState(stays, year), ([state, dayCount]) => {
      const thresholdDays = getThresholdDays(thresholds, state);
      const status = getResidencyStatus(dayCount, thresholdDays, settings.warnMarginDays);
      const isHomeState = state === settings.homeState;
      return { key: `${year}:${state}`, year, state, status, dayCount, thresholdDays, isHomeState };
    }),
  );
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
export function findStatusAlerts(input: AlertInput): StatusAlert[] {
  return filterRisen(listStatuses(input.trips, input), input.settings.lastAlertByState);
}

/**
 * Returns each state and year whose status would rise if its detected days were confirmed. These
 * have keys of their own, so the real alert still fires after the confirmation.
 */
export function findDetectedDayAlerts(input: AlertInput): StatusAlert[] {
  const detectedStays = input.locationDays
    .filter(day => !day.confirmed)
    .map(({ state, date }) => ({ state, startDate: date, endDate: date }));
  const detectedStates = new Set(detectedStays.map(({ state }) => state));
  const trips = input.trips.filter(({ state }) => detectedStates.has(state));
  const alerts = filterRisen(
    listStatuses([...trips, ...detectedStays], input),
    indexStatuses(listStatuses(trips, input)),
  ).map(alert => ({ ...alert, key: `${alert.key}:detected` }));
  return filterRisen(alerts, input.settings.lastAlertByState);
}
