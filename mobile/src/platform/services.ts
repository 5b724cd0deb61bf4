import type { ComponentType, ReactElement } from 'react';
import type { CalendarDate } from '../domain/calendarDate';

export type Unsubscribe = () => void;

export type StorageEntry = [key: string, value: string];

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  /** Omits the keys that have no value. */
  getItems(keys: readonly string[]): Promise<StorageEntry[]>;
  setItems(entries: readonly StorageEntry[]): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
}

/** One item in the platform keychain. */
export interface SecureStorage {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  clearSecret(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current value, and then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export interface IncomingLinks {
  /** Calls `listener` with the `app://` link that launched the app, and then with each new one. */
  subscribe(listener: (link: string) => void): Unsubscribe;
}

export interface LocalNotification {
  /** A notification replaces a shown or scheduled one that has the same id. */
  id: string;
  title: string;
  body: string;
  /** The `app://` link that a press opens. */
  link?: string;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(notification: LocalNotification, timestampMs: number): Promise<void>;
  cancelNotification(notificationId: string): Promise<void>;
  /** Calls `listener` with the link of each pressed notification, also one that launched the app. */
  subscribeToPresses(listener: (link: string) => void): Unsubscribe;
}

/** Approximate location is 'denied': it can be kilometers off, and so across a state line. */
export type LocationPermission = 'always' | 'whileUsing' | 'denied';

export interface Position {
  latitude: number;
  longitude: number;
  timestampMs: number;
  speedMetersPerSecond: number | null;
}

export interface LocationService {
  /** How long this platform can go without a position while tracking still works. */
  positionTimeoutMs: number;
  getPermission(): Promise<LocationPermission>;
  /** Asks for foreground access, and then for background access. */
  requestPermission(): Promise<LocationPermission>;
  openSystemSettings(): Promise<void>;
  getCurrentPosition(): Promise<Position>;
  /** Reports movement, in the background too. A second call replaces the first watch. */
  startWatching(onPosition: (position: Position) => void): Promise<void>;
  stopWatching(): Promise<void>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface FileSharing {
  /** Opens the system share sheet. Resolves also when the user cancels it. */
  shareFile(file: SharedFile): Promise<void>;
  deleteSharedFiles(): Promise<void>;
}

export interface PickedFile {
  fileName: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8, and rejects if it is not. */
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

/** The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  value: CalendarDate;
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
  accentColor: string;
  onSelect(date: CalendarDate): void;
  onDismiss(): void;
  /**
   * Wraps an inline calendar in the app's bottom sheet, whose Done button selects
   * `highlightedDate`. A platform that has a date dialog of its own does not call it.
   */
  renderSheet(calendar: ReactElement, highlightedDate: CalendarDate): ReactElement;
}

export interface PlatformServices {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  incomingLinks: IncomingLinks;
  notifications: Notifications;
  location: LocationService;
  fileSharing: FileSharing;
  filePicker: FilePicker;
  DatePicker: ComponentType<DatePickerProps>;
}
