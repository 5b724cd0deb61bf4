import { AppRegistry } from 'react-native';
import BackgroundService, { type BackgroundTaskOptions } from 'react-native-background-actions';
import { NOTIFICATION_ICON } from '../notificationIcon';

/** RESTART_TASK_NAME in patches/: the task that the service runs after a kill or a reboot. */
export const RESTART_TASK_NAME = 'RNBackgroundActionsRestart';

const RESTART_TASK_DURATION_MS = 30_000;
const START_TIMEOUT_MS = 15_000;

const SERVICE_OPTIONS: BackgroundTaskOptions = {
  taskName: 'StaylineTracking',
  taskTitle: 'Automatic tracking',
  taskDesc: 'Noting the states you visit. Your position stays on this phone.',
  taskIcon: { name: NOTIFICATION_ICON.name, type: 'drawable' },
  color: NOTIFICATION_ICON.color,
  foregroundServiceType: ['location'],
};

interface ForegroundService {
  setRunning(shouldRun: boolean): Promise<void>;
}

/**
 * Keeps the service in the foreground while index.js restores the account. If tracking is on, the
 * tracker adds its own task in that time. Otherwise the service stops when this task ends.
 */
function runRestartTask(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, RESTART_TASK_DURATION_MS));
}

/** Resolves when the task runs: BackgroundService.start also resolves if Android then refuses. */
function startService(): Promise<void> {
  let timeoutId: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new Error(`The foreground service did not start in ${START_TIMEOUT_MS} ms`)),
      START_TIMEOUT_MS,
    );
    const runUntilStopped = (): Promise<void> => {
      resolve();
      return new Promise(() => {});
    };
    BackgroundService.start(runUntilStopped, SERVICE_OPTIONS).catch(reject);
  }).finally(() => clearTimeout(timeoutId));
}

/** The Android service that keeps the process, its timers and its location watch running. */
export function createForegroundService(): ForegroundService {
  let isRunning = false;
  let lastTransition = Promise.resolve();

  AppRegistry.registerHeadlessTask(RESTART_TASK_NAME, () => runRestartTask);

  return {
    setRunning(shouldRun) {
      const applyTransition = async (): Promise<void> => {
        if (shouldRun !== isRunning) {
          await (shouldRun ? startService() : BackgroundService.stop());
          isRunning = shouldRun;
        }
      };
      // Transitions run serially: Android crashes an app that stops a service while it is starting.
      lastTransition = lastTransition.then(applyTransition, applyTransition);
      return lastTransition;
    },
  };
}
