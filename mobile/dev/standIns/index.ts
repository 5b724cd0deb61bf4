import type { PlatformServices } from '../../src/platform/services';
import { CalendarDatePicker } from './CalendarDatePicker';
import { connectivity } from './connectivity';
import { filePicker, fileSharing } from './files';
import { incomingLinks } from './incomingLinks';
import { createLifecycle } from './lifecycle';
import { createLocationService } from './location';
import { createNotifications } from './notifications';
import { secureStorage, storage } from './storage';

export function createStandIns(): PlatformServices {
  return {
    storage,
    secureStorage,
    connectivity,
    lifecycle: createLifecycle(),
    incomingLinks,
    notifications: createNotifications(),
    location: createLocationService(),
    fileSharing,
    filePicker,
    DatePicker: CalendarDatePicker,
  };
}
