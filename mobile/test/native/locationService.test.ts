import { AppRegistry } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import Geolocation from 'react-native-geolocation-service';
import { RESTART_TASK_NAME } from '../../src/platform/native/location/foregroundService';
import { createLocationService } from '../../src/platform/native/location/locationService';
import { setPlatform } from './platform';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-background-actions', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 0),
  clearWatch: jest.fn(),
}));
jest.useFakeTimers();

const geolocation = jest.mocked(Geolocation);
const startService = jest.mocked(BackgroundService.start);
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const onPosition = jest.fn();

function createService(platform: 'android' | 'ios') {
  setPlatform(platform);
  return createLocationService();
}

function buildGeoPosition(speed: number) {
  const coords = { latitude: 40.7, longitude: -74, accuracy: 50, altitude: 0, heading: 0, speed };
  return { coords, timestamp: 1_000.5 };
}

beforeEach(() => {
  jest.clearAllMocks();
  startService.mockImplementation(async runTask => {
    runTask();
  });
});

test.each([
  ['android', 12],
  ['ios', 72],
] as const)('on %s, expects a position within %i hours', (platform, hourCount) => {
  expect(createService(platform).positionTimeoutMs).toBe(hourCount * 3_600_000);
});

describe('the current position', () => {
  test('is requested with a maximum age, a timeout and no dialog', () => {
    createService('android').getCurrentPosition();

    expect(geolocation.getCurrentPosition.mock.calls[0][2]).toMatchObject({
      maximumAge: 60_000,
      timeout: 20_000,
      showLocationDialog: false,
    });
  });

  test.each([
    [25, 25],
    [0, null],
    [-1, null],
  ])('has its own timestamp, and speed %s as %s', async (speed, speedMetersPerSecond) => {
    geolocation.getCurrentPosition.mockImplementationOnce(onSuccess =>
      onSuccess(buildGeoPosition(speed)),
    );

    const position = await createService('ios').getCurrentPosition();

    expect(position).toEqual({
      latitude: 40.7,
      longitude: -74,
      timestampMs: 1_000,
      speedMetersPerSecond,
    });
  });

  test('rejects with the reason of a failure', async () => {
    geolocation.getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
      onError?.({ code: 3, message: 'Location request timed out' }),
    );

    await expect(createService('ios').getCurrentPosition()).rejects.toThrow('timed out');
  });
});

describe('the watch', () => {
  test.each([
    ['ios', { useSignificantChanges: true }],
    [
      'android',
      {
        accuracy: { android: 'balanced' },
        interval: 900_000,
        distanceFilter: 0,
        showLocationDialog: false,
      },
    ],
  ] as const)('on %s, runs with %j', async (platform, expectedOptions) => {
    await createService(platform).startWatching(onPosition);

    expect(geolocation.watchPosition.mock.calls[0][2]).toMatchObject(expectedOptions);
  });

  test('reports each position', async () => {
    await createService('ios').startWatching(onPosition);

    geolocation.watchPosition.mock.calls[0][0](buildGeoPosition(0));

    expect(onPosition).toHaveBeenCalledWith(expect.objectContaining({ latitude: 40.7 }));
  });

  test.each(['startWatching', 'stopWatching'] as const)('is cleared by %s', async method => {
    const service = createService('ios');
    await service.startWatching(onPosition);

    await service[method](onPosition);

    expect(geolocation.clearWatch.mock.calls).toEqual([[0]]);
  });
});

describe('the foreground service', () => {
  test('does not start on iOS', async () => {
    await createService('ios').startWatching(onPosition);

    expect(startService).not.toHaveBeenCalled();
  });

  test('starts as a location service with the notification icon', async () => {
    await createService('android').startWatching(onPosition);

    expect(startService.mock.calls[0][1]).toMatchObject({
      foregroundServiceType: ['location'],
      taskIcon: { name: 'ic_notification', type: 'drawable' },
    });
  });

  test('starts once for concurrent calls', async () => {
    const service = createService('android');

    await Promise.all([service.startWatching(onPosition), service.startWatching(onPosition)]);

    expect(startService).toHaveBeenCalledTimes(1);
  });

  test('stops only after a pending start has completed', async () => {
    const service = createService('android');
    const onTaskStart = jest.fn(runTask => runTask());
    startService.mockImplementationOnce(async runTask => {
      setTimeout(onTaskStart, 1_000, runTask);
    });

    service.startWatching(onPosition);
    service.stopWatching();
    await jest.runAllTimersAsync();

    const [stopOrder] = jest.mocked(BackgroundService.stop).mock.invocationCallOrder;
    expect(stopOrder).toBeGreaterThan(onTaskStart.mock.invocationCallOrder[0]);
  });

  test.each([
    ['with an error', () => Promise.reject(new Error('Not allowed'))],
    ['silently', () => Promise.resolve()],
  ])('starts on the next call after Android refused it %s', async (_description, refuseStart) => {
    const service = createService('android');
    const onError = jest.fn();
    startService.mockImplementationOnce(refuseStart);
    service.startWatching(onPosition).catch(onError);
    await jest.runAllTimersAsync();

    await service.startWatching(onPosition);

    expect(onError).toHaveBeenCalledTimes(1);
    expect(startService).toHaveBeenCalledTimes(2);
  });

  test('holds a restarted process for 30 seconds while the account is restored', async () => {
    createService('android');
    const getTask = new Map(registerHeadlessTask.mock.calls).get(RESTART_TASK_NAME);
    const startTimeMs = Date.now();

    const endTimeMs = getTask?.()({}).then(() => Date.now());
    await jest.runAllTimersAsync();

    expect(await endTimeMs).toBe(startTimeMs + 30_000);
  });
});
