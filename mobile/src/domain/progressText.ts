import type { CalendarDate } from './calendarDate';
import { formatMonthDay } from './dateFormat';
import { STATUS_LABELS } from './residencyStatus';
import type { DetectedIncrease, StateProgress } from './stateProgress';
import { STATE_NAMES } from './states';
import { formatCount, pluralizeNoun } from './text';

interface Message {
  title: string;
  description: string;
}

/** The three parts read as one sentence: "25", "more days in New York", "would reach…". */
interface Headline extends Message {
  figure: number;
}

function getThresholdTerm({ isHomeState }: StateProgress): string {
  return isHomeState ? 'milestone' : 'threshold';
}

/** "25 days to threshold" or "5 days over" */
export function describeRemainingDays(progress: StateProgress): string {
  const { remainingDayCount, forecast, isHomeState } = progress;
  if (remainingDayCount > 0) {
    const suffix = forecast.type === 'yearEnded' ? 'under' : `to ${getThresholdTerm(progress)}`;
    return `${formatCount(remainingDayCount, 'day')} ${suffix}`;
  }
  if (isHomeState) {
    return forecast.type === 'planned'
      ? `Milestone on ${formatMonthDay(forecast.date)}`
      : 'Milestone met';
  }
  return remainingDayCount === 0
    ? 'At threshold'
    : `${formatCount(-remainingDayCount, 'day')} over`;
}

/** "132 so far + 26 planned" */
export function describeDayCount({ dayCount, plannedDayCount }: StateProgress): string {
  return plannedDayCount > 0
    ? `${dayCount - plannedDayCount} so far + ${plannedDayCount} planned`
    : `${formatCount(dayCount, 'day')} logged`;
}

export function buildHeadline(progress: StateProgress, possessive: 'your' | 'their'): Headline {
  const { state, dayCount, remainingDayCount, thresholdDays, forecast } = progress;
  const threshold = `${possessive} ${thresholdDays}-day ${getThresholdTerm(progress)}`;
  if (forecast.type === 'reached' || forecast.type === 'planned') {
    const verb = forecast.type === 'reached' ? 'reached' : 'set to reach';
    return {
      figure: dayCount,
      title: `${pluralizeNoun(dayCount, 'day')} in ${STATE_NAMES[state]}`,
      description: `${verb} ${threshold} on ${formatMonthDay(forecast.date)}`,
    };
  }
  return {
    figure: remainingDayCount,
    title: `more ${pluralizeNoun(remainingDayCount, 'day')} in ${STATE_NAMES[state]}`,
    description: `${forecast.type === 'yearEnded' ? 'would have reached' : 'would reach'} ${threshold}`,
  };
}

export function describeForecast(
  progress: StateProgress,
  year: number,
  today: CalendarDate,
): Message {
  const { state, dayCount, thresholdDays, forecast } = progress;
  const stateName = STATE_NAMES[state];
  switch (forecast.type) {
    case 'reached':
      return {
        title: `Reached on ${formatMonthDay(forecast.date)}`,
        description: `That was day ${thresholdDays} in ${stateName}`,
      };
    case 'planned':
      return {
        title: `Will be reached on ${formatMonthDay(forecast.date)}`,
        description: 'If the planned trips go ahead',
      };
    case 'possible': {
      const fromText = forecast.fromDate === today ? 'today' : formatMonthDay(forecast.fromDate);
      return {
        title: `Could be reached on ${formatMonthDay(forecast.date)}`,
        description: `At the earliest, with every day from ${fromText} spent in ${stateName}`,
      };
    }
    case 'unreachable':
      return {
        title: 'Out of reach this year',
        description: `The days logged here and the rest of ${year} add up to fewer than ${thresholdDays}`,
      };
    case 'yearEnded':
      return {
        title: `Not reached in ${year}`,
        description: `The year ended with ${formatCount(dayCount, 'day')} logged here`,
      };
  }
}

export function describeDetectedIncrease({ addedDayCount, status }: DetectedIncrease): string {
  return `${STATUS_LABELS[status]} if you confirm ${formatCount(addedDayCount, 'detected day')}`;
}

export function describeUnloggedDayRisk(
  { state }: StateProgress,
  unloggedDayCount: number,
): string {
  return `${formatCount(unloggedDayCount, 'day')} not logged could take ${STATE_NAMES[state]} to its threshold in an audit`;
}
