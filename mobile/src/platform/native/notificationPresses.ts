import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { nanoid } from 'nanoid';
import { Platform } from 'react-native';
import type { IncomingLinks } from '../services';
import { createAppLifecycle } from './appLifecycle';
import { createLinkQueue } from './linkQueue';

/** Notification ids are reused, so `deliveryId` identifies one display of a notification. */
export function buildPressData(link: string | undefined): Notification['data'] {
  return link ? { link, deliveryId: nanoid() } : {};
}

/**
 * Reports the link of each pressed notification once. iOS always sends a press event. Android
 * sends an event, an initial notification or both, depending on its version and the app's state.
 */
export function watchNotificationPresses(): IncomingLinks {
  const linkQueue = createLinkQueue();
  const handledDeliveryIds = new Set<unknown>();

  function handlePress(notification: Notification | undefined): void {
    const { link, deliveryId } = notification?.data ?? {};
    if (typeof link === 'string' && !handledDeliveryIds.has(deliveryId)) {
      handledDeliveryIds.add(deliveryId);
      linkQueue.publishLink(link);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  async function handleInitialNotification(): Promise<void> {
    const initialNotification = await notifee.getInitialNotification();
    handlePress(initialNotification?.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  if (Platform.OS === 'android') {
    handleInitialNotification();
    // A press can create the activity long after the tracking service started the process.
    createAppLifecycle().subscribeToForeground(handleInitialNotification);
  }
  return linkQueue;
}
