import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import type { ToastContent } from '../../stores/toastStore';

const SHORT_DURATION_MS = 4_000;
const LONG_DURATION_MS = 8_000;
// A screen reader reaches the toast's action only after every other element on the screen.
const SCREEN_READER_ACTION_DURATION_MS = 60_000;

async function getDurationMs({ action, isError }: ToastContent): Promise<number> {
  let durationMs = isError || action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  if (action && (await AccessibilityInfo.isScreenReaderEnabled())) {
    durationMs = SCREEN_READER_ACTION_DURATION_MS;
  }
  // Android's "Time to take action" setting can extend the duration.
  return Platform.OS === 'android'
    ? AccessibilityInfo.getRecommendedTimeoutMillis(durationMs)
    : durationMs;
}

export function useToastTimeout(toast: ToastContent | null, onTimeout: () => void): void {
  useEffect(() => {
    if (!toast) {
      return;
    }
    const timerPromise = getDurationMs(toast).then(durationMs => setTimeout(onTimeout, durationMs));
    return () => {
      timerPromise.then(timer => clearTimeout(timer));
    };
  }, [toast, onTimeout]);
}
