import { getDayOfMonth, getMonth, getYear } from '../../src/domain/calendarDate';
import type { LocationService, Position } from '../../src/platform/services';
import { deviceStore } from '../deviceStore';
import { openSystemSettings } from './systemSettings';

const POSITION_TIMEOUT_MS = 24 * 60 * 60 * 1000;

function readPosition(): Position | null {
  const { position, locationPermission } = deviceStore.getState();
  if (position === null || locationPermission === 'denied') {
    return null;
  }
  const { latitude, longitude, date, speedMetersPerSecond = null } = position;
  const timestampMs = date
    ? new Date().setFullYear(getYear(date), getMonth(date) - 1, getDayOfMonth(date))
    : Date.now();
  return { latitude, longitude, timestampMs, speedMetersPerSecond };
}

export function createLocationService(): LocationService {
  let positionListener: ((position: Position) => void) | null = null;

  deviceStore.subscribe((state, previousState) => {
    const position = readPosition();
    if (position && state.position !== previousState.position) {
      positionListener?.(position);
    }
  });

  return {
    positionTimeoutMs: POSITION_TIMEOUT_MS,
    getPermission: async () => deviceStore.getState().locationPermission,
    async requestPermission() {
      if (deviceStore.getState().locationPermission !== 'always') {
        deviceStore.setState(state => ({ locationPermission: state.locationAnswer }));
      }
      return deviceStore.getState().locationPermission;
    },
    openSystemSettings,
    async getCurrentPosition() {
      const position = readPosition();
      if (position === null) {
        throw new Error('Position unavailable: position is null or locationPermission is "denied"');
      }
      return position;
    },
    async startWatching(onPosition) {
      positionListener = onPosition;
    },
    async stopWatching() {
      positionListener = null;
    },
  };
}
