import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { CalendarDate } from '../src/domain/calendarDate';
import type { LocalNotification, LocationPermission, SharedFile } from '../src/platform/services';
import { NAMED_POSITIONS } from './namedPositions';

export interface DevicePosition {
  latitude: number;
  longitude: number;
  /** Defaults to today. */
  date?: CalendarDate;
  speedMetersPerSecond?: number;
}

export interface DeviceSettings {
  isOnline: boolean;
  /** null simulates no signal. */
  position: DevicePosition | null;
  locationPermission: LocationPermission;
  /** What the user chooses when the app requests location access. */
  locationAnswer: LocationPermission;
  notificationPermission: 'granted' | 'denied';
  /** What the user chooses when the app requests notifications. */
  notificationAnswer: 'granted' | 'denied';
}

export interface DeviceState extends DeviceSettings {
  /** Every notification that was shown, oldest first. */
  shownNotifications: LocalNotification[];
  scheduledNotifications: { notification: LocalNotification; timestampMs: number }[];
  bannerNotification: LocalNotification | null;
  /** The file in the open share sheet. */
  sharedFile: SharedFile | null;
  isSystemSettingsOpen: boolean;
}

const CLOSED_OVERLAYS = { bannerNotification: null, sharedFile: null, isSystemSettingsOpen: false };

/** The state of the simulated phone. Like a real phone's, it outlives a restart of the app. */
export const deviceStore = createStore<DeviceState>()(
  persist(
    (): DeviceState => ({
      isOnline: true,
      position: NAMED_POSITIONS.Denver,
      locationPermission: 'denied',
      locationAnswer: 'always',
      notificationPermission: 'denied',
      notificationAnswer: 'granted',
      shownNotifications: [],
      scheduledNotifications: [],
      ...CLOSED_OVERLAYS,
    }),
    { name: 'preview-device', partialize: state => ({ ...state, ...CLOSED_OVERLAYS }) },
  ),
);

export function updateDevice(settings: Partial<DeviceSettings>): void {
  deviceStore.setState(settings);
}
