import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../platform/services';
import { ignoreError } from '../stores/taskQueue';
import { type AuthController, createAuthController } from './authController';
import type { Services } from './services';

export interface DeviceState {
  isOnline: boolean;
  /** The latest `app://` link. It waits here until a signed-in navigator can open it. */
  pendingLink: string | null;
}

/** The app without its screens. The phone also runs it in the background. */
export interface AppRuntime {
  services: Services;
  auth: AuthController;
  deviceStore: StoreApi<DeviceState>;
  /** Restores the sign-in and starts sync, alerts and tracking. A second call does nothing. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export function createAppRuntime(services: Services): AppRuntime {
  const auth = createAuthController(services);
  const deviceStore = createStore<DeviceState>(() => ({ isOnline: true, pendingLink: null }));
  let subscriptions: Unsubscribe[] = [];

  async function refreshUser(): Promise<void> {
    const session = auth.getSession();
    const user = await session?.api.account.getAccount().catch(ignoreError);
    // A profile that was saved during the request is newer than the response.
    if (user && auth.getSession() === session) {
      await auth.saveUser(user);
    }
  }

  function handleForeground(): void {
    auth.getSession()?.traveler?.resume();
    // Storage is unreadable in a background launch before the phone's first unlock.
    auth.restoreSession().then(refreshUser);
  }

  function handleConnectivityChange(isOnline: boolean): void {
    const hasReconnected = isOnline && !deviceStore.getState().isOnline;
    deviceStore.setState({ isOnline });
    if (hasReconnected) {
      auth.getSession()?.traveler?.syncWorker.requestSync();
    }
  }

  function handleLink(pendingLink: string): void {
    deviceStore.setState({ pendingLink });
  }

  return {
    services,
    auth,
    deviceStore,
    async start() {
      if (subscriptions.length > 0) {
        return;
      }
      subscriptions = [
        services.lifecycle.subscribeToForeground(handleForeground),
        services.connectivity.subscribe(handleConnectivityChange),
        services.incomingLinks.subscribe(handleLink),
        services.notifications.subscribeToPresses(handleLink),
      ];
      await auth.restoreSession();
      refreshUser();
    },
    async stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      await auth.getSession()?.stop();
    },
  };
}
