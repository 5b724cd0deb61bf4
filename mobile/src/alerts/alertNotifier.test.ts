import { buildTripFields } from '../../test/builders';
import {
  CREDENTIALS,
  startDevice,
  startSecondDevice,
  startSignedUpDevice,
  type TestDevice,
  waitUntilIdle,
} from '../../test/testDevice';
import { addDetectedDays, listNotificationTitles } from '../../test/tracking';
import { addDays } from '../domain/calendarDate';
import type { StateCode } from '../domain/states';
import type { Stay } from '../domain/trip';

const APPROACHING_TITLE = 'Approaching your New York threshold';
const REACHED_TITLE = 'New York threshold reached';
const REVIEW_TITLE = 'Review your detected days';

/** With the default settings, 153 days are Approaching and 183 are Reached. */
function buildStay(dayCount: number, state: StateCode = 'NY', startDate = '2020-01-01'): Stay {
  return { state, startDate, endDate: addDays(startDate, dayCount - 1) };
}

async function saveTrips(device: TestDevice, ...stays: Stay[]) {
  await device.traveler.actions.createTrips(stays.map(buildTripFields));
  await waitUntilIdle();
}

async function allowNotifications(device: TestDevice) {
  device.phone.hasNotificationPermission = true;
  await device.foregroundApp();
  return device;
}

describe('a rising status', () => {
  test.each([
    [152, []],
    [153, [APPROACHING_TITLE]],
    [183, [REACHED_TITLE]],
  ])('a trip of %d days notifies %j', async (dayCount, expectedTitles) => {
    const device = await startSignedUpDevice();

    await saveTrips(device, buildStay(dayCount));

    expect(listNotificationTitles(device)).toEqual(expectedTitles);
  });

  test('notifies when a threshold is lowered', async () => {
    const device = await startSignedUpDevice();
    await saveTrips(device, buildStay(100));

    await device.traveler.actions.updateThresholds([{ state: 'NY', days: 100 }]);
    await waitUntilIdle();

    expect(listNotificationTitles(device)).toEqual([REACHED_TITLE]);
  });

  test('notifies when the margin is widened', async () => {
    const device = await startSignedUpDevice();
    await saveTrips(device, buildStay(100));

    await device.traveler.actions.updateSettings({ warnMarginDays: 83 });
    await waitUntilIdle();

    expect(listNotificationTitles(device)).toEqual([APPROACHING_TITLE]);
  });

  test('notifies when a sync brings a trip from a device that could not notify', async () => {
    const tablet = await startSignedUpDevice();
    tablet.phone.grantsNotificationPermission = false;
    const device = await allowNotifications(await startSecondDevice(tablet));
    await saveTrips(tablet, buildStay(160));

    await device.traveler.syncWorker.syncNow();
    await waitUntilIdle();

    expect(listNotificationTitles(device)).toEqual([APPROACHING_TITLE]);
  });

  test.each([
    ['level', buildStay(183), REACHED_TITLE],
    ['year', buildStay(160, 'NY', '2021-01-01'), APPROACHING_TITLE],
    ['state', buildStay(160, 'CA'), 'Approaching your California threshold'],
  ])('notifies again for another %s', async (_difference, stay, expectedTitle) => {
    const device = await startSignedUpDevice();
    await saveTrips(device, buildStay(160));

    await saveTrips(device, stay);

    expect(listNotificationTitles(device)).toEqual([APPROACHING_TITLE, expectedTitle]);
  });

  test('combines the rises of one save', async () => {
    const device = await startSignedUpDevice();

    await saveTrips(device, buildStay(160), buildStay(183, 'NJ'));

    expect(listNotificationTitles(device)).toEqual(['2 threshold warnings']);
  });

  test('combines the rises of a batch of saves', async () => {
    const device = await startSignedUpDevice();

    await device.traveler.alertNotifier.batchAlerts(async () => {
      await saveTrips(device, buildStay(160));
      await saveTrips(device, buildStay(183, 'NJ'));
    });
    await waitUntilIdle();

    expect(listNotificationTitles(device)).toEqual(['2 threshold warnings']);
  });
});

describe('an alert that was shown', () => {
  test.each<[string, (device: TestDevice) => Promise<unknown>]>([
    ['another save', device => saveTrips(device, buildStay(170))],
    ['a restart', device => device.restartApp()],
    [
      'dropping and rising again',
      async device => {
        await device.traveler.actions.deleteTrips(device.records.trips);
        await waitUntilIdle();
        await saveTrips(device, buildStay(160));
      },
    ],
  ])('is not repeated after %s', async (_event, triggerEvent) => {
    const device = await startSignedUpDevice();
    await saveTrips(device, buildStay(160));

    await triggerEvent(device);

    expect(listNotificationTitles(device)).toEqual([APPROACHING_TITLE]);
  });

  test('offline is not repeated after a restart and a sync', async () => {
    const device = await startSignedUpDevice();
    device.phone.setOnline(false);
    await saveTrips(device, buildStay(160));

    await device.restartApp();
    await device.goOnline();

    expect(listNotificationTitles(device)).toEqual([APPROACHING_TITLE]);
  });

  test('is not repeated on a device that signs in later', async () => {
    const device = await startSignedUpDevice();
    await saveTrips(device, buildStay(160));
    const tablet = await startDevice(device.server);
    tablet.phone.hasNotificationPermission = true;

    await tablet.runtime.auth.signIn(CREDENTIALS);
    await waitUntilIdle();

    expect(tablet.records.trips).toHaveLength(1);
    expect(listNotificationTitles(tablet)).toEqual([]);
  });

  test('is not repeated on a device that syncs later', async () => {
    const device = await startSignedUpDevice();
    const tablet = await allowNotifications(await startSecondDevice(device));
    await saveTrips(device, buildStay(160));

    await tablet.foregroundApp();

    expect(tablet.records.trips).toHaveLength(1);
    expect(listNotificationTitles(tablet)).toEqual([]);
  });
});

describe('the permission', () => {
  test('is not requested at launch or for a background write', async () => {
    const device = await startSignedUpDevice();

    await device.traveler.tracker.enableTracking();
    await device.restartApp();

    expect(device.traveler.alertNotifier.store.getState().permission).toBe('undetermined');
  });

  test('is requested on the first save, and never again after a denial', async () => {
    const device = await startSignedUpDevice();
    device.phone.grantsNotificationPermission = false;
    const requestPermission = jest.spyOn(device.phone.services.notifications, 'requestPermission');

    await saveTrips(device, buildStay(1));
    await device.restartApp();
    await saveTrips(device, buildStay(183));

    expect(requestPermission).toHaveBeenCalledTimes(1);
    expect(device.traveler.alertNotifier.store.getState().permission).toBe('denied');
    expect(listNotificationTitles(device)).toEqual([]);
  });

  test('granted later shows the alert that was due', async () => {
    const device = await startSignedUpDevice();
    device.phone.grantsNotificationPermission = false;
    await saveTrips(device, buildStay(183));

    await allowNotifications(device);

    expect(listNotificationTitles(device)).toEqual([REACHED_TITLE]);
  });
});

describe('detected days', () => {
  async function startDeviceWithDetectedDays(detectedStay: Stay) {
    const device = await startSignedUpDevice();
    await saveTrips(device, buildStay(150));
    await addDetectedDays(device, detectedStay);
    return device;
  }

  test.each([
    [2, []],
    [10, [REVIEW_TITLE]],
    [40, [REVIEW_TITLE, REVIEW_TITLE]],
  ])('%d after 150 logged days ask for one review per level', async (dayCount, expectedTitles) => {
    const device = await startDeviceWithDetectedDays(buildStay(dayCount, 'NY', '2020-08-01'));

    await device.restartApp();

    expect(listNotificationTitles(device)).toEqual(expectedTitles);
  });

  test('ask for no review when a trip covers them', async () => {
    const device = await startDeviceWithDetectedDays(buildStay(10));

    expect(listNotificationTitles(device)).toEqual([]);
  });

  test('do not use up the alert that confirming them causes', async () => {
    const detectedStay = buildStay(10, 'NY', '2020-08-01');
    const device = await startDeviceWithDetectedDays(detectedStay);

    await saveTrips(device, detectedStay);

    expect(listNotificationTitles(device)).toEqual([REVIEW_TITLE, APPROACHING_TITLE]);
  });
});
