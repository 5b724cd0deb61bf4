import { Platform } from 'react-native';
import Geolocation, {
  type GeoOptions,
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';
import { openSettings } from 'react-native-permissions';
import type { LocationService, Position } from '../../services';
import { createForegroundService } from './foregroundService';
import { getLocationPermission, requestLocationPermission } from './locationPermission';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const COMMON_OPTIONS: GeoOptions = {
  accuracy: { android: 'balanced', ios: 'hundredMeters' },
  showLocationDialog: false,
  // Without the dialog, a request otherwise fails when Google Location Accuracy is off.
  forceRequestLocation: true,
};

// maximumAge and timeout default to infinity, which could return yesterday's position.
const CURRENT_POSITION_OPTIONS: GeoOptions = {
  ...COMMON_OPTIONS,
  maximumAge: MINUTE_MS,
  timeout: 20_000,
};

const WATCH_OPTIONS: GeoWatchOptions = {
  ...COMMON_OPTIONS,
  // Android reports at this interval, also when the phone has not moved.
  interval: 15 * MINUTE_MS,
  fastestInterval: 5 * MINUTE_MS,
  distanceFilter: 0,
  // iOS wakes or relaunches the app on movement.
  useSignificantChanges: true,
};

function convertPosition({ coords, timestamp }: GeoPosition): Position {
  return {
    latitude: coords.latitude,
    longitude: coords.longitude,
    timestampMs: Math.floor(timestamp),
    // An unknown speed is -1 on iOS and 0 on Android.
    speedMetersPerSecond: coords.speed !== null && coords.speed > 0 ? coords.speed : null,
  };
}

function getCurrentPosition(): Promise<Position> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      position => resolve(convertPosition(position)),
      ({ code, message }) => reject(new Error(`getCurrentPosition failed (${code}): ${message}`)),
      CURRENT_POSITION_OPTIONS,
    );
  });
}

export function createLocationService(): LocationService {
  const isAndroid = Platform.OS === 'android';
  const foregroundService = isAndroid ? createForegroundService() : null;
  let watchId: number | null = null;

  function clearWatch(): void {
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  return {
    // iOS reports nothing while the phone stays in one place, such as over a weekend at home.
    positionTimeoutMs: (isAndroid ? 12 : 72) * HOUR_MS,
    getPermission: getLocationPermission,
    requestPermission: requestLocationPermission,
    openSystemSettings: () => openSettings('application'),
    getCurrentPosition,

    async startWatching(onPosition) {
      clearWatch();
      // A watch error needs no handler: each check verifies the permission and restarts the watch.
      watchId = Geolocation.watchPosition(
        position => onPosition(convertPosition(position)),
        undefined,
        WATCH_OPTIONS,
      );
      await foregroundService?.setRunning(true);
    },

    async stopWatching() {
      clearWatch();
      await foregroundService?.setRunning(false);
    },
  };
}
