import { DETECTED_DAYS_LINK, getDashboardLink } from '../domain/appLinks';
import { STATUS_LABELS } from '../domain/residencyStatus';
import { STATE_NAMES } from '../domain/states';
import type { StatusAlert } from '../domain/statusAlerts';
import { formatCount, formatInteger } from '../domain/text';
import type { LocalNotification } from '../platform/services';

// An import can raise hundreds of statuses, and a phone shows only a few lines.
const MAX_LISTED_ALERTS = 4;

function getTitle({ state, status, thresholdDays, isHomeState }: StatusAlert): string {
  if (isHomeState) {
    const milestone = `${formatCount(thresholdDays, 'day')} at home in ${STATE_NAMES[state]}`;
    return status === 'reached' ? `Milestone: ${milestone}` : `Closing in on ${milestone}`;
  }
  return status === 'reached'
    ? `${STATE_NAMES[state]} threshold reached`
    : `Approaching your ${STATE_NAMES[state]} threshold`;
}

function describeAlert(alert: StatusAlert): string {
  const { state, status, dayCount, plannedDayCount, thresholdDays, year, isHomeState } = alert;
  const countText = `${dayCount} of ${formatCount(thresholdDays, 'day')} in ${year}`;
  const plannedText = plannedDayCount > 0 ? `, including ${plannedDayCount} planned` : '';
  const label = isHomeState ? 'Home' : STATUS_LABELS[status];
  return `${STATE_NAMES[state]}: ${countText}${plannedText} (${label}).`;
}

/** A warning matters more than a milestone at home. Alerts otherwise keep their order. */
function sortWarningsFirst(alerts: readonly StatusAlert[]): StatusAlert[] {
  return [
    ...alerts.filter(alert => !alert.isHomeState),
    ...alerts.filter(alert => alert.isHomeState),
  ];
}

/** Returns one line per alert. */
export function describeAlerts(alerts: readonly StatusAlert[]): string {
  const lines = sortWarningsFirst(alerts).slice(0, MAX_LISTED_ALERTS).map(describeAlert);
  if (alerts.length > MAX_LISTED_ALERTS) {
    lines.push(`And ${formatInteger(alerts.length - MAX_LISTED_ALERTS)} more.`);
  }
  return lines.join('\n');
}

/** A repeat of the same alerts replaces the earlier notification. */
function getNotificationId([{ key, status }]: readonly StatusAlert[]): string {
  return `alert:${key}:${status}`;
}

/** `alerts` holds at least one alert, newest year first. */
export function buildStatusNotification(alerts: readonly StatusAlert[]): LocalNotification {
  const [mainAlert] = sortWarningsFirst(alerts);
  const warningCount = alerts.filter(alert => !alert.isHomeState).length;
  return {
    id: getNotificationId(alerts),
    title: warningCount > 1 ? formatCount(warningCount, 'threshold warning') : getTitle(mainAlert),
    body: describeAlerts(alerts),
    link: getDashboardLink(mainAlert.year),
  };
}

export function buildReviewNotification(alerts: readonly StatusAlert[]): LocalNotification {
  return {
    id: getNotificationId(alerts),
    title: 'Review your detected days',
    body: `They don't count yet. If you confirm them:\n${describeAlerts(alerts)}`,
    link: DETECTED_DAYS_LINK,
  };
}
