import { createElement } from 'react';
import { createEmitter } from '../dev/emitter';
import type {
  LocalNotification,
  LocationPermission,
  PickedFile,
  PlatformServices,
  Position,
  SharedFile,
} from '../src/platform/services';

/** What outlives the app's process on a phone. Tests set and inspect the public fields. */
export class FakePhone {
  storedItems = new Map<string, string>();
  secret: string | null = null;
  isOnline = true;

  hasNotificationPermission = false;
  grantsNotificationPermission = true;
  shownNotifications: LocalNotification[] = [];
  scheduledNotifications = new Map<string, LocalNotification & { timestampMs: number }>();

  locationPermission: LocationPermission = 'always';
  currentPosition: Position | null = null;
  positionListener: ((position: Position) => void) | null = null;

  sharedFiles: SharedFile[] = [];
  pickedFile: PickedFile | null = null;

  readonly foregroundEvents = createEmitter<void>();
  readonly linkEvents = createEmitter<string>();
  readonly notificationPressEvents = createEmitter<string>();
  private readonly connectivityEvents = createEmitter<boolean>();

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.connectivityEvents.emit(isOnline);
  }

  readonly services: PlatformServices = {
    storage: {
      getAllKeys: async () => [...this.storedItems.keys()],
      getItems: async keys =>
        keys
          .filter(key => this.storedItems.has(key))
          .map(key => [key, String(this.storedItems.get(key))]),
      setItems: async entries =>
        entries.forEach(([key, value]) => this.storedItems.set(key, value)),
      removeItems: async keys => keys.forEach(key => this.storedItems.delete(key)),
    },
    secureStorage: {
      readSecret: async () => this.secret,
      writeSecret: async secret => {
        this.secret = secret;
      },
      clearSecret: async () => {
        this.secret = null;
      },
    },
    connectivity: {
      subscribe: listener => {
        listener(this.isOnline);
        return this.connectivityEvents.subscribe(listener);
      },
    },
    lifecycle: { subscribeToForeground: this.foregroundEvents.subscribe },
    incomingLinks: { subscribe: this.linkEvents.subscribe },
    notifications: {
      hasPermission: async () => this.hasNotificationPermission,
      requestPermission: async () => {
        this.hasNotificationPermission = this.grantsNotificationPermission;
        return this.hasNotificationPermission;
      },
      openSystemSettings: async () => {},
      showNotification: async notification => {
        this.shownNotifications.push(notification);
      },
      scheduleNotification: async (notification, timestampMs) => {
        this.scheduledNotifications.set(notification.id, { ...notification, timestampMs });
      },
      cancelNotification: async notificationId => {
        this.scheduledNotifications.delete(notificationId);
      },
      subscribeToPresses: this.notificationPressEvents.subscribe,
    },
    location: {
      positionTimeoutMs: 12 * 60 * 60_000,
      getPermission: async () => this.locationPermission,
      requestPermission: async () => this.locationPermission,
      openSystemSettings: async () => {},
      getCurrentPosition: async () =>
        this.currentPosition ?? Promise.reject(new Error('currentPosition is not set')),
      startWatching: async onPosition => {
        this.positionListener = onPosition;
      },
      stopWatching: async () => {
        this.positionListener = null;
      },
    },
    fileSharing: {
      shareFile: async file => {
        this.sharedFiles.push(file);
      },
      deleteSharedFiles: async () => {
        this.sharedFiles = [];
      },
    },
    filePicker: { pickFile: async () => this.pickedFile },
    // A host component by name, because the benchmarks run where react-native cannot be imported.
    DatePicker: ({ value, onSelect }) =>
      createElement('TextInput', { 'aria-label': 'Date picker', value, onChangeText: onSelect }),
  };
}
