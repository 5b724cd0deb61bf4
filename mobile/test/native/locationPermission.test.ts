import {
  checkLocationAccuracy,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';
import {
  getLocationPermission,
  requestLocationPermission,
} from '../../src/platform/native/location/locationPermission';
import { setPlatform } from './platform';

let mockStatuses: Record<string, string> = {};

jest.mock('react-native-permissions', () => ({
  ...require('react-native-permissions/mock'),
  check: async (name: string) => mockStatuses[name] ?? 'denied',
}));

const { LOCATION_WHEN_IN_USE: WHEN_IN_USE, LOCATION_ALWAYS: ALWAYS } = PERMISSIONS.IOS;
const {
  ACCESS_FINE_LOCATION: FINE,
  ACCESS_COARSE_LOCATION: COARSE,
  ACCESS_BACKGROUND_LOCATION: BACKGROUND,
} = PERMISSIONS.ANDROID;

beforeEach(() => jest.clearAllMocks());

test.each([
  ['ios', {}, 'denied'],
  ['ios', { [WHEN_IN_USE]: 'granted', [ALWAYS]: 'blocked' }, 'whileUsing'],
  ['ios', { [WHEN_IN_USE]: 'granted', [ALWAYS]: 'granted' }, 'always'],
  ['android', { [BACKGROUND]: 'unavailable' }, 'denied'],
  ['android', { [COARSE]: 'granted', [BACKGROUND]: 'granted' }, 'denied'],
  ['android', { [FINE]: 'granted' }, 'whileUsing'],
  ['android', { [FINE]: 'granted', [BACKGROUND]: 'granted' }, 'always'],
  ['android', { [FINE]: 'granted', [BACKGROUND]: 'unavailable' }, 'always'],
] as const)('on %s, reads %j as %s', async (platform, statuses, expectedPermission) => {
  setPlatform(platform);
  mockStatuses = statuses;

  expect(await getLocationPermission()).toBe(expectedPermission);
});

test('on ios, reads approximate location as denied', async () => {
  setPlatform('ios');
  mockStatuses = { [WHEN_IN_USE]: 'granted', [ALWAYS]: 'granted' };
  jest.mocked(checkLocationAccuracy).mockResolvedValueOnce('reduced');

  expect(await getLocationPermission()).toBe('denied');
});

test.each([
  ['ios', [WHEN_IN_USE], ALWAYS],
  ['android', [FINE, COARSE], BACKGROUND],
] as const)(
  'on %s, asks for background access separately',
  async (platform, foreground, background) => {
    setPlatform(platform);
    mockStatuses = { [foreground[0]]: 'granted' };

    await requestLocationPermission();

    expect(requestMultiple).toHaveBeenCalledWith(foreground);
    expect(request).toHaveBeenCalledWith(background);
  },
);

test('does not ask for background access after a denial', async () => {
  mockStatuses = {};

  const permission = await requestLocationPermission();

  expect(permission).toBe('denied');
  expect(request).not.toHaveBeenCalled();
});
