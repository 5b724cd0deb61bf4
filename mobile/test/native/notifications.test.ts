import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { openSettings } from 'react-native-permissions';
import { createNotifications } from '../../src/platform/native/notifications';
import { emitAppState, setPlatform } from './platform';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.useFakeTimers();

const ALERT = { id: 'NY', title: 'New York', body: '30 days left', link: 'app://state/NY' };
const notifeeMock = jest.mocked(notifee);

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
  notifeeMock.getInitialNotification.mockResolvedValue(null);
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, false],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
])('reports authorization status %s as %s', async (authorizationStatus, isAuthorized) => {
  const settings = await notifee.getNotificationSettings();
  notifeeMock.getNotificationSettings.mockResolvedValueOnce({ ...settings, authorizationStatus });

  expect(await createNotifications().hasPermission()).toBe(isAuthorized);
});

test('opens the notification page of the system settings', async () => {
  await createNotifications().openSystemSettings();

  expect(openSettings).toHaveBeenCalledWith('notifications');
});

test('shows a notification in the created channel, with an icon and a press action', async () => {
  await createNotifications().showNotification(ALERT);

  const [channel] = notifeeMock.createChannel.mock.calls[0];
  expect(notifeeMock.displayNotification.mock.calls[0][0]).toMatchObject({
    id: ALERT.id,
    title: ALERT.title,
    body: ALERT.body,
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
});

test('showing a notification cancels a scheduled one with the same id', async () => {
  await createNotifications().showNotification(ALERT);

  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith(ALERT.id);
});

test('scheduling a notification removes a shown one with the same id', async () => {
  await createNotifications().scheduleNotification(ALERT, Date.now() + 60_000);

  expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith(ALERT.id);
});

test.each([
  [60_000, 60_000],
  [-60_000, 5_000],
])('schedules a notification due in %i ms after %i ms', async (delayMs, expectedDelayMs) => {
  await createNotifications().scheduleNotification(ALERT, Date.now() + delayMs);

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(expect.anything(), {
    type: TriggerType.TIMESTAMP,
    timestamp: Date.now() + expectedDelayMs,
  });
});

describe('presses', () => {
  const listener = jest.fn();

  async function showAlerts(alertCount: number) {
    const notifications = createNotifications();
    notifications.subscribeToPresses(listener);
    for (let index = 0; index < alertCount; index++) {
      await notifications.showNotification(ALERT);
    }
    return notifeeMock.displayNotification.mock.calls.map(([notification]) => notification);
  }

  function emitBackgroundEvent(type: EventType, notification: Notification) {
    notifeeMock.onBackgroundEvent.mock.calls[0][0]({ type, detail: { notification } });
  }

  function setInitialNotification(notification: Notification) {
    notifeeMock.getInitialNotification.mockResolvedValue({
      notification,
      pressAction: { id: 'default' },
    });
  }

  async function enterForeground() {
    emitAppState('active');
    await jest.runAllTimersAsync();
  }

  test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'reports a press from %s',
    async source => {
      const [notification] = await showAlerts(1);

      notifeeMock[source].mock.calls[0][0]({ type: EventType.PRESS, detail: { notification } });

      expect(listener.mock.calls).toEqual([[ALERT.link]]);
    },
  );

  test('ignores a dismissal', async () => {
    const [notification] = await showAlerts(1);

    emitBackgroundEvent(EventType.DISMISSED, notification);

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports the press that launched the process to a later subscriber', async () => {
    setInitialNotification({ data: { link: ALERT.link, deliveryId: 'delivery-1' } });
    const notifications = createNotifications();
    await jest.runAllTimersAsync();

    notifications.subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([[ALERT.link]]);
  });

  test('reports a press that creates the activity in a running process', async () => {
    const [notification] = await showAlerts(1);

    setInitialNotification(notification);
    await enterForeground();

    expect(listener.mock.calls).toEqual([[ALERT.link]]);
  });

  test('reports a press once when Android repeats it as the initial notification', async () => {
    const [notification] = await showAlerts(1);

    emitBackgroundEvent(EventType.PRESS, notification);
    setInitialNotification(notification);
    await enterForeground();
    await enterForeground();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a press on each of two notifications that share an id', async () => {
    const notifications = await showAlerts(2);

    notifications.forEach(notification => emitBackgroundEvent(EventType.PRESS, notification));

    expect(listener).toHaveBeenCalledTimes(2);
  });
});
