import type { CalendarDay } from './calendarMonth';
import { formatFullDate } from './dateFormat';
import { STATUS_LABELS } from './residencyStatus';
import { STATE_NAMES, type StateCode } from './states';

export const ABROAD_LABEL = 'Outside the US';

function abbreviateStates(items: readonly { state: StateCode }[], maxCodeCount: number): string {
  const codes = items.map(item => item.state);
  return codes.length > maxCodeCount ? `${codes[0]}+${codes.length - 1}` : codes.join('·');
}

/** "NY", "FL·NY" or "NY+2" for logged states, "CO?" for a detected one, otherwise "". */
export function formatDayStates({ states, detectedStays }: CalendarDay): string {
  if (states.length === 0 && detectedStays.length > 0) {
    return `${abbreviateStates(detectedStays, 1)}?`;
  }
  return abbreviateStates(states, 2);
}

/** "Friday, September 3, 2027, New York (Approaching), Florida (Safe)" */
export function describeDay(day: CalendarDay): string {
  return [
    formatFullDate(day.date),
    day.isToday && 'today',
    day.isPlanned && 'planned',
    ...day.states.map(({ state, status }) => `${STATE_NAMES[state]} (${STATUS_LABELS[status]})`),
    day.abroadPeriods.length > 0 && ABROAD_LABEL,
    ...day.detectedStays.map(({ state }) => `detected in ${STATE_NAMES[state]} but not logged`),
    day.isInGap && 'not logged',
  ]
    .filter(Boolean)
    .join(', ');
}
