import type { Unsubscribe } from '../src/platform/services';
import type { AppRuntime } from '../src/runtime/appRuntime';
import { foregroundEvents, linkEvents } from './deviceEvents';
import { type DeviceSettings, type DeviceState, deviceStore, updateDevice } from './deviceStore';

export interface Credentials {
  email: string;
  password: string;
}

/** How the control panel and the end-to-end tests operate the simulated phone. */
export interface PreviewControls {
  getDeviceState(): DeviceState;
  subscribeToDevice(listener: () => void): Unsubscribe;
  updateDevice(settings: Partial<DeviceSettings>): void;
  foregroundApp(): void;
  openLink(link: string): void;
  /** Signs the current user out first. */
  signIn(credentials: Credentials): Promise<void>;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}

export function createPreviewControls(
  runtime: AppRuntime,
  startup: Promise<void>,
): PreviewControls {
  return {
    getDeviceState: deviceStore.getState,
    subscribeToDevice: deviceStore.subscribe,
    updateDevice(settings) {
      updateDevice(settings);
      // On a phone, the user changes a permission in the system settings and then returns.
      if (settings.locationPermission || settings.notificationPermission) {
        foregroundEvents.emit();
      }
    },
    foregroundApp: () => foregroundEvents.emit(),
    openLink: linkEvents.emit,
    async signIn({ email, password }) {
      await startup;
      await runtime.auth.signOut();
      await runtime.auth.signIn({ email, password });
    },
  };
}
