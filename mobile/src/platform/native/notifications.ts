import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { openSettings } from 'react-native-permissions';
import type { LocalNotification, Notifications } from '../services';
import { NOTIFICATION_ICON } from './notificationIcon';
import { buildPressData, watchNotificationPresses } from './notificationPresses';

const MINIMUM_TRIGGER_DELAY_MS = 5_000;

const ALERT_CHANNEL = {
  id: 'alerts',
  name: 'Alerts',
  description: 'Threshold warnings, detected days to review, and tracking problems',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

function isAuthorized(settings: NotificationSettings): boolean {
  return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

function buildNotification({ id, title, body, link }: LocalNotification): Notification {
  return {
    id,
    title,
    body,
    data: buildPressData(link),
    android: {
      channelId: ALERT_CHANNEL.id,
      smallIcon: NOTIFICATION_ICON.name,
      color: NOTIFICATION_ICON.color,
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: { sound: 'default' },
  };
}

export function createNotifications(): Notifications {
  return {
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    // notifee.openNotificationSettings does nothing on iOS.
    openSystemSettings: () => openSettings('notifications'),

    async showNotification(notification) {
      await notifee.createChannel(ALERT_CHANNEL);
      await notifee.cancelTriggerNotification(notification.id);
      await notifee.displayNotification(buildNotification(notification));
    },

    async scheduleNotification(notification, timestampMs) {
      await notifee.createChannel(ALERT_CHANNEL);
      await notifee.cancelDisplayedNotification(notification.id);
      await notifee.createTriggerNotification(buildNotification(notification), {
        type: TriggerType.TIMESTAMP,
        // createTriggerNotification throws unless the timestamp is in the future.
        timestamp: Math.max(timestampMs, Date.now() + MINIMUM_TRIGGER_DELAY_MS),
      });
    },

    cancelNotification: notificationId => notifee.cancelNotification(notificationId),
    subscribeToPresses: watchNotificationPresses().subscribe,
  };
}
