import type { LocalNotification, Notifications } from '../../src/platform/services';
import { notificationPressEvents } from '../deviceEvents';
import { deviceStore } from '../deviceStore';
import { openSystemSettings } from './systemSettings';

const SCHEDULE_POLL_INTERVAL_MS = 1000;

function hasPermission(): boolean {
  return deviceStore.getState().notificationPermission === 'granted';
}

function cancelNotification(notificationId: string): void {
  deviceStore.setState(({ scheduledNotifications, bannerNotification }) => ({
    scheduledNotifications: scheduledNotifications.filter(
      ({ notification }) => notification.id !== notificationId,
    ),
    bannerNotification: bannerNotification?.id === notificationId ? null : bannerNotification,
  }));
}

function showNotification(notification: LocalNotification): void {
  cancelNotification(notification.id);
  if (hasPermission()) {
    deviceStore.setState(({ shownNotifications }) => ({
      shownNotifications: [...shownNotifications, notification],
      bannerNotification: notification,
    }));
  }
}

function showDueNotifications(): void {
  for (const { notification, timestampMs } of deviceStore.getState().scheduledNotifications) {
    if (timestampMs <= Date.now()) {
      showNotification(notification);
    }
  }
}

export function createNotifications(): Notifications {
  setInterval(showDueNotifications, SCHEDULE_POLL_INTERVAL_MS);

  return {
    hasPermission: async () => hasPermission(),
    async requestPermission() {
      if (!hasPermission()) {
        deviceStore.setState(state => ({ notificationPermission: state.notificationAnswer }));
      }
      return hasPermission();
    },
    openSystemSettings,
    showNotification: async notification => showNotification(notification),
    async scheduleNotification(notification, timestampMs) {
      cancelNotification(notification.id);
      deviceStore.setState(({ scheduledNotifications }) => ({
        scheduledNotifications: [...scheduledNotifications, { notification, timestampMs }],
      }));
    },
    cancelNotification: async notificationId => cancelNotification(notificationId),
    subscribeToPresses: notificationPressEvents.subscribe,
  };
}
