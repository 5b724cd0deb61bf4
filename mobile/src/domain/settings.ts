import { isHigherStatus, type ResidencyStatus } from './residencyStatus';
import type { StateCode } from './states';

export const DEFAULT_THRESHOLD_DAYS = 183;
export const THRESHOLD_LIMITS = { minimum: 1, maximum: 366 } as const;
export const WARN_MARGIN_LIMITS = { minimum: 1, maximum: 180 } as const;

export interface Settings {
  /** Records the user's choice only. A flag on each device decides whether that device tracks. */
  trackingOn: boolean;
  remindersOn: boolean;
  /** 0 is Sunday. */
  reminderWeekday: number;
  warnMarginDays: number;
  timeZone: string;
  homeState: StateCode | null;
  /** Maps a key such as "2027:NY" to the highest status already notified. */
  lastAlertByState: Record<string, ResidencyStatus>;
}

export const DEFAULT_SETTINGS: Settings = {
  trackingOn: false,
  remindersOn: true,
  reminderWeekday: 1,
  warnMarginDays: 30,
  timeZone: 'America/New_York',
  homeState: null,
  lastAlertByState: {},
};

export interface StateThreshold {
  state: StateCode;
  days: number;
}

export type Thresholds = Partial<Record<StateCode, number>>;

export function indexThresholds(stateThresholds: readonly StateThreshold[]): Thresholds {
  return Object.fromEntries(stateThresholds.map(({ state, days }) => [state, days]));
}

export function getThresholdDays(thresholds: Thresholds, state: StateCode): number {
  return thresholds[state] ?? DEFAULT_THRESHOLD_DAYS;
}

/** Applies `changes` as the server does: each key of `lastAlertByState` keeps its higher status. */
export function mergeSettings(settings: Settings, changes: Partial<Settings>): Settings {
  const lastAlertByState = { ...settings.lastAlertByState };
  for (const [key, status] of Object.entries(changes.lastAlertByState ?? {})) {
    if (isHigherStatus(status, lastAlertByState[key] ?? 'safe')) {
      lastAlertByState[key] = status;
    }
  }
  return { ...settings, ...changes, lastAlertByState };
}
