import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import type { LocationPermission } from '../../services';

const { ANDROID, IOS } = PERMISSIONS;

function getPlatformPermissions(): { foreground: Permission[]; background: Permission } {
  if (Platform.OS === 'android') {
    return {
      // Android 12 ignores a request for fine location that does not include coarse location.
      foreground: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
      background: ANDROID.ACCESS_BACKGROUND_LOCATION,
    };
  }
  return { foreground: [IOS.LOCATION_WHEN_IN_USE], background: IOS.LOCATION_ALWAYS };
}

async function hasPreciseLocation(): Promise<boolean> {
  if (Platform.OS === 'android') {
    return (await check(ANDROID.ACCESS_FINE_LOCATION)) === RESULTS.GRANTED;
  }
  // checkLocationAccuracy rejects unless the permission is granted.
  return (
    (await check(IOS.LOCATION_WHEN_IN_USE)) === RESULTS.GRANTED &&
    (await checkLocationAccuracy()) === 'full'
  );
}

export async function getLocationPermission(): Promise<LocationPermission> {
  if (!(await hasPreciseLocation())) {
    return 'denied';
  }
  const status = await check(getPlatformPermissions().background);
  // Before Android 10 there is no background permission, and the foreground one includes it.
  return status === RESULTS.GRANTED || status === RESULTS.UNAVAILABLE ? 'always' : 'whileUsing';
}

export async function requestLocationPermission(): Promise<LocationPermission> {
  const { foreground, background } = getPlatformPermissions();
  await requestMultiple(foreground);
  if ((await getLocationPermission()) === 'whileUsing') {
    await request(background);
  }
  return getLocationPermission();
}
