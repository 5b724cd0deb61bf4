import { Platform } from 'react-native';
import {
  check,
  checkMultiple,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import type { LocationPermission } from '../../services';

function getPlatformPermissions(): { foreground: Permission[]; background: Permission } {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === 'android') {
    return {
      // Android 12 ignores a request for fine location that does not include coarse location.
      foreground: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
      background: ANDROID.ACCESS_BACKGROUND_LOCATION,
    };
  }
  return { foreground: [IOS.LOCATION_WHEN_IN_USE], background: IOS.LOCATION_ALWAYS };
}

export async function getLocationPermission(): Promise<LocationPermission> {
  const { foreground, background } = getPlatformPermissions();
  if (!Object.values(await checkMultiple(foreground)).includes(RESULTS.GRANTED)) {
    return 'denied';
  }
  const status = await check(background);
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
