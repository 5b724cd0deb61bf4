import type { CalendarDate } from '../domain/calendarDate';
import { formatLocalTime, getLocalDate } from '../domain/clock';
import { formatMonthDay, formatWeekdayDate } from '../domain/dateFormat';
import { STATE_NAMES } from '../domain/states';
import type { TrackingState } from './trackingStore';

export type TrackingProblem = 'permissionDenied' | 'positionTimeout' | 'foregroundOnly';

/** The position timeout counts from the last position, or from the start of tracking. */
export function getTimeoutStartMs({ enabledAtMs, lastCheck }: TrackingState): number {
  return Math.max(enabledAtMs ?? 0, lastCheck?.timestampMs ?? 0);
}

/** Returns the most severe problem. Tracking that is off has none. */
export function findTrackingProblem(tracking: TrackingState): TrackingProblem | null {
  if (tracking.enabledAtMs === null) {
    return null;
  }
  if (tracking.permission === 'denied') {
    return 'permissionDenied';
  }
  if (tracking.hasTimedOut) {
    return 'positionTimeout';
  }
  return tracking.permission === 'whileUsing' ? 'foregroundOnly' : null;
}

export function describeTimeout(tracking: TrackingState): string {
  return `No location since ${formatWeekdayDate(getLocalDate(getTimeoutStartMs(tracking)))}`;
}

/** "Last checked 8:12 AM, in Colorado" */
export function describeTracking(
  { enabledAtMs, lastCheck }: TrackingState,
  today: CalendarDate,
): string {
  if (enabledAtMs === null) {
    return 'Your position stays on this phone';
  }
  if (!lastCheck) {
    return 'Waiting for the first check';
  }
  const date = getLocalDate(lastCheck.timestampMs);
  const datePrefix = date === today ? '' : `${formatMonthDay(date)} at `;
  const stateText = lastCheck.state ? `in ${STATE_NAMES[lastCheck.state]}` : 'not in a US state';
  return `Last checked ${datePrefix}${formatLocalTime(lastCheck.timestampMs)}, ${stateText}`;
}
