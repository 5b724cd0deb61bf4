import type { AppLifecycle } from '../../src/platform/services';
import { foregroundEvents } from '../deviceEvents';

export function createLifecycle(): AppLifecycle {
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'visible') {
      foregroundEvents.emit();
    }
  });
  return { subscribeToForeground: foregroundEvents.subscribe };
}
