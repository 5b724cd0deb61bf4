import { Platform } from 'react-native';
import type { PlatformServices } from '../services';
import { createAppLifecycle } from './appLifecycle';
import { createConnectivity } from './connectivity';
import { AndroidDatePicker } from './DatePicker/AndroidDatePicker';
import { IosDatePicker } from './DatePicker/IosDatePicker';
import { createFilePicker } from './files/filePicker';
import { createFileSharing } from './files/fileSharing';
import { createIncomingLinks } from './incomingLinks';
import { createKeyValueStorage } from './keyValueStorage';
import type { LinkQueue } from './linkQueue';
import { createLocationService } from './location/locationService';
import { createNotifications } from './notifications';
import { createSecureStorage } from './secureStorage';

interface NativeServices extends PlatformServices {
  incomingLinks: LinkQueue;
}

/**
 * Call once, while the bundle loads: native code sends events and starts headless tasks as soon as
 * the bundle has run, and drops those that have no handler.
 */
export function createNativeServices(): NativeServices {
  return {
    storage: createKeyValueStorage(),
    secureStorage: createSecureStorage(),
    connectivity: createConnectivity(),
    lifecycle: createAppLifecycle(),
    incomingLinks: createIncomingLinks(),
    notifications: createNotifications(),
    location: createLocationService(),
    fileSharing: createFileSharing(),
    filePicker: createFilePicker(),
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  };
}
