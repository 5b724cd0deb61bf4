import { DETECTED_DAYS_LINK, getDashboardLink } from '../domain/appLinks';
import { STATUS_LABELS } from '../domain/residencyStatus';
import { STATE_NAMES } from '../domain/states';
import type { StatusAlert } from '../domain/statusAlerts';
import { formatCount } from '../domain/text';
import type { LocalNotification } from '../platform/services';

function getTitle({ state, status, thresholdDays, isHomeState }: StatusAlert): string {
  if (isHomeState) {
    const milestone = `${formatCount(thresholdDays, 'day')} at home in ${STATE_NAMES[state]}`;
    return status === 'reached' ? `Milestone: ${milestone}` : `Closing in on ${milestone}`;
  }
  return status === 'reached'
    ? `${STATE_NAMES[state]} threshold reached`
    : `Approaching your ${STATE_NAMES[state]} threshold`;
}

function describeAlert({
  state,
  status,
  dayCount,
  thresholdDays,
  year,
  isHomeState,
}: StatusAlert): string {
  const label = isHomeState ? 'Home' : STATUS_LABELS[status];
  return `${STATE_NAMES[state]}: ${dayCount} of ${formatCount(thresholdDays, 'day')} in ${year} (${label}).`;
}

/** A repeat of the same alerts replaces the earlier notification. */
function getNotificationId([{ key, status }]: readonly StatusAlert[]): string {
  return `alert:${key}:${status}`;
}

/** `alerts` holds at least one alert, newest year first. */
export function buildStatusNotification(alerts: readonly StatusAlert[]): LocalNotification {
  return {
    id: getNotificationId(alerts),
    title: alerts.length === 1 ? getTitle(alerts[0]) : `${alerts.length} day counts need a look`,
    body: alerts.map(describeAlert).join('\n'),
    link: getDashboardLink(alerts[0].year),
  };
}

export function buildReviewNotification(alerts: readonly StatusAlert[]): LocalNotification {
  return {
    id: getNotificationId(alerts),
    title: 'Review your detected days',
    body: ["They don't count yet. Confirmed, they would make:", ...alerts.map(describeAlert)].join(
      '\n',
    ),
    link: DETECTED_DAYS_LINK,
  };
}
